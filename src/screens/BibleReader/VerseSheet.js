/** @import { Chapter } from '../../hooks/useBible.js' */
/** @import { HighlightColor } from '../../utils/journal/records.js' */
/** @import { Passage } from '../../utils/scripture/numbering.js' */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeading } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { WrappingRow } from '../../components/ControlRows.js';
import { EntryList } from '../../components/EntryList.js';
import { EntryRow } from '../../components/EntryRow.js';
import { Gutter } from '../../components/Screen.js';
import { Panel, PanelHeader } from '../../components/Sheet.js';
import { useAppNavigation } from '../../hooks/useAppNavigation.js';
import { useEntryList } from '../../hooks/useEntries.js';
import { useMarkActions } from '../../hooks/useMarks.js';
import { useSharing } from '../../hooks/useSharing.js';
import { quotation } from '../../utils/scripture/bibleLines.js';
import { convertVerse } from '../../utils/scripture/numbering.js';
import { passageName, versesOf } from '../../utils/scripture/passage.js';
import { SPACE } from '../../utils/theme/tokens.js';
import { BookmarkSheet } from './BookmarkSheet.js';
import { Swatches } from './Swatches.js';

/**
 * Sits below the text rather than over it, so that more verses can still be tapped.
 * @param {{chapter: Chapter, selection: Passage, onClose: () => void}} props
 */
export function VerseSheet({ chapter, selection, onClose }) {
  const { newNote, openNote } = useAppNavigation();
  const { setHighlight, addBookmark, removeBookmark } = useMarkActions();
  const { copy } = useSharing();
  const notes = useEntryList({ passage: selection });
  const [isLabelling, setIsLabelling] = useState(false);

  const { translation, first, last } = selection;
  const verses = versesOf(selection);
  const bookmark = chapter.bookmarks.find(
    (each) =>
      convertVerse(each.first, each.translation, translation) === first &&
      convertVerse(each.last, each.translation, translation) === last,
  );
  /** Closes the sheet once a change is stored, and keeps it if that failed. @param {Promise<boolean>} change */
  const finish = async (change) => (await change) && onClose();

  const actions = (
    <Gutter style={styles.actions}>
      <Swatches
        current={verses.map((verse) => chapter.verseMarks.get(verse)?.color)}
        onPick={(/** @type {HighlightColor | null} */ color) =>
          finish(setHighlight(selection, color))
        }
      />
      <WrappingRow>
        {bookmark ? (
          <Button
            label="Remove bookmark"
            onPress={() => finish(removeBookmark(bookmark, selection))}
          />
        ) : (
          <Button label="Bookmark" onPress={() => setIsLabelling(true)} />
        )}
        <Button label="Add note" onPress={() => newNote('study', selection)} />
        <Button
          label="Copy"
          onPress={() => {
            copy(
              quotation(
                chapter.lines.filter(({ verse }) => verses.includes(verse)),
                selection,
              ),
            );
            onClose();
          }}
        />
      </WrappingRow>
      {Boolean(notes.entries?.length) && <SectionHeading>Your notes here</SectionHeading>}
    </Gutter>
  );

  return (
    <Panel role="region" aria-label="Selected verses" style={styles.panel}>
      <PanelHeader title={passageName(selection)} onClose={onClose} />
      <EntryList
        list={notes}
        header={actions}
        renderEntry={(entry) => <EntryRow entry={entry} onOpen={openNote} />}
      />
      {isLabelling && (
        <BookmarkSheet
          passage={selection}
          onSave={(label) => finish(addBookmark(selection, label))}
          onClose={() => setIsLabelling(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '50%', paddingBottom: SPACE.md },
  actions: { paddingTop: SPACE.xs },
});
