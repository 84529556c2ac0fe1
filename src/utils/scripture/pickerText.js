/** @import { Book } from './books.js' */
/** @import { Passage, Translation } from './numbering.js' */
import { booksMatching } from './bookNames.js';
import { findPassages } from './findReferences.js';

const LONGEST_REFERENCE = 80;

/**
 * What a picker's field means so far. Here the text is known to be a reference, so the start of a
 * book's name is enough.
 * @param {string} typed
 * @param {Translation} translation
 * @returns {{books: Book[], passage?: Passage, problem?: string}}
 */
export function readPickerText(typed, translation) {
  const text = typed.trim().slice(0, LONGEST_REFERENCE);
  const [, name, numbers] = /** @type {RegExpExecArray} */ (/^(\d?\D*)([^]*)$/.exec(text));
  const books = booksMatching(name);
  const spelledOut = books[0] && numbers ? `${books[0].name} ${numbers}` : '';
  const [found] = [...findPassages(text, translation), ...findPassages(spelledOut, translation)];
  if (found) return { books, passage: found.passage };
  if (books.length === 0)
    return { books, problem: 'No book or passage of the Bible matches that.' };
  return { books, problem: numbers ? `${books[0].name} has no such chapter or verse.` : undefined };
}
