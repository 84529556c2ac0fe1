/** @import { Passage } from '../scripture/numbering.js' */
/** @import { Draft, EntryFields, EntryType } from './records.js' */
import { v4 as uuid } from 'uuid';
import { formatDate, localDate } from './dates.js';
import { counted, formatNumber } from './wording.js';

export const MAX_TAGS = 10;
const MAX_LENGTH = {
  title: 120,
  body: 50000,
  speaker: 120,
  church: 120,
  tag: 40,
  label: 120,
};

/**
 * Why a text is too long for its field, or undefined if it fits. An emoji counts as one character.
 * @param {keyof typeof MAX_LENGTH} field
 * @param {string} text
 */
export function lengthProblem(field, text) {
  const limit = MAX_LENGTH[field];
  if (text.length <= limit) return undefined;
  const over = text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '.').length - limit;
  if (over <= 0) return undefined;
  const name = field === 'body' ? 'note' : field;
  return `The ${name} is ${counted(over, 'character')} over the limit of ${formatNumber(limit)}.`;
}

/**
 * What can be stored of a form. A field over its limit is never cut: it keeps its last value that fitted.
 * @param {Draft} values
 * @param {Draft} lastStorable
 */
export function withinLimits(values, lastStorable) {
  const draft = { ...values };
  const problems = [];
  for (const field of /** @type {const} */ (['title', 'body', 'speaker', 'church'])) {
    const problem = lengthProblem(field, values[field]);
    if (!problem) continue;
    problems.push(problem);
    draft[field] = lastStorable[field];
  }
  return { draft, problems };
}

/**
 * Adds comma-separated tags. Whatever could not be added comes back as `rest`, with the reason.
 * @param {string[]} current
 * @param {string} typed
 * @returns {{tags: string[], rest: string, problem?: string}}
 */
export function addTags(current, typed) {
  const tags = [...current];
  const wanted = typed.split(',').map((tag) =>
    tag
      .replace(/^[\s#]+/, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  for (const [index, tag] of wanted.entries()) {
    if (!tag || tags.some((each) => each.toLowerCase() === tag.toLowerCase())) continue;
    const problem =
      tags.length >= MAX_TAGS
        ? `A note can have up to ${MAX_TAGS} tags. Remove one to add another.`
        : lengthProblem('tag', tag);
    if (problem) return { tags, rest: wanted.slice(index).join(', '), problem };
    tags.push(tag);
  }
  return { tags, rest: '' };
}

/** @param {string} sermonDate */
const defaultTitle = (sermonDate) => `Untitled note, ${formatDate(sermonDate)}`;

/** @type {(type: EntryType, passage?: Passage) => Draft} */
export const blankDraft = (type, passage) => ({
  id: uuid(),
  type,
  title: '',
  body: '',
  sermonDate: localDate(),
  speaker: '',
  church: '',
  tags: [],
  prayerStatus: null,
  answeredAt: null,
  links: passage ? [{ ...passage, source: 'picked' }] : [],
});

/**
 * The fields as they are stored: always titled, and with a prayer status only on a prayer.
 * @param {EntryFields} fields
 * @returns {EntryFields}
 */
export function storedFields({ type, title, body, sermonDate, speaker, church, tags, answeredAt }) {
  const isPrayer = type === 'prayer';
  return {
    type,
    title: title.trim() ? title : defaultTitle(sermonDate),
    body,
    sermonDate,
    speaker: speaker.trim(),
    church: church.trim(),
    tags,
    prayerStatus: isPrayer ? (answeredAt ? 'answered' : 'open') : null,
    answeredAt: isPrayer ? answeredAt : null,
  };
}

/** A stand-in title is shown as a placeholder, so that it follows the date. @param {Draft} draft */
export const withoutDefaultTitle = (draft) =>
  draft.title === defaultTitle(draft.sermonDate) ? { ...draft, title: '' } : draft;
