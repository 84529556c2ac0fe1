/** @import { Driver } from './database.js' */
import { journalExports } from './exporting.js';
import { createDatabase } from './database.js';
import { entryStore } from './entries.js';
import { entryLists } from './entryLists.js';
import { markStore } from './marks.js';
import { prepareJournal } from './migrations.js';
import { journalPurge } from './purge.js';
import { journalRestore } from './restore.js';
import { settingsStore } from './settings.js';

/** @typedef {Awaited<ReturnType<typeof openJournal>>} Journal */

/** @param {Driver} driver */
export async function openJournal(driver) {
  const db = createDatabase(driver);
  await prepareJournal(db);
  return {
    ...entryStore(db),
    ...entryLists(db),
    ...markStore(db),
    ...settingsStore(db),
    ...journalExports(db),
    ...journalRestore(db),
    ...journalPurge(db),
  };
}
