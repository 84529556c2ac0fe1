/** @import { Passage } from '../utils/scripture/numbering.js' */
import { api, calling } from './api.js';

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
  }),
});
