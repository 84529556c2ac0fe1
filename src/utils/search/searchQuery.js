/** @import { Passage, Translation } from '../scripture/numbering.js' */
import { findPassages } from '../scripture/findReferences.js';
import { wordsOf } from './searchText.js';

/**
 * An entry matches when it holds every term and, if there are references, any one of them.
 * @typedef {{words: string[], isPrefix: boolean}} Term Words that stand next to each other.
 * @typedef {{terms: Term[], references: {passage: Passage, words: string[]}[]}} Search
 */

const MAX_QUERY_LENGTH = 300;

/** @param {string} query */
export const queryProblem = (query) =>
  query.length > MAX_QUERY_LENGTH
    ? `A search can be up to ${MAX_QUERY_LENGTH} characters. Try a few of the words.`
    : undefined;

/**
 * Quotation marks make a phrase. Nothing else is syntax, so any text is a valid query.
 * @param {string} query
 * @param {Translation} [translation]
 * @returns {Search}
 */
export function parseSearch(query, translation = 'KJV') {
  /** @type {Search} */
  const search = { terms: [], references: [] };
  if (queryProblem(query)) return search;
  /** @type {(text: string, isPrefix: boolean) => void} */
  const addTerm = (text, isPrefix) => {
    const words = wordsOf(text);
    if (words.length > 0) search.terms.push({ words, isPrefix });
  };
  /** @param {string} text */
  const addWords = (text) => text.split(/\s+/).forEach((word) => addTerm(word, true));

  const parts = query.split(/["“”„«»]/);
  parts.forEach((part, index) => {
    if (index % 2 === 1) return addTerm(part, index === parts.length - 1);
    let readTo = 0;
    for (const { passage, from, to } of findPassages(part, translation)) {
      // What lies between the items of a list ("and", "v.") is not a word to look for.
      const isListItem = /^[\d\s:.\-–]+$/.test(part.slice(from, to));
      if (!isListItem) addWords(part.slice(readTo, from));
      search.references.push({ passage, words: isListItem ? [] : wordsOf(part.slice(from, to)) });
      readTo = to;
    }
    addWords(part.slice(readTo));
  });
  return search;
}
