/** @import { EntryFields } from '../journal/records.js' */
/** @import { Search } from './searchQuery.js' */
import { findPassages } from '../scripture/findReferences.js';
import { spansIn } from '../scripture/numbering.js';
import { WORD_CHARACTERS, fold, unfoldOffset } from './searchText.js';

/** @typedef {{from: number, to: number}} Range */

export const EXCERPT_LENGTH = 110;
const LEAD_IN = 24;

/** Cuts without halving an emoji. @type {(text: string, from: number, to: number) => string} */
const cut = (text, from, to) =>
  text.slice(from, to).replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');

/** @param {string} body */
export const firstLine = (body) => cut(body.trimStart(), 0, EXCERPT_LENGTH).split('\n')[0];

/**
 * Finds a search's words and passages in the text of a row.
 * @param {Search} search
 */
export function createMatcher({ terms, references }) {
  const phrases = [...terms, ...references.map(({ words }) => ({ words, isPrefix: false }))]
    .filter(({ words }) => words.length > 0)
    .map(({ words, isPrefix }) => {
      const ending = isPrefix ? `[${WORD_CHARACTERS}]*` : `(?![${WORD_CHARACTERS}])`;
      return words.join(`[^${WORD_CHARACTERS}]+`) + ending;
    });
  const pattern = new RegExp(`(?<![${WORD_CHARACTERS}])(?:${phrases.join('|') || '(?!)'})`, 'g');

  /** @type {(text: string, limit: number) => Range[]} */
  const wordRanges = (text, limit) => {
    const ranges = [];
    for (const match of fold(text).matchAll(pattern)) {
      const from = unfoldOffset(text, match.index, 'start');
      ranges.push({ from, to: unfoldOffset(text, match.index + match[0].length, 'end') });
      if (ranges.length === limit) break;
    }
    return ranges;
  };
  /** @type {(text: string) => Range[]} */
  const passageRanges = (text) =>
    references.length === 0
      ? []
      : findPassages(text, references[0].passage.translation).filter(({ passage }) =>
          references.some((wanted) =>
            spansIn(wanted.passage, passage.translation).some(
              ([first, last]) => first <= passage.last && last >= passage.first,
            ),
          ),
        );

  return {
    /** @type {(text: string) => Range | undefined} */
    first: (text) => wordRanges(text, 1)[0] ?? passageRanges(text)[0],
    /** Runs that alternate between plain and matching, plain first. @param {string} text */
    split(text) {
      const runs = [];
      let readTo = 0;
      const ranges = [...passageRanges(text), ...wordRanges(text, Infinity)];
      for (const { from, to } of ranges.sort((a, b) => a.from - b.from)) {
        if (from < readTo) continue;
        runs.push(text.slice(readTo, from), text.slice(from, to));
        readTo = to;
      }
      return [...runs, text.slice(readTo)];
    },
  };
}

/** @typedef {ReturnType<typeof createMatcher>} Matcher */

/** @type {(text: string, match: Range) => string} */
const around = (text, { from }) => {
  const earliest = Math.max(0, from - LEAD_IN);
  const lead = text.slice(earliest, from);
  const lineStart = lead.lastIndexOf('\n') + 1;
  const isCut = earliest > 0 && lineStart === 0;
  const start = earliest + (isCut ? lead.indexOf(' ') + 1 : lineStart);
  return (isCut ? '…' : '') + cut(text, start, start + EXCERPT_LENGTH).replace(/\s+/g, ' ');
};

/**
 * The part of an entry that shows why it was found.
 * @param {Pick<EntryFields, 'body' | 'speaker' | 'church' | 'tags'>} entry
 * @param {Matcher} matcher
 */
export function matchingExcerpt({ body, speaker, church, tags }, matcher) {
  const inBody = matcher.first(body);
  if (inBody) return around(body, inBody);
  const details = [speaker, church, ...tags.map((tag) => `#${tag}`)].filter(Boolean).join(' · ');
  const inDetails = matcher.first(details);
  return inDetails ? around(details, inDetails) : firstLine(body);
}
