/** @import { Settings } from '../journal/settings.js' */
/** @import { Database } from './database.js' */
import { DEFAULT_SETTINGS } from '../journal/settings.js';
import { translatePosition } from './marks.js';

/** @param {Database} db */
export const settingsStore = (db) => ({
  /** @type {() => Promise<Settings>} */
  async readSettings() {
    const rows = await db.query('SELECT name, value FROM settings');
    return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.name, row.value])) };
  },

  /** @param {Partial<Settings>} changes */
  saveSettings: (changes) =>
    db.transaction(async (connection) => {
      await connection.batch(
        Object.entries(changes).map((pair) => [
          'INSERT OR REPLACE INTO settings VALUES (?, ?)',
          pair,
        ]),
      );
      // The reader resumes in a new default translation.
      if (changes.translation) await translatePosition(connection, changes.translation);
    }),
});
