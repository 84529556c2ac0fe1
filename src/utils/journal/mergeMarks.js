// What a restore does when the journal and a backup both hold a mark or a reading place.
/** @import { Bookmark, ReadingPosition, Stamps } from './records.js' */
import { verseId } from '../scripture/numbering.js';
import { isWrittenLater } from './dates.js';
import { derivedId } from './derivedId.js';

/**
 * The later side stays, and it is deleted only if both sides deleted it.
 * @template {Stamps} T
 * @param {T | undefined} mine
 * @param {T} theirs
 * @returns {T[]} The mark to store, unless mine stands as it is.
 */
export function mergeMark(mine, theirs) {
  if (!mine) return [theirs];
  const deletedAt = theirs.deletedAt && mine.deletedAt;
  if (isWrittenLater(theirs, mine)) return [{ ...theirs, deletedAt }];
  return deletedAt === mine.deletedAt ? [] : [{ ...mine, deletedAt }];
}

/**
 * A label is words, so a bookmark with another one is restored beside the journal's.
 * @type {(mine: Bookmark | undefined, theirs: Bookmark) => Bookmark}
 */
export const distinctBookmark = (mine, theirs) =>
  mine && mine.label !== theirs.label
    ? { ...theirs, id: derivedId(theirs.id, theirs.label) }
    : theirs;

/** Version 0.1.0 stored the reader's opening place as soon as it was shown. @param {ReadingPosition} place */
const isUntouched = (place) =>
  place.verse === verseId(43, 1, 1) && place.createdAt === place.updatedAt;

/** @type {(mine: ReadingPosition | null, theirs: ReadingPosition | null) => ReadingPosition[]} */
export const mergePosition = (mine, theirs) => {
  if (!theirs || (mine && isUntouched(theirs))) return [];
  return mergeMark(mine && !isUntouched(mine) ? mine : undefined, theirs);
};
