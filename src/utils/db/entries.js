/** @import { Draft, Entry, EntryFields, Link, Stamps } from '../journal/records.js' */
/** @import { Connection, Database, Statement } from './database.js' */
import groupBy from 'lodash/groupBy.js';
import { localDate, timestamp } from '../journal/dates.js';
import { storedFields } from '../journal/entry.js';
import { fold } from '../search/searchText.js';
import { ENTRIES, KEY_OF_ENTRY, LINKS, LIST, newStamps } from './tables.js';

/**
 * Writes an entry's row and its place in the search index, which always go together.
 * @type {(entry: EntryFields & Stamps) => Statement[]}
 */
export const putEntry = (entry) => [
  ENTRIES.put({ ...entry, tags: JSON.stringify(entry.tags) }),
  [
    `INSERT OR REPLACE INTO search (rowid, title, body, details) VALUES (${KEY_OF_ENTRY}, ?, ?, ?)`,
    [
      entry.id,
      fold(entry.title),
      fold(entry.body),
      fold([entry.speaker, entry.church, ...entry.tags].join('\n')),
    ],
  ],
];

/**
 * Whole entries, deleted links included, in the order of `ids`.
 * @type {(connection: Connection, ids: string[]) => Promise<Entry[]>}
 */
export const readEntries = async (connection, ids) => {
  const params = [JSON.stringify(ids)];
  const [rows, links] = await connection.batch([
    [`${ENTRIES.select} WHERE id IN ${LIST}`, params],
    [`${LINKS.select} WHERE entryId IN ${LIST} ORDER BY first, last, id`, params],
  ]);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const linksByEntry = groupBy(links, 'entryId');
  return ids
    .filter((id) => rowsById.has(id))
    .map((id) => ({
      ...rowsById.get(id),
      tags: JSON.parse(rowsById.get(id).tags),
      links: (linksByEntry[id] ?? []).map(({ entryId, ...link }) => link),
    }));
};

/** @type {(entry: Entry) => Draft} */
export const toDraft = (entry) => ({
  ...storedFields(entry),
  id: entry.id,
  links: entry.links
    .filter((link) => !link.deletedAt)
    .map(({ translation, first, last, source }) => ({ translation, first, last, source })),
});

/** @param {Link} link */
const linkKey = (link) => `${link.translation} ${link.first} ${link.last} ${link.source}`;

/** @param {Database} db */
export const entryStore = (db) => ({
  /** @type {(id: string) => Promise<Draft | null>} */
  async readDraft(id) {
    const [entry] = await db.snapshot((connection) => readEntries(connection, [id]));
    return entry && !entry.deletedAt ? toDraft(entry) : null;
  },

  /** @param {Draft} draft */
  saveDraft: (draft) =>
    db.transaction(async (connection) => {
      const now = timestamp();
      const [[stamps], storedLinks] = await connection.batch([
        ['SELECT createdAt, deletedAt FROM entries WHERE id = ?', [draft.id]],
        [`${LINKS.select} WHERE entryId = ? AND deletedAt IS NULL`, [draft.id]],
      ]);
      const stored = new Set(storedLinks.map(linkKey));
      const wanted = new Set(draft.links.map(linkKey));
      await connection.batch([
        ...putEntry({
          createdAt: now,
          deletedAt: null,
          ...stamps,
          ...storedFields(draft),
          id: draft.id,
          updatedAt: now,
        }),
        ...storedLinks
          .filter((link) => !wanted.has(linkKey(link)))
          .map((link) => LINKS.put({ ...link, deletedAt: now })),
        ...draft.links
          .filter((link) => !stored.has(linkKey(link)))
          .map((link) => LINKS.put({ ...link, ...newStamps(now), entryId: draft.id })),
      ]);
    }),

  /** Leaves `updatedAt` alone: a restore uses it to tell which text is newer. @type {(change: {id: string, isDeleted: boolean}) => Promise<unknown>} */
  setDeleted: ({ id, isDeleted }) =>
    db.batch([
      ['UPDATE entries SET deletedAt = ? WHERE id = ?', [isDeleted ? timestamp() : null, id]],
    ]),

  /** @type {(change: {id: string, isAnswered: boolean}) => Promise<unknown>} */
  setAnswered: ({ id, isAnswered }) =>
    db.batch([
      [
        "UPDATE entries SET prayerStatus = ?, answeredAt = ?, updatedAt = ? WHERE id = ? AND type = 'prayer'",
        [isAnswered ? 'answered' : 'open', isAnswered ? localDate() : null, timestamp(), id],
      ],
    ]),

  /** Earlier values of a field, the most used first. @type {(field: 'tag' | 'speaker' | 'church') => Promise<string[]>} */
  async listLabels(field) {
    const sql =
      'SELECT value FROM labels WHERE field = ? GROUP BY value ORDER BY count(*) DESC, value';
    return (await db.query(sql, [field])).map((row) => row.value);
  },
});
