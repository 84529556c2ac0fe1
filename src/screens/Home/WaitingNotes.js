import { StyleSheet, View } from 'react-native';
import { AppText, SectionHeading } from '../../components/AppText.js';
import { Row } from '../../components/EntryRow.js';
import { Gutter } from '../../components/Screen.js';
import { useAppNavigation } from '../../hooks/useAppNavigation.js';
import { useWaitingNotes } from '../../hooks/useWaitingNotes.js';
import { storedFields } from '../../utils/journal/entry.js';
import { firstLine } from '../../utils/search/excerpt.js';
import { SPACE } from '../../utils/theme/tokens.js';

/** Writing that the journal had no room for, which no list would otherwise show. */
export function WaitingNotes() {
  const waiting = useWaitingNotes();
  const { openNote } = useAppNavigation();
  if (waiting.length === 0) return null;
  return (
    <View style={styles.waiting}>
      <Gutter>
        <SectionHeading>Waiting to be saved</SectionHeading>
      </Gutter>
      {waiting.map((draft) => (
        <Row key={draft.id} testID="entry-row" onPress={() => openNote(draft.id)}>
          <AppText variant="strong" numberOfLines={2}>
            {firstLine(storedFields(draft).title)}
          </AppText>
          <AppText variant="caption" tone="danger">
            Kept aside until your journal can be written to
          </AppText>
          <AppText variant="detail" tone="muted" numberOfLines={1}>
            {firstLine(draft.body)}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { paddingTop: SPACE.xl } });
