/** @import { Draft, EntryFilter } from '../utils/journal/records.js' */
/** @import { Thunk } from './services.js' */
import { api, calling } from './api.js';

const PAGE_SIZE = 50;
const RECENT_COUNT = 5;

export const entriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    entryPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, offset) =>
          /** @type {{entries: unknown[]}} */ (page).entries.length === PAGE_SIZE
            ? offset + PAGE_SIZE
            : undefined,
      },
      queryFn: calling(
        async (
          { journal },
          /** @type {{queryArg: EntryFilter, pageParam: number}} */ { queryArg, pageParam },
        ) => ({
          filter: queryArg,
          entries: await journal.listEntries(queryArg, PAGE_SIZE, pageParam),
        }),
      ),
      providesTags: ['Entries'],
    }),
    recentEntries: build.query({
      queryFn: calling(({ journal }) => journal.listEntries({}, RECENT_COUNT)),
      providesTags: ['Entries'],
    }),
    labels: build.query({
      queryFn: calling(({ journal }, /** @type {'tag' | 'speaker' | 'church'} */ field) =>
        journal.listLabels(field),
      ),
      providesTags: ['Entries'],
    }),
    // Invalidates nothing: the editor reports `entriesChanged` once, when it leaves the screen.
    saveDraft: build.mutation({
      queryFn: calling(({ journal }, /** @type {Draft} */ draft) => journal.saveDraft(draft)),
    }),
    setDeleted: build.mutation({
      queryFn: calling(({ journal }, /** @type {{id: string, isDeleted: boolean}} */ change) =>
        journal.setDeleted(change),
      ),
      invalidatesTags: ['Entries'],
    }),
    setAnswered: build.mutation({
      queryFn: calling(({ journal }, /** @type {{id: string, isAnswered: boolean}} */ change) =>
        journal.setAnswered(change),
      ),
      invalidatesTags: ['Entries'],
    }),
    purge: build.mutation({ queryFn: calling(({ journal }) => journal.purge()) }),
  }),
});

export const entriesChanged = () => api.util.invalidateTags(['Entries']);

/** Not an endpoint, since a cached note could be opened stale. @type {(id: string) => Thunk<Promise<Draft | null>>} */
export const readDraft =
  (id) =>
  (_dispatch, _getState, { journal }) =>
    journal.readDraft(id);
