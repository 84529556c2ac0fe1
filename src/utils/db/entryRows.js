// An entry as rows: its own, its links, its labels and its place in the search index.
/** @import { Entry, Link, Note, Stamps } from '../journal/records.js' */
/** @import { Connection, Statement } from './database.js' */
import isEqual from 'lodash/isEqual.js';
import { storedFields } from '../journal/entry.js';
import { lengthProblem } from '../journal/limits.js';
import { labelKey } from '../journal/tags.js';
import { fold } from '../search/searchText.js';
import { ENTRIES, KEY_OF_ENTRY, LIST } from './tables.js';

const LINKS_AS_JSON = `(SELECT json_group_array(json_object(
    'translation', translation, 'first', first, 'last', last, 'source', source
  )) FROM links WHERE entryKey = entries.key)`;

/**
 * Whole entries by their ids. An id that the journal lacks is left out.
 * @type {(connection: Pick<Connection, 'query'>, ids: string[]) => Promise<Map<string, Entry & {tagText: string}>>}
 */
export const readEntries = async (connection, ids) => {
  const rows = await connection.query(
    `SELECT ${ENTRIES.columns}, tagText, ${LINKS_AS_JSON} AS links FROM entries WHERE id IN ${LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(
    rows.map((row) => [
      row.id,
      { ...row, tags: JSON.parse(row.tags), links: JSON.parse(row.links) },
    ]),
  );
};

/** @typedef {Pick<Entry, 'speaker' | 'church' | 'tags'>} Labelled */

/** @param {Labelled} entry */
const labelsOf = ({ speaker, church, tags }) =>
  [['speaker', speaker], ['church', church], ...tags.map((tag) => ['tag', tag])]
    .filter(([, value]) => value && !lengthProblem('label', value))
    .map(([field, value]) => [field, labelKey(value), value]);

/** @type {(entry: Labelled & {id: string}) => Statement} */
const addLabels = (entry) => [
  `INSERT OR IGNORE INTO labels
    SELECT value ->> 0, value ->> 1, ${KEY_OF_ENTRY}, value ->> 2 FROM json_each(?)`,
  [entry.id, JSON.stringify(labelsOf(entry))],
];

/** @param {Link[]} links */
const linkKeys = (links) =>
  links.map((link) => `${link.first} ${link.last} ${link.translation} ${link.source}`).sort();

/** @type {(id: string, links: Link[]) => Statement} */
const addLinks = (id, links) => [
  `INSERT OR IGNORE INTO links SELECT ${KEY_OF_ENTRY},
    value ->> 'first', value ->> 'last', value ->> 'translation', value ->> 'source' FROM json_each(?)`,
  [id, JSON.stringify(links)],
];

/**
 * Writes an entry with all its rows, which always go together.
 * @param {Note & Stamps} note
 * @param {Entry} [stored] What it replaces.
 * @returns {Statement[]}
 */
export function putEntry(note, stored) {
  const entry = { ...note, ...storedFields(note) };
  const { id, title, body, speaker, church, tags, links } = entry;
  /** @type {Statement[]} */
  const statements = [
    ENTRIES.put({ ...entry, tags: JSON.stringify(tags) }),
    [
      `INSERT OR REPLACE INTO search (rowid, title, body, details) VALUES (${KEY_OF_ENTRY}, ?, ?, ?)`,
      [id, fold(title), fold(body), fold([speaker, church, ...tags].join('\n'))],
    ],
  ];
  /** @type {(table: string, add: Statement) => void} */
  const replace = (table, add) => {
    if (stored) statements.push([`DELETE FROM ${table} WHERE entryKey = ${KEY_OF_ENTRY}`, [id]]);
    statements.push(add);
  };
  if (!isEqual(labelsOf(entry), stored && labelsOf(stored))) replace('labels', addLabels(entry));
  if (!isEqual(linkKeys(links), linkKeys(stored?.links ?? [])))
    replace('links', addLinks(id, links));
  return statements;
}

/** Its links, labels and versions go with it. @type {(ids: string[]) => Statement[]} */
export const removeEntries = (ids) =>
  [
    `DELETE FROM search WHERE rowid IN (SELECT key FROM entries WHERE id IN ${LIST})`,
    `DELETE FROM entries WHERE id IN ${LIST}`,
  ].map((sql) => [sql, [JSON.stringify(ids)]]);
