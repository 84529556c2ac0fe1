// The route's params are the reader's only record of where it is, so the address is always right.
/** @import { ReaderParams } from '../../hooks/useAppNavigation.js' */
/** @import { Passage, Translation } from '../../utils/scripture/numbering.js' */
import {
  chapterPassage,
  fromOsis,
  isWholeChapters,
  toOsis,
} from '../../utils/scripture/passage.js';

/** Shows a verse, and marks a passage if one is given. @type {(translation: Translation, verse: number, marked?: Passage) => ReaderParams} */
export const paramsAt = (translation, verse, marked) => ({
  translation,
  osis: toOsis(marked ?? chapterPassage(translation, verse)),
  scrollTo: { verse },
});

/** @type {(passage: Passage) => ReaderParams} */
export const paramsFor = (passage) => paramsAt(passage.translation, passage.first, passage);

/** Undefined for an address that names no passage. @param {ReaderParams} params */
export function readParams({ translation = 'WEB', osis = '', scrollTo }) {
  const passage = fromOsis(osis, translation);
  if (!passage) return undefined;
  const verse = scrollTo?.verse ?? passage.first;
  return {
    verse,
    chapter: chapterPassage(passage.translation, verse),
    marked: isWholeChapters(passage) ? undefined : passage,
  };
}
