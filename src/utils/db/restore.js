/** @import { RestoreCounts } from '../journal/merge.js' */
/** @import { Entry, Records } from '../journal/records.js' */
/** @import { OnProgress } from './exporting.js' */
/** @import { Connection, Database, Statement } from './database.js' */
import chunk from 'lodash/chunk.js';
import { timestamp } from '../journal/dates.js';
import { distinctBookmark, mergeEntry, mergeRecord } from '../journal/merge.js';
import { ENTRIES_PER_STEP, readAllMarks } from './exporting.js';
import { putEntry, readEntries } from './entries.js';
import { kjvVerseOf, putHighlight, putReadingPosition } from './marks.js';
import { BOOKMARKS, LINKS } from './tables.js';

/** @type {(entry: Entry, replaced: Entry | undefined, now: string) => Statement[]} */
const putWholeEntry = (entry, replaced, now) => {
  const kept = new Set(entry.links.map((link) => link.id));
  const dropped = (replaced?.links ?? [])
    .filter((link) => !kept.has(link.id))
    .map((link) => ({ ...link, deletedAt: link.deletedAt ?? now }));
  const links = [...entry.links, ...dropped].map((link) =>
    LINKS.put({ ...link, entryId: entry.id }),
  );
  return [...putEntry(entry), ...links];
};

/** @type {(connection: Connection, entries: Entry[]) => Promise<Map<string, Entry>>} */
const storedVersions = async (connection, entries) => {
  const stored = await readEntries(
    connection,
    entries.map((entry) => entry.id),
  );
  return new Map(stored.map((entry) => [entry.id, entry]));
};

/** Returns the older versions that the merge displaced. @type {(connection: Connection, entries: Entry[], counts: RestoreCounts, now: string) => Promise<Entry[]>} */
const restoreEntries = async (connection, entries, counts, now) => {
  const local = await storedVersions(connection, entries);
  const merges = entries.map((entry) => mergeEntry(local.get(entry.id), entry, now));
  for (const { outcome, record } of merges) if (!record.deletedAt) counts[outcome] += 1;
  await connection.batch(
    merges
      .filter(({ outcome }) => outcome !== 'unchanged')
      .flatMap(({ record }) => putWholeEntry(record, local.get(record.id), now)),
  );
  return merges.flatMap(({ copy }) => copy ?? []);
};

/** @type {(connection: Connection, backup: Records) => Promise<number>} */
const restoreMarks = async (connection, backup) => {
  const local = await readAllMarks(connection);
  const highlights = new Map(local.highlights.map((each) => [kjvVerseOf(each), each]));
  const bookmarks = new Map(local.bookmarks.map((each) => [each.id, each]));
  /** @template T @param {{outcome: string, record: T}[]} merges */
  const changed = (merges) =>
    merges.filter(({ outcome }) => outcome !== 'unchanged').map(({ record }) => record);

  const newHighlights = changed(
    backup.highlights.map((highlight) => {
      const stored = highlights.get(kjvVerseOf(highlight));
      // A highlight removed on another phone says nothing about one made here.
      const isStale = stored && highlight.deletedAt && stored.id !== highlight.id;
      return mergeRecord(stored, isStale ? stored : highlight);
    }),
  );
  const newBookmarks = changed(
    backup.bookmarks
      .map((bookmark) => distinctBookmark(bookmarks.get(bookmark.id), bookmark))
      .map((bookmark) => mergeRecord(bookmarks.get(bookmark.id), bookmark)),
  );
  const newPositions = changed(
    backup.readingPosition
      ? [mergeRecord(local.readingPosition ?? undefined, backup.readingPosition)]
      : [],
  );
  await connection.batch([
    ...newHighlights.map(putHighlight),
    ...newBookmarks.map(BOOKMARKS.put),
    ...newPositions.map(putReadingPosition),
  ]);
  return [...newHighlights, ...newBookmarks].filter((mark) => !mark.deletedAt).length;
};

/** @param {Database} db */
export const journalRestore = (db) => ({
  /** @type {(backup: Records, onProgress: OnProgress) => Promise<RestoreCounts>} */
  restore: (backup, onProgress) =>
    db.transaction(async (connection) => {
      const now = timestamp();
      const counts = { added: 0, broughtBack: 0, updated: 0, unchanged: 0, setAside: 0, marks: 0 };
      const steps = chunk(backup.entries, ENTRIES_PER_STEP);
      const displaced = [];
      for (const [index, entries] of steps.entries()) {
        displaced.push(...(await restoreEntries(connection, entries, counts, now)));
        onProgress((index + 1) / steps.length);
      }
      // Last, because the backup may hold such a copy itself.
      for (const copies of chunk(displaced, ENTRIES_PER_STEP)) {
        const known = await storedVersions(connection, copies);
        const fresh = copies.filter((copy) => !known.has(copy.id));
        await connection.batch(fresh.flatMap((copy) => putWholeEntry(copy, undefined, now)));
        counts.setAside += fresh.length;
      }
      counts.marks = await restoreMarks(connection, backup);
      return counts;
    }),
});
