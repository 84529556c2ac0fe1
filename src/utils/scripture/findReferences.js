/** @import { Ambiguity } from './bookNames.js' */
/** @import { Passage, Translation } from './numbering.js' */
/** @import { Reading } from './referenceNumbers.js' */
import { recogniseBook } from './bookNames.js';
import { findInvertedReferences } from './invertedReferences.js';
import { toOsis } from './passage.js';
import {
  continuesNumber,
  endsWithListLabel,
  endsWithReadingCue,
  endsWithSocialCue,
  startsClockRange,
  startsCount,
  startsDay,
  startsWord,
} from './referenceContext.js';
import { readItem, readNextItem, readOpening, textAfter } from './referenceNumbers.js';

/** @typedef {{passage: Passage, from: number, to: number}} FoundPassage */

// Every repeat is bounded, so a scan takes time in proportion to the text.
const WORD_BEFORE_NUMBER =
  /(?:(?<![a-zÀ-ɏ])(?!(?<=[1-3])(?:st|nd|rd)[a-z])|(?<=[1-3](?:st|nd|rd)))(songs? of [a-z]{3,9}|[a-z]{2,16})\.? {0,2}((?:, )?(?:chapters?|chap|chp|ch|verses?|vv?)\.? ?)?(?=\d)/gi;
const ORDINAL = /(?:^|[^\w:.$])(?:([1-3])(?:st|nd|rd)?|(i{1,3}|first|second|third)(?= )) ?$/i;
const ORDINAL_WORDS = ['i', 'ii', 'iii', 'first', 'second', 'third'];

/** One character for one, so that offsets hold. @param {string} text */
const plainPunctuation = (text) =>
  text.replace(/[\u2010-\u2015\u2212]/g, '-').replace(/[\t\u00a0\u2009\u202f]/g, ' ');

/**
 * @param {string} word
 * @param {string} before The text just before the word that no other reference has claimed.
 */
function readBook(word, before) {
  const match = ORDINAL.exec(before);
  if (match) {
    const lead = before.slice(0, match.index + (/^\w/.test(match[0]) ? 0 : 1));
    const ordinal = match[1] ? +match[1] : (ORDINAL_WORDS.indexOf(match[2].toLowerCase()) % 3) + 1;
    const numbered = recogniseBook(word, ordinal);
    if (numbered && !(endsWithListLabel(lead) && recogniseBook(word))) {
      return { ...numbered, lead };
    }
  }
  const plain = recogniseBook(word);
  return plain && { ...plain, lead: before };
}

/**
 * @param {Ambiguity} ambiguity
 * @param {{word: string, lead: string, after: string, opening: Reading, saysChapter: boolean}} seen
 */
function isBelievable(ambiguity, { word, lead, after, opening, saysChapter }) {
  const { chapter, verse = 0 } = opening.point;
  const isCapitalised = /^[A-Z]/.test(word);
  const readsAsTime = chapter <= 12 && verse >= 10 && verse % 5 === 0;
  if (ambiguity === 'book' || (saysChapter && ambiguity !== 'grammar')) return true;
  if (ambiguity === 'grammar') {
    return isCapitalised && opening.isPair && !readsAsTime;
  }
  const couldBeClock = !opening.isPair || readsAsTime;
  if ((couldBeClock && endsWithSocialCue(lead)) || startsClockRange(after)) return false;
  if (opening.isPair) return !(couldBeClock && startsDay(after));
  if (ambiguity === 'scrap' || startsCount(after)) return false;
  return (
    ambiguity === 'person' ||
    isCapitalised ||
    opening.point.verse !== undefined ||
    !startsWord(after) ||
    endsWithReadingCue(lead)
  );
}

/**
 * The passages cited in a text, in order. No reference spans two lines.
 * @param {string} original
 * @param {Translation} translation Whose numbering to try first.
 * @returns {FoundPassage[]}
 */
export function findPassages(original, translation) {
  if (!/\d/.test(original)) return [];
  const text = plainPunctuation(original);
  /** @type {FoundPassage[]} */
  const found = [];
  let claimedTo = 0;
  for (const match of text.matchAll(WORD_BEFORE_NUMBER)) {
    if (match.index < claimedTo) continue;
    const word = match[1];
    const beforeFrom = Math.max(claimedTo, match.index - 32);
    const named = readBook(word, text.slice(beforeFrom, match.index));
    if (!named) continue;

    const source = { text, book: named.book.number, translation };
    const opening = readOpening(source, match.index + match[0].length);
    if (!opening) continue;
    const after = textAfter(text, opening.to);
    const seen = { word, lead: named.lead, after, opening, saysChapter: Boolean(match[2]) };
    if (continuesNumber(after) || !isBelievable(named.ambiguity, seen)) continue;

    const first = readItem(source, opening);
    let item = first && { ...first, from: beforeFrom + named.lead.length };
    while (item) {
      found.push({ passage: item.passage, from: item.from, to: item.to });
      claimedTo = item.to;
      item = readNextItem(source, item);
    }
  }
  return [...found, ...findInvertedReferences(text, translation)]
    .sort((a, b) => a.from - b.from)
    .filter((each, index, all) => index === 0 || each.from >= all[index - 1].to);
}

/**
 * @param {string} text
 * @returns {{osis: string, from: number, to: number}[]}
 */
export const findReferences = (text) =>
  findPassages(text, 'KJV').map(({ passage, from, to }) => ({ osis: toOsis(passage), from, to }));
