/** @import { Line } from '../scripture/bibleLines.js' */
/** @import { Passage } from '../scripture/numbering.js' */
/** @import { Driver } from './database.js' */
import { createDatabase } from './database.js';

/** @typedef {ReturnType<typeof openBible>} Bible */

/** @param {Driver} driver */
export function openBible(driver) {
  const db = createDatabase(driver);
  return {
    /** @type {(passage: Passage) => Promise<Line[]>} */
    readLines: ({ translation, first, last }) =>
      db.query(
        'SELECT verse, starts, text FROM lines WHERE translation = ? AND verse BETWEEN ? AND ? ORDER BY verse, position',
        [translation, first, last],
      ),
  };
}
