/** @import { Failure } from '../utils/journal/failure.js' */
/** @import { Passage } from '../utils/scripture/numbering.js' */
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { bibleApi } from '../redux/bibleApi.js';
import { marksByVerse } from '../utils/journal/verseMarks.js';

/** `text` stays on the last passage while the next one loads. @param {Passage | undefined} passage */
export function usePassageText(passage) {
  const { data, error, refetch } = bibleApi.usePassageTextQuery(
    passage
      ? { translation: passage.translation, first: passage.first, last: passage.last }
      : skipToken,
  );
  return {
    text: passage && data,
    failure: /** @type {Failure | undefined} */ (error),
    retry: refetch,
  };
}

/** A chapter's text with all that the user has put on it, which arrive as one so that it is drawn once. @param {Passage | undefined} chapter */
export function useChapter(chapter) {
  const { data, error, refetch } = bibleApi.useChapterQuery(chapter ?? skipToken);
  const verseMarks = useMemo(() => data && marksByVerse(data.passage, data), [data]);
  return {
    chapter: useMemo(() => data && verseMarks && { ...data, verseMarks }, [data, verseMarks]),
    failure: /** @type {Failure | undefined} */ (error),
    retry: refetch,
  };
}

/** @typedef {NonNullable<ReturnType<typeof useChapter>['chapter']>} Chapter */

export function useAllMarks() {
  const { data, error, refetch } = bibleApi.useMarksQuery(undefined);
  return { marks: data, failure: /** @type {Failure | undefined} */ (error), retry: refetch };
}

export const useMarkActions = () => ({
  setHighlight: bibleApi.useSetHighlightMutation()[0],
  addBookmark: bibleApi.useAddBookmarkMutation()[0],
  removeBookmark: bibleApi.useRemoveBookmarkMutation()[0],
});
