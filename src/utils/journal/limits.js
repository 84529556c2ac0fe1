/** @import { Content } from './records.js' */
import { counted, formatNumber } from './wording.js';

const MAX_LENGTH = { title: 120, body: 50000, speaker: 120, church: 120, tag: 40, label: 120 };
/** Text over its limit is stored whole until its writer shortens or splits it, up to this. */
export const MOST_KEPT = 1000000;
export const TEXT_FIELDS = /** @type {const} */ (['title', 'speaker', 'church', 'body']);

/** An emoji counts as one character. @type {(text: string, limit: number) => number} */
export const charactersOver = (text, limit) =>
  text.length <= limit
    ? 0
    : Math.max(0, text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '.').length - limit);

/**
 * Why a text is too long for its field, or undefined if it fits.
 * @param {keyof typeof MAX_LENGTH} field
 * @param {string} text
 */
export function lengthProblem(field, text) {
  const over = charactersOver(text, MAX_LENGTH[field]);
  if (over === 0) return undefined;
  const name = field === 'body' ? 'note' : field;
  return `The ${name} is ${counted(over, 'character')} over the limit of ${formatNumber(MAX_LENGTH[field])}.`;
}

/** @param {Content} note */
export const lengthProblems = (note) =>
  TEXT_FIELDS.flatMap((field) => lengthProblem(field, note[field]) ?? []);

/** As much of a text as its field holds, less `spare` characters. @type {(field: keyof typeof MAX_LENGTH, text: string, spare?: number) => string} */
export const fittingPart = (field, text, spare = 0) => {
  const limit = MAX_LENGTH[field] - spare;
  return text.length <= limit ? text : [...text.slice(0, 2 * limit)].slice(0, limit).join('');
};
