// Taking the whole journal out: as a backup, or as text to read.
/** @import { Entry } from '../journal/records.js' */
/** @import { Connection, Database } from './database.js' */
import chunk from 'lodash/chunk.js';
import { createBackupWriter } from '../backup/backupFormat.js';
import { timestamp } from '../journal/dates.js';
import { entriesAsText } from '../backup/exportText.js';
import { readEntries, toDraft } from './entries.js';
import { BOOKMARKS, HIGHLIGHTS, READING_POSITION } from './tables.js';

/**
 * @typedef {(fraction: number) => void} OnProgress
 * @typedef {{parts: string[], entryCount: number}} Copy
 */

export const ENTRIES_PER_STEP = 250;

/** @type {(connection: Connection, idsSql: string, visit: (entries: Entry[]) => void, onProgress: OnProgress) => Promise<number>} */
const forEachStep = async (connection, idsSql, visit, onProgress) => {
  const steps = chunk(
    (await connection.query(idsSql)).map((row) => row.id),
    ENTRIES_PER_STEP,
  );
  let liveCount = 0;
  for (const [index, ids] of steps.entries()) {
    const entries = await readEntries(connection, ids);
    visit(entries);
    liveCount += entries.filter((entry) => !entry.deletedAt).length;
    onProgress((index + 1) / steps.length);
  }
  return liveCount;
};

/** @param {Connection} connection */
export async function readAllMarks(connection) {
  const [highlights, bookmarks, [position]] = await connection.batch([
    [`${HIGHLIGHTS.select} ORDER BY kjvVerse`],
    [`${BOOKMARKS.select} ORDER BY createdAt, id`],
    [READING_POSITION.select],
  ]);
  return { highlights, bookmarks, readingPosition: position ?? null };
}

/** @param {Database} db */
export const journalExports = (db) => ({
  /** @type {(onProgress: OnProgress) => Promise<Copy>} */
  writeBackup: (onProgress) =>
    db.snapshot(async (connection) => {
      const writer = createBackupWriter(timestamp());
      const entryCount = await forEachStep(
        connection,
        'SELECT id FROM entries ORDER BY key',
        writer.add,
        onProgress,
      );
      return { parts: writer.finish(await readAllMarks(connection)), entryCount };
    }),

  /** @type {(onProgress: OnProgress) => Promise<Copy>} */
  writeText: (onProgress) =>
    db.snapshot(async (connection) => {
      /** @type {string[]} */
      const parts = [];
      const entryCount = await forEachStep(
        connection,
        'SELECT id FROM entries WHERE deletedAt IS NULL ORDER BY sermonDate DESC, createdAt DESC',
        (entries) => parts.push(entriesAsText(entries.map(toDraft))),
        onProgress,
      );
      return { parts, entryCount };
    }),
});
