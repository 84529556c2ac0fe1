/** @import { EntryFilter, EntrySummary } from '../../utils/journal/records.js' */
import { useEffect, useMemo, useRef, useState } from 'react';
import { Button } from '../../components/Button.js';
import { EntryList } from '../../components/EntryList.js';
import { EntryRow } from '../../components/EntryRow.js';
import { Message } from '../../components/Message.js';
import { Screen, ScreenTitle } from '../../components/Screen.js';
import { useAppNavigation } from '../../hooks/useAppNavigation.js';
import { useEntryList, useRecentEntries } from '../../hooks/useEntries.js';
import { useDefaultTranslation } from '../../hooks/useSettings.js';
import { createMatcher } from '../../utils/search/excerpt.js';
import { parseSearch } from '../../utils/search/searchQuery.js';
import { FilterChips } from './FilterChips.js';
import { SearchField } from './SearchField.js';

export function LibraryScreen() {
  const { newNote, openNote } = useAppNavigation();
  const translation = useDefaultTranslation();
  const [query, setQuery] = useState('');
  const [chips, setChips] = useState(/** @type {Pick<EntryFilter, 'type' | 'tag'>} */ ({}));
  const list = useEntryList({ ...chips, query: query.trim(), translation });
  const isLibraryEmpty = useRecentEntries().entries?.length === 0;

  // Marks follow the rows on screen, which trail the field by a moment.
  const shownQuery = list.filter?.query;
  const matcher = useMemo(
    () => (shownQuery ? createMatcher(parseSearch(shownQuery, translation)) : undefined),
    [shownQuery, translation],
  );
  const scroller = useRef(
    /** @type {import('react-native').FlatList<EntrySummary> | null} */ (null),
  );
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, chips]);

  const isFiltered = Boolean(chips.type || chips.tag);
  const empty =
    isLibraryEmpty && !query.trim() ? (
      <Message title="Your library is empty — start a note" />
    ) : (
      <Message
        title="No notes match"
        detail={isFiltered ? undefined : 'Try fewer words, or a passage like Romans 8.'}
      >
        {isFiltered && <Button label="Clear filters" onPress={() => setChips({})} />}
      </Message>
    );

  return (
    <Screen action={{ label: 'New note', onPress: () => newNote(chips.type ?? 'sermon') }}>
      <ScreenTitle>Library</ScreenTitle>
      <SearchField query={query} onChange={setQuery} />
      <FilterChips chips={chips} onChange={setChips} />
      <EntryList
        ref={scroller}
        list={list}
        renderEntry={(entry) => <EntryRow entry={entry} matcher={matcher} onOpen={openNote} />}
        empty={empty}
      />
    </Screen>
  );
}
