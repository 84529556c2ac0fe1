/** @import { Passage, Translation } from '../scripture/numbering.js' */

/**
 * @typedef {{id: string, createdAt: string, updatedAt: string, deletedAt: string | null}} Stamps
 *
 * @typedef {typeof ENTRY_TYPES[number]} EntryType
 * @typedef {object} EntryFields
 * @property {EntryType} type
 * @property {string} title
 * @property {string} body
 * @property {string} sermonDate
 * @property {string} speaker
 * @property {string} church
 * @property {string[]} tags
 * @property {'open' | 'answered' | null} prayerStatus
 * @property {string | null} answeredAt
 *
 * @typedef {Passage & {source: typeof LINK_SOURCES[number]}} Link
 * @typedef {EntryFields & {id: string, links: Link[]}} Draft What the editor reads and saves.
 * @typedef {{draft: Draft, base?: Draft}} Edit A draft with what it was made from.
 * @typedef {EntryFields & Stamps & {links: (Link & Stamps)[]}} Entry
 *
 * @typedef {typeof HIGHLIGHT_COLORS[number]} HighlightColor
 * @typedef {Stamps & {translation: Translation, verse: number, color: HighlightColor}} Highlight
 * @typedef {Stamps & Passage & {label: string}} Bookmark
 * @typedef {Stamps & {translation: Translation, verse: number}} ReadingPosition
 *
 * @typedef {object} Records Everything in a journal.
 * @property {Entry[]} entries
 * @property {Highlight[]} highlights
 * @property {Bookmark[]} bookmarks
 * @property {ReadingPosition | null} readingPosition
 *
 * @typedef {Pick<Draft, 'id' | 'type' | 'title' | 'sermonDate' | 'answeredAt'>
 *   & {deletedAt: string | null, excerpt: string}} EntrySummary A row of a list.
 * @typedef {object} EntryFilter
 * @property {'newest' | 'prayers' | 'deleted'} [list]
 * @property {string} [query]
 * @property {Translation} [translation] Whose numbering the query's references use.
 * @property {EntryType} [type]
 * @property {string} [tag]
 * @property {Passage} [passage]
 * @property {'open' | 'answered'} [prayerStatus]
 */

export const ENTRY_TYPES = /** @type {const} */ ([
  'sermon',
  'study',
  'reflection',
  'prayer',
  'insight',
]);
export const HIGHLIGHT_COLORS = /** @type {const} */ (['yellow', 'green', 'blue', 'pink']);
/** A `dismissed` link remembers a typed reference whose chip was removed. */
export const LINK_SOURCES = /** @type {const} */ (['typed', 'picked', 'dismissed']);
