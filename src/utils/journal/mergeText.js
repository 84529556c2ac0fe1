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

/** @type {(mine: string, theirs: string) => string} */
const bothOf = (mine, theirs) => continuation(mine, theirs) ?? mine + theirs;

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
    .map(({ ok, conflict }) =>
      conflict ? bothOf(conflict.a.join(''), conflict.b.join('')) : ok.join(''),
    )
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
