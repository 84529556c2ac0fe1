/** @import { EntrySummary } from '../../utils/journal/records.js' */
import capitalize from 'lodash/capitalize.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeading } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Choice } from '../../components/Chip.js';
import { EntryList } from '../../components/EntryList.js';
import { EntryRow } from '../../components/EntryRow.js';
import { Message } from '../../components/Message.js';
import { Gutter, Screen, ScreenTitle } from '../../components/Screen.js';
import { useAppNavigation } from '../../hooks/useAppNavigation.js';
import { useEntryList, useSetAnswered } from '../../hooks/useEntries.js';
import { useNotify } from '../../hooks/useNotices.js';
import { localDate } from '../../utils/journal/dates.js';
import { SPACE } from '../../utils/theme/tokens.js';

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
  const { newNote, openNote } = useAppNavigation();
  const setAnswered = useSetAnswered();
  const notify = useNotify();
  const [view, setView] = useState(/** @type {typeof VIEWS[number]} */ ('all'));
  const list = useEntryList({ list: 'prayers', prayerStatus: view === 'all' ? undefined : view });

  /** The row moves to the other group, perhaps out of sight, so its undoing stays at hand. @param {EntrySummary} entry */
  async function toggleAnswered({ id, title, answeredAt }) {
    const { error } = await setAnswered({ id, answeredAt: answeredAt ? null : localDate() });
    if (error) return;
    notify({
      message: `${answeredAt ? 'Reopened' : 'Answered'}: ${title}`,
      undo: () => setAnswered({ id, answeredAt }),
    });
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
              onPress={() => toggleAnswered(entry)}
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
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: SPACE.gutter } });
