/** @import { Passage, Translation } from '../utils/scripture/numbering.js' */
/** @import { Services, Thunk } from './services.js' */
import { api, calling } from './api.js';

/** @typedef {Services['journal']} Journal */

export const bibleApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The passage comes back too, so that text is never shown under another passage's name.
    passageText: build.query({
      queryFn: calling(async ({ bible }, /** @type {Passage} */ passage) => ({
        passage,
        lines: await bible.readLines(passage),
      })),
    }),
    chapter: build.query({
      queryFn: calling(async ({ bible, journal }, /** @type {Passage} */ passage) => {
        const [lines, marks, notes] = await Promise.all([
          bible.readLines(passage),
          journal.listMarks(passage),
          journal.notesOn(passage),
        ]);
        return { passage, lines, ...marks, ...notes };
      }),
      providesTags: ['Marks', 'Entries'],
    }),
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
