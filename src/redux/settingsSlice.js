/** @import { Settings } from '../utils/journal/settings.js' */
import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../utils/journal/settings.js';
import { api, calling } from './api.js';

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeSettings: build.mutation({
      queryFn: calling(({ journal }, /** @type {Partial<Settings>} */ changes) =>
        journal.saveSettings(changes),
      ),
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
