/** @import { Bookmark, Highlight, HighlightColor, ReadingPosition } from '../journal/records.js' */
/** @import { Passage, Translation } from '../scripture/numbering.js' */
/** @import { Database } from './database.js' */
import { timestamp } from '../journal/dates.js';
import { convertVerse, spansIn } from '../scripture/numbering.js';
import { BOOKMARKS, HIGHLIGHTS, LIST, READING_POSITION, newStamps } from './tables.js';

/** @typedef {{highlights: Highlight[], bookmarks: Bookmark[]}} Marks */

/** A verse has one highlight across both translations. @param {{translation: Translation, verse: number}} place */
export const kjvVerseOf = ({ translation, verse }) => convertVerse(verse, translation, 'KJV');

/** @param {Highlight} highlight */
export const putHighlight = (highlight) =>
  HIGHLIGHTS.put({ ...highlight, kjvVerse: kjvVerseOf(highlight) });

/** @param {ReadingPosition} position */
export const putReadingPosition = (position) => READING_POSITION.put({ ...position, slot: 1 });

/** @param {Database} db */
export const markStore = (db) => ({
  /**
   * All marks, or those near a chapter; the caller picks out its verses.
   * @type {(chapter?: Passage) => Promise<Marks>}
   */
  async listMarks(chapter) {
    const edges = chapter
      ? [...spansIn(chapter, 'KJV'), ...spansIn(chapter, 'WEB')].flat()
      : [0, 1e9];
    const params = [Math.min(...edges), Math.max(...edges)];
    const [highlights, bookmarks] = await db.snapshot((connection) =>
      connection.batch([
        [
          `${HIGHLIGHTS.select} WHERE deletedAt IS NULL AND kjvVerse BETWEEN ? AND ? ORDER BY kjvVerse`,
          params,
        ],
        [
          `${BOOKMARKS.select} WHERE deletedAt IS NULL AND last >= ? AND first <= ? ORDER BY createdAt DESC`,
          params,
        ],
      ]),
    );
    return { highlights, bookmarks };
  },

  /** @param {{translation: Translation, verses: number[], color: HighlightColor | null}} change */
  setHighlight: ({ translation, verses, color }) =>
    db.transaction(async (connection) => {
      const now = timestamp();
      const kjvVerses = verses.map((verse) => kjvVerseOf({ translation, verse }));
      const rows = await connection.query(`${HIGHLIGHTS.select} WHERE kjvVerse IN ${LIST}`, [
        JSON.stringify(kjvVerses),
      ]);
      const stored = new Map(rows.map((row) => [kjvVerseOf(row), row]));
      await connection.batch(
        color
          ? verses.map((verse, index) =>
              putHighlight({
                ...(stored.get(kjvVerses[index]) ?? newStamps(now)),
                translation,
                verse,
                color,
                updatedAt: now,
                deletedAt: null,
              }),
            )
          : rows.map((row) => putHighlight({ ...row, deletedAt: row.deletedAt ?? now })),
      );
    }),

  /** @param {Passage & {label: string}} bookmark */
  addBookmark: (bookmark) => db.batch([BOOKMARKS.put({ ...bookmark, ...newStamps(timestamp()) })]),

  /** @param {string} id */
  removeBookmark: (id) =>
    db.batch([['UPDATE bookmarks SET deletedAt = ? WHERE id = ?', [timestamp(), id]]]),

  /** @type {() => Promise<ReadingPosition | null>} */
  readPosition: async () => (await db.query(READING_POSITION.select))[0] ?? null,

  /** @param {{translation: Translation, verse: number}} place */
  savePosition: (place) =>
    db.transaction(async (connection) => {
      const now = timestamp();
      const [stored] = await connection.query(READING_POSITION.select);
      if (stored?.translation === place.translation && stored.verse === place.verse) return;
      await connection.batch([
        putReadingPosition({ ...(stored ?? newStamps(now)), ...place, updatedAt: now }),
      ]);
    }),
});
