/** @import { Passage } from '../../utils/scripture/numbering.js' */
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button, IconButton } from '../../components/Button.js';
import { BibleIcon } from '../../components/icons.js';
import { usePassageText } from '../../hooks/useBible.js';
import { plainText, quotation } from '../../utils/scripture/bibleLines.js';
import { passageName } from '../../utils/scripture/passage.js';
import { SPACE } from '../../utils/theme/tokens.js';

const PREVIEWED_LINES = 40;
// The keyboard takes about 40% of the screen, and the note needs most of what is left.
const SHARE_OF_SCREEN = 0.15;

/** @param {{passage: Passage, onInsert: (text: string) => void, onOpen: (passage: Passage) => void}} props */
export function PassagePreview({ passage: wanted, onInsert, onOpen }) {
  const { height } = useWindowDimensions();
  const { text } = usePassageText(wanted);
  if (!text) return null;
  const { passage, lines } = text;
  return (
    <View style={styles.preview}>
      <ScrollView
        key={passage.first}
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        style={{ maxHeight: height * SHARE_OF_SCREEN }}
      >
        <View style={styles.spread}>
          <AppText variant="control" numberOfLines={1} style={styles.name}>
            {passageName(passage)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {passage.translation}
          </AppText>
        </View>
        <AppText variant="quote">
          {plainText(lines.slice(0, PREVIEWED_LINES))}
          {lines.length > PREVIEWED_LINES && ' …'}
        </AppText>
      </ScrollView>
      <View style={styles.spread}>
        <Button
          kind="plain"
          label="Insert text"
          onPress={() => onInsert(quotation(lines, passage))}
        />
        <IconButton icon={BibleIcon} label="Open in Bible" onPress={() => onOpen(passage)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
  name: { flexShrink: 1 },
  spread: {
    flexDirection: 'row',

    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
});
