/** @import { Draft, Edit, Saved } from '../journal/records.js' */
/** @import { Connection, Database } from './database.js' */
import { timestamp } from '../journal/dates.js';
import { contentOf, isSameNote } from '../journal/entry.js';
import { removesMuch } from '../journal/history.js';
import { mergeEntry } from '../journal/merge.js';
import { putEntry, readEntries, removeEntries } from './entryRows.js';
import { restoreEntries } from './restoreEntries.js';
import { IS_OF_LIVE_ENTRY } from './tables.js';
import { hasVersions, keepVersion } from './versions.js';

/** @type {(entry: Omit<Draft, 'tagText'> & {tagText?: string}) => Draft} */
const toDraft = ({ id, copyOf = null, deletedAt = null, tagText = '', ...content }) => ({
  id,
  copyOf,
  deletedAt,
  tagText,
  ...contentOf(content),
});

/**
 * Merges an edit with whatever has been stored since its base.
 * @param {Connection} connection
 * @param {Edit} edit
 * @returns {Promise<Saved>}
 */
async function saveEdit(connection, edit) {
  const { inFlight, isEmptied, versions = [], splitOff = [] } = edit;
  const draft = toDraft(edit.draft);
  const { id, tagText } = draft;
  const now = timestamp();
  const stored = (await readEntries(connection, [id])).get(id);
  if (!stored && isEmptied && versions.length === 0) return { draft: null };

  const current = stored ?? toDraft({ ...draft, ...versions.at(-1)?.content });
  const base =
    !stored || !edit.base || (inFlight && isSameNote(inFlight, stored)) ? current : edit.base;
  // Emptying a note deletes it, with the last words that it had.
  const mine = isEmptied ? { ...base, deletedAt: base.deletedAt ?? now } : draft;
  const { entry, copy } = mergeEntry(base, mine, current);

  const isChanged = !stored || !isSameNote(stored, entry);
  const statements = isChanged
    ? putEntry({ createdAt: now, ...stored, ...entry, updatedAt: now }, stored)
    : [];
  if (tagText !== (stored?.tagText ?? ''))
    statements.push(['UPDATE entries SET tagText = ? WHERE id = ?', [tagText, id]]);
  await connection.batch(statements);

  if (stored && removesMuch(contentOf(stored), entry))
    await keepVersion(connection, id, { content: stored, isBeforeRemoval: true });
  for (const version of versions) await keepVersion(connection, id, version);
  await restoreEntries(
    connection,
    [...splitOff, ...(copy ? [copy] : [])].map((note) => ({
      ...note,
      createdAt: now,
      updatedAt: now,
    })),
  );

  if (isEmptied && entry.deletedAt && !(await hasVersions(connection, id))) {
    await connection.batch(removeEntries([id]));
    return { draft: null };
  }
  return { draft: toDraft({ ...entry, tagText }), copyId: copy?.id };
}

/** @param {Database} db */
export const entryStore = (db) => ({
  /** @type {(id: string) => Promise<Draft | null>} */
  async readDraft(id) {
    const entry = (await readEntries(db, [id])).get(id);
    return entry && !entry.deletedAt ? toDraft(entry) : null;
  },

  /** Empty if there is no such entry. @type {(id: string) => Promise<string>} */
  readTitle: async (id) =>
    (await db.query('SELECT title FROM entries WHERE id = ?', [id]))[0]?.title ?? '',

  /** @param {Edit} edit */
  saveDraft: (edit) => db.transaction((connection) => saveEdit(connection, edit)),

  /** @type {(change: {id: string, isDeleted: boolean}) => Promise<unknown>} */
  setDeleted: ({ id, isDeleted }) =>
    db.batch([
      ['UPDATE entries SET deletedAt = ? WHERE id = ?', [isDeleted ? timestamp() : null, id]],
    ]),

  /** @type {(change: {id: string, answeredAt: string | null}) => Promise<unknown>} */
  setAnswered: ({ id, answeredAt }) =>
    db.batch([
      [
        "UPDATE entries SET prayerStatus = ?, answeredAt = ?, updatedAt = ? WHERE id = ? AND type = 'prayer'",
        [answeredAt ? 'answered' : 'open', answeredAt, timestamp(), id],
      ],
    ]),

  /** Earlier values of a field, the most used first. @type {(field: 'tag' | 'speaker' | 'church') => Promise<string[]>} */
  async listLabels(field) {
    const rows = await db.query(
      `SELECT max(value) AS value FROM labels WHERE field = ? AND ${IS_OF_LIVE_ENTRY}
      GROUP BY labelKey ORDER BY count(*) DESC, labelKey`,
      [field],
    );
    return rows.map((row) => row.value);
  },
});
