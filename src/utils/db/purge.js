/** @import { Database, Statement } from './database.js' */
import { purgeCutoff } from '../journal/dates.js';

const PAGES_PER_STEP = 64;

/**
 * FTS5 only masks a deleted row's words until its segments are merged. Merging them in short
 * transactions lets saves and searches go in between.
 * @param {Database} db
 */
async function compactSearchIndex(db) {
  // A negative count starts a merge of everything; FTS5 changes under two rows once it is done.
  for (let pages = -PAGES_PER_STEP, isDone = false; !isDone; pages = PAGES_PER_STEP) {
    const [[before], , [after]] = await db.batch([
      ['SELECT total_changes() AS changes'],
      ["INSERT INTO search (search, rank) VALUES ('merge', ?)", [pages]],
      ['SELECT total_changes() AS changes'],
    ]);
    isDone = after.changes - before.changes < 2;
  }
}

/** @param {Database} db */
export const journalPurge = (db) => ({
  /** Removes for good whatever was deleted more than 30 days ago. */
  async purge() {
    const params = [purgeCutoff()];
    const [expired] = await db.batch([
      ['SELECT key FROM entries WHERE deletedAt < ?', params],
      ['DELETE FROM search WHERE rowid IN (SELECT key FROM entries WHERE deletedAt < ?)', params],
      ...['entries', 'links', 'highlights', 'bookmarks'].map(
        (name) => /** @type {Statement} */ ([`DELETE FROM ${name} WHERE deletedAt < ?`, params]),
      ),
    ]);
    if (expired.length > 0) await compactSearchIndex(db);
  },
});
