/** @import { Passage } from '../scripture/numbering.js' */
/** @import { Link } from './records.js' */
import { toOsis } from '../scripture/passage.js';

/** @type {(links: Link[], passage: Passage) => Link[]} */
const without = (links, passage) => links.filter((link) => toOsis(link) !== toOsis(passage));

/**
 * An entry's links once its text has been read: typed ones in the text's order, then those that were
 * picked or dismissed. A link that is already known keeps its translation.
 * @param {Link[]} known
 * @param {Passage[]} typed
 * @returns {Link[]}
 */
export function currentLinks(known, typed) {
  const knownByOsis = new Map(known.map((link) => [toOsis(link), link]));
  /** @type {Map<string, Link>} */
  const links = new Map();
  for (const passage of typed) {
    const osis = toOsis(passage);
    links.set(osis, knownByOsis.get(osis) ?? { ...passage, source: 'typed' });
  }
  for (const [osis, link] of knownByOsis) if (link.source !== 'typed') links.set(osis, link);
  return [...links.values()];
}

/** @type {(links: Link[], passage: Passage) => Link[]} */
export const pickPassage = (links, passage) => [
  ...without(links, passage),
  { ...passage, source: 'picked' },
];

/** @type {(links: Link[], passage: Passage, typed: Passage[]) => Link[]} */
export const removePassage = (links, passage, typed) =>
  typed.some((each) => toOsis(each) === toOsis(passage))
    ? [...without(links, passage), { ...passage, source: 'dismissed' }]
    : without(links, passage);

/** @param {Link[]} links */
export const shownLinks = (links) => links.filter((link) => link.source !== 'dismissed');
