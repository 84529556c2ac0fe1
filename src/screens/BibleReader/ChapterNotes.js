/** @import { Chapter } from '../../hooks/useBible.js' */
/** @import { Passage } from '../../utils/scripture/numbering.js' */
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { WrappingRow } from '../../components/ControlRows.js';
import { EntryList } from '../../components/EntryList.js';
import { EntryRow } from '../../components/EntryRow.js';
import { Sheet } from '../../components/Sheet.js';
import { NoteIcon } from '../../components/icons.js';
import { useAppNavigation } from '../../hooks/useAppNavigation.js';
import { useEntryList } from '../../hooks/useEntries.js';
import { counted } from '../../utils/journal/wording.js';
import { passageName } from '../../utils/scripture/passage.js';

/** @param {{passage: Passage, onClose: () => void}} props */
function NotesSheet({ passage, onClose }) {
  const { openNote } = useAppNavigation();
  const list = useEntryList({ passage });
  /** @param {string} id */
  const open = (id) => {
    onClose();
    openNote(id);
  };
  return (
    <Sheet isTall title={`Your notes on ${passageName(passage)}`} onClose={onClose}>
      <EntryList list={list} renderEntry={(entry) => <EntryRow entry={entry} onOpen={open} />} />
    </Sheet>
  );
}

/** @param {{chapter: Chapter}} props */
export function ChapterNotes({ chapter: { passage, entryCount } }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    entryCount > 0 && (
      <WrappingRow>
        <Button
          icon={NoteIcon}
          label={`${counted(entryCount, 'note')} on ${passageName(passage)}`}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && <NotesSheet passage={passage} onClose={() => setIsOpen(false)} />}
      </WrappingRow>
    )
  );
}
