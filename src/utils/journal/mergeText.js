import isEqual from 'lodash/isEqual.js';
import { diff3Merge } from 'node-diff3';

// Past this many pairs of equal words, a diff takes seconds.
const MOST_PAIRS = 20e6;

/** Each word carries the space before it; the first is lent a line break. @param {string} text */
const wordsOf = (text) => (text && `\n${text}`.match(/\s*\S+|\s+/g)) || [];

/** @param {string[]} words */
function tally(words) {
  /** @type {Map<string, number>} */
  const counts = new Map();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}

/** @type {(lists: string[][], index: number) => boolean} */
const agreeAt = ([first, ...others], index) =>
  first.at(index) !== undefined && others.every((list) => list.at(index) === first.at(index));

/** The words at each end that all the lists share, and each list's words between. @param {string[][]} lists */
function trimCommonEnds(lists) {
  const shortest = Math.min(...lists.map((list) => list.length));
  let [start, end] = [0, 0];
  while (agreeAt(lists, start)) start += 1;
  while (start + end < shortest && agreeAt(lists, -1 - end)) end += 1;
  return {
    head: lists[0].slice(0, start).join(''),
    tail: lists[0].slice(lists[0].length - end).join(''),
    middles: lists.map((list) => list.slice(start, list.length - end)),
  };
}

/** One of two texts, if the other only begins it. @type {(one: string, other: string) => string | undefined} */
export const continuation = (one, other) =>
  one.startsWith(other) ? one : other.startsWith(one) ? other : undefined;

/** `side` with `other` in place of the old words, if it only added before or after them. @type {(side: string[], old: string[], other: string[]) => string[] | undefined} */
const beside = (side, old, other) => {
  if (old.length === 0) return undefined;
  if (isEqual(side.slice(0, old.length), old)) return [...other, ...side.slice(old.length)];
  return isEqual(side.slice(-old.length), old)
    ? [...side.slice(0, -old.length), ...other]
    : undefined;
};

/** @param {{a: string[], o: string[], b: string[]}} conflict Mine, the base and theirs. */
function bothOf({ a, o, b }) {
  const [mine, theirs] = [a.join(''), b.join('')];
  // Words that carry a line on come before a new line.
  const inOrder = mine[0] === '\n' && theirs[0] !== '\n' ? theirs + mine : mine + theirs;
  return continuation(mine, theirs) ?? (beside(a, o, b) ?? beside(b, o, a))?.join('') ?? inOrder;
}

/**
 * Merges by words. Where both sides changed one place, both texts stay.
 * @param {string} base
 * @param {string} mine
 * @param {string} theirs
 * @returns {string | undefined} Undefined if it cannot be done quickly and with every new word.
 */
export function mergeText(base, mine, theirs) {
  const { head, tail, middles } = trimCommonEnds([base, mine, theirs].map(wordsOf));
  const [old, ...sides] = middles;
  const oldCounts = tally(old);
  const pairs = sides.flat().reduce((sum, word) => sum + (oldCounts.get(word) ?? 0), 0);
  if (pairs > MOST_PAIRS) return undefined;

  const middle = diff3Merge(sides[0], old, sides[1])
    .map(({ ok, conflict }) => (conflict ? bothOf(conflict) : ok.join('')))
    .join('');

  const kept = new Set(middle.split(/\s+/));
  const hasEveryNewWord = sides.every((side) =>
    [...tally(side)].every(
      ([word, count]) =>
        count <= (oldCounts.get(word) ?? 0) ||
        kept.has(word.trim()) ||
        middle.includes(word.trim()),
    ),
  );
  return hasEveryNewWord ? (head + middle + tail).slice(1) : undefined;
}
