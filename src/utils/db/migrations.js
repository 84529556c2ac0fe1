/** @import { Database, Statement } from './database.js' */
import { DAMAGED, JournalError } from '../journal/failure.js';

const APPLICATION_ID = 0x534e4a31;
// Checking every page takes longer than starting the app, past a few hundred entries.
const CHECK_WHOLE_UP_TO_PAGES = 1000;

const STAMPS =
  'id TEXT NOT NULL UNIQUE, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deletedAt TEXT';
const ADD_LABELS = `
  INSERT INTO labels SELECT DISTINCT field, value COLLATE NOCASE, new.key FROM (
    SELECT 'tag' AS field, value FROM json_each(new.tags)
    UNION ALL SELECT 'speaker', new.speaker UNION ALL SELECT 'church', new.church
  ) WHERE value <> '' AND new.deletedAt IS NULL;`;

/** The statements at index n take a journal from version n to n + 1. Released ones never change. */
export const MIGRATIONS = [
  [
    `PRAGMA application_id = ${APPLICATION_ID}`,
    // The body comes last so that reading the other columns never walks its overflow pages.
    `CREATE TABLE entries (
      key INTEGER PRIMARY KEY, ${STAMPS},
      type TEXT NOT NULL, title TEXT NOT NULL, sermonDate TEXT NOT NULL,
      speaker TEXT NOT NULL, church TEXT NOT NULL, tags TEXT NOT NULL,
      prayerStatus TEXT, answeredAt TEXT, body TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX entriesNewest ON entries (sermonDate, createdAt, type) WHERE deletedAt IS NULL',
    `CREATE INDEX entriesPrayers ON entries (prayerStatus, answeredAt, sermonDate, createdAt)
      WHERE deletedAt IS NULL AND prayerStatus IS NOT NULL`,
    'CREATE INDEX entriesDeleted ON entries (deletedAt) WHERE deletedAt IS NOT NULL',

    `CREATE TABLE links (
      ${STAMPS}, entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE, entryKey INTEGER NOT NULL,
      translation TEXT NOT NULL, first INTEGER NOT NULL, last INTEGER NOT NULL CHECK (last >= first),
      source TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX linksOfEntry ON links (entryId)',
    `CREATE INDEX linksByVerse ON links (translation, first, last, entryKey)
      WHERE deletedAt IS NULL AND source <> 'dismissed'`,
    'CREATE INDEX linksDeleted ON links (deletedAt) WHERE deletedAt IS NOT NULL',

    `CREATE TABLE highlights (
      kjvVerse INTEGER PRIMARY KEY, ${STAMPS},
      translation TEXT NOT NULL, verse INTEGER NOT NULL, color TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE bookmarks (
      ${STAMPS}, translation TEXT NOT NULL,
      first INTEGER NOT NULL, last INTEGER NOT NULL CHECK (last >= first), label TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE readingPosition (
      slot INTEGER PRIMARY KEY CHECK (slot = 1), ${STAMPS},
      translation TEXT NOT NULL, verse INTEGER NOT NULL
    ) STRICT`,
    'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT) STRICT',

    `CREATE VIRTUAL TABLE search USING fts5 (
      title, body, details, content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2 3'
    )`,
    `CREATE TABLE labels (
      field TEXT NOT NULL, value TEXT NOT NULL COLLATE NOCASE, entryKey INTEGER NOT NULL,
      PRIMARY KEY (field, value, entryKey)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX labelsOfEntry ON labels (entryKey)',
    `CREATE TRIGGER entryAdded AFTER INSERT ON entries BEGIN ${ADD_LABELS} END`,
    `CREATE TRIGGER entryRelabelled AFTER UPDATE ON entries
      WHEN (old.tags, old.speaker, old.church, old.deletedAt) IS NOT (new.tags, new.speaker, new.church, new.deletedAt)
      BEGIN DELETE FROM labels WHERE entryKey = old.key; ${ADD_LABELS} END`,
  ],
];

/**
 * Brings a journal up to date. A file that is damaged, foreign or newer is refused before any write.
 * @param {Database} db
 */
export async function prepareJournal(db, migrations = MIGRATIONS) {
  const [{ version, application, pages, tables }] = await db.query(
    `SELECT user_version AS version, application_id AS application, page_count AS pages,
      (SELECT count(*) FROM sqlite_schema) AS tables
    FROM pragma_user_version, pragma_application_id, pragma_page_count`,
  );
  const isNew = version === 0 && tables === 0;
  if (!isNew && (application !== APPLICATION_ID || version < 1))
    throw new JournalError(DAMAGED, 'damaged');
  if (version > migrations.length) {
    throw new JournalError('This journal was written by a newer version of the app.', 'newer');
  }
  if (pages <= CHECK_WHOLE_UP_TO_PAGES) {
    const [{ quick_check: verdict }] = await db.query('PRAGMA quick_check(1)');
    if (verdict !== 'ok') throw new JournalError(DAMAGED, 'damaged');
  }

  // A rollback journal keeps the whole library in one file, which can be saved out as it is.
  await db.snapshot((connection) =>
    connection.batch([
      ['PRAGMA journal_mode = TRUNCATE'],
      ['PRAGMA synchronous = FULL'],
      ['PRAGMA foreign_keys = ON'],
      ['PRAGMA secure_delete = ON'],
    ]),
  );
  for (let from = version; from < migrations.length; from++) {
    const statements = [...migrations[from], `PRAGMA user_version = ${from + 1}`];
    await db.batch(statements.map((sql) => /** @type {Statement} */ ([sql])));
  }
}
