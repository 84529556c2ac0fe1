// What the reader leaves in the journal: highlights, bookmarks, the reading place and the reading log.
/** @import { Passage, Translation } from '../utils/scripture/numbering.js' */
/** @import { Services, Thunk } from './services.js' */
import { api, calling } from './api.js';

/** @typedef {Services['journal']} Journal */

export const marksApi = api.injectEndpoints({
  endpoints: (build) => ({
    marks: build.query({
      queryFn: calling(({ journal }) => journal.listMarks()),
      providesTags: ['Marks'],
    }),
    setHighlight: build.mutation({
      queryFn: calling(
        ({ journal }, /** @type {Parameters<Journal['setHighlight']>[0]} */ change) =>
          journal.setHighlight(change),
      ),
      invalidatesTags: ['Marks'],
    }),
    addBookmark: build.mutation({
      queryFn: calling(({ journal }, /** @type {Passage & {label: string}} */ bookmark) =>
        journal.addBookmark(bookmark),
      ),
      invalidatesTags: ['Marks'],
    }),
    removeBookmark: build.mutation({
      queryFn: calling(({ journal }, /** @type {string} */ id) => journal.removeBookmark(id)),
      invalidatesTags: ['Marks'],
    }),
    bringBackMarks: build.mutation({
      queryFn: calling(({ journal }, /** @type {string[]} */ ids) => journal.bringBackMarks(ids)),
      invalidatesTags: ['Marks'],
    }),
    savePosition: build.mutation({
      queryFn: calling(
        ({ journal }, /** @type {{translation: Translation, verse: number}} */ place) =>
          journal.savePosition(place),
      ),
    }),
  }),
});

/** @type {() => Thunk<ReturnType<Journal['readPosition']>>} */
export const readPosition =
  () =>
  (_dispatch, _getState, { journal }) =>
    journal.readPosition();

/** Nobody asked for this, so a failure raises no notice. @type {(verse: number) => Thunk<Promise<unknown>>} */
export const logReading =
  (verse) =>
  (_dispatch, _getState, { journal }) =>
    journal.logReading(verse).catch(() => {});
