// Reads the numbers that follow a book's name: "8:28-30, 35; 12:1".
/** @import { Passage, Translation } from './numbering.js' */
/** @import { Point } from './passage.js' */
import { recogniseBook } from './bookNames.js';
import { chapterCount } from './numbering.js';
import { resolveCitation } from './passage.js';
import { continuesNumber, mayStartCount, startsCount, startsWord } from './referenceContext.js';

/**
 * @typedef {{text: string, book: number, translation: Translation}} Source
 * @typedef {{point: Point, to: number, isPair: boolean}} Reading
 * @typedef {{passage: Passage, end: Point, to: number}} Item
 */

const VERSE_WORD = '(?:verses?|vv|vss?|ver|v)\\.? ?';
const SUFFIX = '(?:(?:[a-c]|ff?)(?![a-z]|\\.m))?';
const NUMBER = new RegExp(`(\\d{1,3})(?!\\d)${SUFFIX}`, 'iy');
const VERSE_MARK = new RegExp(`(?: ?: ?|[.;]|[,:]? ?${VERSE_WORD})(?=\\d)`, 'iy');
const RANGE_MARK = new RegExp(
  `(?: ?-{1,2} ?| (?:through|thru|to) )(?:${VERSE_WORD})?(?=\\d)`,
  'iy',
);
const LIST_MARK = new RegExp(`(?: ?[,;&+] ?|,? and )(${VERSE_WORD})?(?=\\d)`, 'iy');
const ORDINAL_BOOK = /([1-3])(?:st|nd|rd)? ?([a-z]{2,16})\.? ?(?:chapter )?\d/iy;

/** @type {(pattern: RegExp, text: string, at: number) => RegExpExecArray | null} */
const matchAt = (pattern, text, at) => {
  pattern.lastIndex = at;
  return pattern.exec(text);
};

/** @type {(text: string, at: number) => string} */
export const textAfter = (text, at) => text.slice(at, at + 24);

/** The "1" of "…, 1 John 4:9". @type {(text: string, at: number) => boolean} */
const startsNumberedBook = (text, at) => {
  const match = matchAt(ORDINAL_BOOK, text, at);
  return match !== null && recogniseBook(match[2], +match[1]) !== undefined;
};

/**
 * Reads "8:28", or a bare number: a verse of `chapter` if one is given, otherwise a chapter.
 * @type {(text: string, at: number, chapter?: number) => Reading | undefined}
 */
const readPoint = (text, at, chapter) => {
  const first = matchAt(NUMBER, text, at);
  if (!first) return undefined;
  const to = at + first[0].length;
  const mark = matchAt(VERSE_MARK, text, to);
  // "23;1" is a missed shift key only where a chapter is expected; "3:23;6:23" is a list.
  if (mark && !(mark[0] === ';' && (chapter || startsNumberedBook(text, to + 1)))) {
    const verseAt = to + mark[0].length;
    const second = matchAt(NUMBER, text, verseAt);
    if (!second) return undefined;
    const verseEnd = verseAt + second[0].length;
    // "Psalm 23: 3 things" is a heading.
    if (!(mark[0].endsWith(': ') && startsCount(textAfter(text, verseEnd)))) {
      return { point: { chapter: +first[1], verse: +second[1] }, to: verseEnd, isPair: true };
    }
  }
  const point = chapter ? { chapter, verse: +first[1] } : { chapter: +first[1] };
  return { point, to, isPair: false };
};

/**
 * A number that goes on a reference, unless it reads better as something else.
 * @type {(text: string, at: number, chapter: number | undefined, isLoose: boolean) => Reading | undefined}
 */
const readFurther = (text, at, chapter, isLoose) => {
  const reading = readPoint(text, at, chapter);
  if (!reading || startsNumberedBook(text, at)) return undefined;
  const after = textAfter(text, reading.to);
  if (continuesNumber(after)) return undefined;
  return isLoose && !reading.isPair && mayStartCount(after) ? undefined : reading;
};

/** @type {(point: Point) => number | undefined} */
const chapterOfVerses = (point) => (point.verse === undefined ? undefined : point.chapter);

/**
 * The passage that starts at a point, with its range's end where that is valid.
 * @type {(source: Source, start: Reading) => Item | undefined}
 */
export const readItem = ({ text, book, translation }, start) => {
  const mark = matchAt(RANGE_MARK, text, start.to);
  const end =
    mark &&
    readFurther(
      text,
      start.to + mark[0].length,
      chapterOfVerses(start.point),
      mark[0] !== '-' && !/v/i.test(mark[0]),
    );
  for (const last of end ? [end, start] : [start]) {
    const passage = resolveCitation({ book, start: start.point, end: last.point }, translation);
    if (passage) return { passage, end: last.point, to: last.to };
  }
  return undefined;
};

/**
 * The first point after a book's name. `isPair` is set only for an explicit chapter and verse.
 * @type {(source: Source, at: number) => Reading | undefined}
 */
export const readOpening = ({ text, book, translation }, at) => {
  const reading = readPoint(text, at);
  if (!reading || reading.isPair) return reading;
  const { chapter } = reading.point;
  if (chapterCount(book) === 1 && (chapter > 1 || matchAt(RANGE_MARK, text, reading.to))) {
    return { ...reading, point: { chapter: 1, verse: chapter } };
  }
  // "rom 8 28": the colon is on another page of a phone's keyboard.
  const spaced = text[reading.to] === ' ' && readFurther(text, reading.to + 1, chapter, true);
  const isVerse =
    spaced &&
    !spaced.isPair &&
    resolveCitation({ book, start: spaced.point, end: spaced.point }, translation);
  return isVerse ? spaced : reading;
};

/**
 * The next passage of a list in the same book.
 * @type {(source: Source, previous: Item) => (Item & {from: number}) | undefined}
 */
export const readNextItem = (source, previous) => {
  const { text } = source;
  const mark = matchAt(LIST_MARK, text, previous.to);
  if (!mark) return undefined;
  const from = previous.to + mark[0].length;
  const namesVerse = mark[1] !== undefined;
  const startsChapter = mark[0].includes(';') && chapterCount(source.book) > 1;
  const chapter = namesVerse
    ? previous.end.chapter
    : startsChapter
      ? undefined
      : chapterOfVerses(previous.end);
  const start = readFurther(text, from, chapter, !namesVerse);
  if (!start) return undefined;
  const item = readItem(source, start);
  if (!item) return undefined;
  // A bare number that steps backwards and leads into words is more likely a count.
  const isDoubtful =
    !start.isPair &&
    !namesVerse &&
    (startsChapter || item.passage.first <= previous.passage.last) &&
    startsWord(textAfter(text, item.to));
  return isDoubtful ? undefined : { ...item, from };
};
