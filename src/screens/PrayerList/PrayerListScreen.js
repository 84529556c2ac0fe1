/** @import { EntrySummary } from '../../utils/journal/records.js' */
import { useFocusEffect } from '@react-navigation/native';
import capitalize from 'lodash/capitalize.js';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { AppText, SectionHeading } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Choice } from '../../components/Chip.js';
import { EntryList } from '../../components/EntryList.js';
import { EntryRow } from '../../components/EntryRow.js';
import { Message } from '../../components/Message.js';
import { Gutter, Screen, ScreenTitle } from '../../components/Screen.js';
import { themedStyles } from '../../components/theme.js';
import { useAppNavigation } from '../../hooks/useAppNavigation.js';
import { useEntryList, useSetAnswered } from '../../hooks/useEntries.js';
import { RADIUS, SPACE } from '../../utils/theme/tokens.js';

const EMPTY = {
  all: {
    title: 'No prayers yet',
    detail: 'Write down what you are praying for, and note the day it is answered.',
  },
  open: { title: 'No open prayers', detail: 'Add one below.' },
  answered: {
    title: 'Nothing answered yet',
    detail: 'Prayers that you mark are kept here with their date.',
  },
};
const VIEWS = /** @type {const} */ (['all', 'open', 'answered']);

export function PrayerListScreen() {
  const styles = useStyles();
  const { newNote, openNote } = useAppNavigation();
  const setAnswered = useSetAnswered();
  const [view, setView] = useState(/** @type {typeof VIEWS[number]} */ ('all'));
  const list = useEntryList({ list: 'prayers', prayerStatus: view === 'all' ? undefined : view });
  // The row moves down to the answered ones, perhaps out of sight, so its undoing stays at hand.
  const [justAnswered, setJustAnswered] = useState(
    /** @type {EntrySummary | undefined} */ (undefined),
  );
  useFocusEffect(useCallback(() => () => setJustAnswered(undefined), []));

  /** @param {EntrySummary} entry @param {boolean} isAnswered */
  async function mark(entry, isAnswered) {
    const { error } = await setAnswered({ id: entry.id, isAnswered });
    if (!error) setJustAnswered(isAnswered ? entry : undefined);
  }

  /** @param {EntrySummary} entry @param {number} index */
  function renderPrayer(entry, index) {
    const isAnswered = entry.answeredAt !== null;
    const startsGroup =
      index === 0 || isAnswered !== (list.entries?.[index - 1].answeredAt !== null);
    return (
      <>
        {view === 'all' && startsGroup && (
          <Gutter style={styles.group}>
            <SectionHeading>{isAnswered ? 'Answered' : 'Open'}</SectionHeading>
          </Gutter>
        )}
        <EntryRow
          entry={entry}
          onOpen={openNote}
          action={
            <Button
              kind={isAnswered ? 'plain' : 'soft'}
              label={isAnswered ? 'Reopen' : 'Mark answered'}
              onPress={() => mark(entry, !isAnswered)}
            />
          }
        />
      </>
    );
  }

  return (
    <Screen action={{ label: 'New prayer', onPress: () => newNote('prayer') }}>
      <EntryList
        list={list}
        header={
          <>
            <ScreenTitle>Prayers</ScreenTitle>
            <Gutter>
              <Choice
                label="Show"
                options={VIEWS}
                value={view}
                onChange={setView}
                nameOf={capitalize}
              />
            </Gutter>
          </>
        }
        renderEntry={renderPrayer}
        empty={<Message {...EMPTY[view]} />}
      />
      {justAnswered && (
        <View role="status" style={styles.undo}>
          <AppText variant="detail" numberOfLines={2} style={styles.undoText}>
            Moved to answered prayers
          </AppText>
          <Button kind="plain" label="Undo" onPress={() => mark(justAnswered, false)} />
        </View>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { paddingTop: SPACE.gutter },
  undo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.gutter,
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.softAccent,
  },
  undoText: { flex: 1 },
}));
