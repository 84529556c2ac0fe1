import Sqlite from 'better-sqlite3';
import { betterSqliteDriver } from '../src/utils/db/drivers/betterSqlite.js';
import { openJournal } from '../src/utils/db/journal.js';
import { blankDraft } from '../src/utils/journal/entry.js';
import { currentLinks } from '../src/utils/journal/links.js';
import { createNoteScanner } from '../src/utils/editor/typedReferences.js';

/** A journal on real SQLite, with a few shortcuts for tests. */
export async function testJournal(path = ':memory:') {
  const sqlite = new Sqlite(path);
  const journal = await openJournal(betterSqliteDriver(sqlite));
  return {
    ...journal,
    sqlite,
    /** Saves a note as the editor would, and returns its draft. */
    async write(fields, translation = 'WEB') {
      const draft = { ...blankDraft('sermon'), ...fields };
      draft.links = currentLinks(draft.links, createNoteScanner(translation).passagesIn(draft));
      await journal.saveDraft(draft);
      return draft;
    },
    titles: async (filter = {}) =>
      (await journal.listEntries(filter, 1000)).map((entry) => entry.title),
    backupText: async () => (await journal.writeBackup(() => {})).parts.join(''),
  };
}

/** A backup's records, without the time it was made. */
export function recordsOf(backupText) {
  const { exportedAt, ...records } = JSON.parse(backupText);
  return records;
}

export function checkIntegrity(sqlite) {
  sqlite.exec("INSERT INTO search (search) VALUES ('integrity-check')");
  return sqlite.pragma('integrity_check', { simple: true });
}
