/** @import { Settings } from '../utils/journal/settings.js' */
import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../utils/journal/settings.js';
import { convertVerse } from '../utils/scripture/numbering.js';
import { api, calling } from './api.js';

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeSettings: build.mutation({
      queryFn: calling(async ({ journal }, /** @type {Partial<Settings>} */ changes) => {
        await journal.saveSettings(changes);
        // The reader resumes in the new default, at the same words.
        const { translation } = changes;
        const place = translation && (await journal.readPosition());
        if (place)
          await journal.savePosition({
            translation,
            verse: convertVerse(place.verse, place.translation, translation),
          });
      }),
    }),
  }),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(settingsApi.endpoints.changeSettings.matchFulfilled, (state, action) => ({
      ...state,
      .../** @type {Partial<Settings>} */ (action.meta.arg.originalArgs),
    })),
});
