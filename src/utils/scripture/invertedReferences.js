/** @import { FoundPassage } from './findReferences.js' */
/** @import { Translation } from './numbering.js' */
import { recogniseBook } from './bookNames.js';
import { resolveCitation } from './passage.js';

const INVERTED =
  /\b(?:(\d{1,3})(?:st|nd|rd|th) (?:chapter of |(?=psalm\b))|chapter (\d{1,3}) of )(?:([1-3]) ?)?([a-z]{2,16})\b(?!\.? ?\d)/gi;

/**
 * Chapters that are named before their book: "the 23rd Psalm", "chapter 3 of John".
 * @type {(text: string, translation: Translation) => FoundPassage[]}
 */
export const findInvertedReferences = (text, translation) =>
  [...text.matchAll(INVERTED)].flatMap((match) => {
    const named = recogniseBook(match[4], match[3] ? +match[3] : undefined);
    if (!named || named.ambiguity === 'scrap' || named.ambiguity === 'grammar') return [];
    const start = { chapter: +(match[1] ?? match[2]) };
    const passage = resolveCitation({ book: named.book.number, start, end: start }, translation);
    return passage ? { passage, from: match.index, to: match.index + match[0].length } : [];
  });
