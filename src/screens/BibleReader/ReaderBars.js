/** @import { Passage, Translation } from '../../utils/scripture/numbering.js' */
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { Choice } from '../../components/Chip.js';
import { Touchable } from '../../components/Touchable.js';
import { BookmarkIcon, DownIcon, LeftIcon, RightIcon } from '../../components/icons.js';
import { themedStyles, useTheme } from '../../components/theme.js';
import { TRANSLATIONS } from '../../utils/scripture/numbering.js';
import { adjacentChapter, passageName } from '../../utils/scripture/passage.js';
import { SPACE } from '../../utils/theme/tokens.js';

/** @param {{chapter?: Passage, onBack?: () => void, onPick: () => void, onTranslation: (to: Translation) => void}} props */
export function ReaderHeader({ chapter, onBack, onPick, onTranslation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const name = chapter ? passageName(chapter) : 'Bible';
  return (
    <View style={styles.header}>
      <View style={[styles.title, onBack && styles.besideBack]}>
        {onBack && <IconButton label="Back" icon={LeftIcon} size={26} onPress={onBack} />}
        <View role="heading" aria-level={1} style={styles.shrinking}>
          <Touchable
            aria-label={`${name}, choose a passage`}
            onPress={onPick}
            style={styles.picker}
          >
            <AppText variant="title" style={styles.shrinking}>
              {name}
            </AppText>
            <DownIcon aria-hidden size={20} color={colors.muted} />
          </Touchable>
        </View>
      </View>
      {chapter && (
        <Choice
          label="Translation"
          options={TRANSLATIONS}
          value={chapter.translation}
          onChange={onTranslation}
        />
      )}
    </View>
  );
}

/** @param {{chapter: Passage, onGo: (verse: number) => void, onMarks: () => void}} props */
export function ReaderFooter({ chapter, onGo, onMarks }) {
  const styles = useStyles();
  const [previous, next] = [adjacentChapter(chapter.first, -1), adjacentChapter(chapter.first, 1)];
  return (
    <View style={styles.footer}>
      <IconButton
        label="Previous chapter"
        icon={LeftIcon}
        size={26}
        isRepeatable
        disabled={!previous}
        onPress={() => previous && onGo(previous)}
      />
      <IconButton label="Bookmarks and highlights" icon={BookmarkIcon} onPress={onMarks} />
      <IconButton
        label="Next chapter"
        icon={RightIcon}
        size={26}
        isRepeatable
        disabled={!next}
        onPress={() => next && onGo(next)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  besideBack: { marginLeft: -SPACE.lg },
  shrinking: { flexShrink: 1 },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
