// Comparing two versions of a text.

const STRIDE = 256;
// Words, and every other visible character alone, so that an added comma does not change a word.
const PIECES = /[0-9A-Za-z\u00c0-\u1fff]+|\S/g;

/** Strides first, since the engine compares a slice far faster than a loop can. @type {(most: number, agree: (from: number, to: number) => boolean) => number} */
const agreeingLength = (most, agree) => {
  let length = 0;
  while (length + STRIDE <= most && agree(length, length + STRIDE)) length += STRIDE;
  while (length < most && agree(length, length + 1)) length += 1;
  return length;
};

/**
 * The one stretch that differs: where it starts, and its length before and after.
 * @param {string} before
 * @param {string} after
 */
export function changedSpan(before, after) {
  const shortest = Math.min(before.length, after.length);
  const start = agreeingLength(
    shortest,
    (from, to) => before.slice(from, to) === after.slice(from, to),
  );
  /** @type {(text: string, from: number, to: number) => string} */
  const fromEnd = (text, from, to) => text.slice(text.length - to, text.length - from);
  const end = agreeingLength(
    shortest - start,
    (from, to) => fromEnd(before, from, to) === fromEnd(after, from, to),
  );
  return { start, removed: before.length - start - end, added: after.length - start - end };
}

/** Whether `whole` is `part` with nothing taken out or moved. @type {(whole: string, part: string) => boolean} */
export const holds = (whole, part) => {
  if (whole.startsWith(part)) return true;
  const wanted = part.match(PIECES) ?? [];
  let found = 0;
  for (const piece of whole.match(PIECES) ?? []) if (piece === wanted[found]) found += 1;
  return found === wanted.length;
};
