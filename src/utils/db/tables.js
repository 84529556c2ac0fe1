/** @import { Stamps } from '../journal/records.js' */
/** @import { Statement } from './database.js' */
import { v4 as uuid } from 'uuid';

/** @type {(now: string) => Stamps} */
export const newStamps = (now) => ({ id: uuid(), createdAt: now, updatedAt: now, deletedAt: null });

/** Turns an entry's id into the key that the search index, labels and links know it by. */
export const KEY_OF_ENTRY = '(SELECT key FROM entries WHERE id = ?)';

/**
 * The columns of one kind of record, and a statement that writes one whole.
 * @param {string} name
 * @param {string[]} fields
 * @param {string} [identity] A column besides the record's own that says which row it replaces.
 */
function table(name, fields, identity) {
  const columns = ['id', 'createdAt', 'updatedAt', 'deletedAt', ...fields];
  const isOfEntry = fields.includes('entryId');
  const written = [...columns, ...(identity ? [identity] : []), ...(isOfEntry ? ['entryKey'] : [])];
  const values = written.map((column) => (column === 'entryKey' ? KEY_OF_ENTRY : '?'));
  const updated = written.filter((column) => column !== (identity ?? 'id'));
  const sql = `INSERT INTO ${name} (${written}) VALUES (${values})
    ON CONFLICT (${identity ?? 'id'}) DO UPDATE SET ${updated.map((column) => `${column} = excluded.${column}`)}`;
  return {
    select: `SELECT ${columns} FROM ${name}`,
    /** @type {(record: Record<string, any>) => Statement} */
    put: (record) => [
      sql,
      written.map((column) => record[column === 'entryKey' ? 'entryId' : column]),
    ],
  };
}

export const ENTRIES = table('entries', [
  'type',
  'title',
  'sermonDate',
  'speaker',
  'church',
  'tags',
  'prayerStatus',
  'answeredAt',
  'body',
]);
export const LINKS = table('links', ['entryId', 'translation', 'first', 'last', 'source']);
export const HIGHLIGHTS = table('highlights', ['translation', 'verse', 'color'], 'kjvVerse');
export const BOOKMARKS = table('bookmarks', ['translation', 'first', 'last', 'label']);
export const READING_POSITION = table('readingPosition', ['translation', 'verse'], 'slot');

/** Binds a list as one JSON parameter: `column IN ${LIST}`. */
export const LIST = '(SELECT value FROM json_each(?))';
