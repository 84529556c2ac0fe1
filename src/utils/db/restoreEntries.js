/** @import { Entry, Note, Stamps } from '../journal/records.js' */
/** @import { Connection } from './database.js' */
import { isWrittenLater } from '../journal/dates.js';
import { isSameContent } from '../journal/entry.js';
import { mergeEntry } from '../journal/merge.js';
import { putEntries, readEntries } from './entryRows.js';
import { keepVersion, readPasts } from './versions.js';

/** @typedef {'added' | 'broughtBack' | 'updated' | 'unchanged' | 'copied'} Outcome */

/** @type {(stored: Entry | undefined, entry: Note) => Outcome} */
const outcomeOf = (stored, entry) => {
  if (!stored) return 'added';
  if (stored.deletedAt !== entry.deletedAt) return 'broughtBack';
  return isSameContent(stored, entry) ? 'unchanged' : 'updated';
};

/**
 * Takes in entries that come with no base, and the copies that merging them makes.
 * @param {Connection} connection
 * @param {(Note & Stamps)[]} incoming
 * @returns {Promise<Outcome[]>} What became of each that is not deleted.
 */
export async function restoreEntries(connection, incoming) {
  if (incoming.length === 0) return [];
  const ids = incoming.map((entry) => entry.id);
  const [journal, pastOf] = [await readEntries(connection, ids), await readPasts(connection, ids)];

  const merges = incoming.map((theirs) => {
    const stored = journal.get(theirs.id);
    if (!stored) return { entry: theirs, outcome: outcomeOf(stored, theirs) };
    const isTheirsLater = isWrittenLater(theirs, stored);
    const clues = { past: pastOf(theirs.id), isTheirsLater };
    const { entry, copy } = mergeEntry(undefined, stored, theirs, clues);
    return {
      stored,
      entry: { ...entry, updatedAt: (isTheirsLater ? theirs : stored).updatedAt },
      copy: copy && { ...theirs, ...copy },
      outcome: outcomeOf(stored, entry),
    };
  });

  const changes = merges.filter(({ outcome }) => outcome !== 'unchanged');
  for (const { stored, entry } of changes) {
    if (stored && !isSameContent(stored, entry))
      await keepVersion(connection, stored.id, { content: stored, isBeforeRemoval: false });
  }
  await connection.batch(putEntries(changes));
  const ofCopies = await restoreEntries(
    connection,
    merges.flatMap(({ copy }) => copy ?? []),
  );
  return [
    ...merges
      .filter(({ entry, copy, outcome }) => !entry.deletedAt && !(copy && outcome === 'unchanged'))
      .map(({ outcome }) => outcome),
    ...ofCopies.map((outcome) => (outcome === 'unchanged' ? outcome : 'copied')),
  ];
}
