import { configureStore } from '@reduxjs/toolkit';
import { api } from './api.js';
import { noticesSlice } from './noticesSlice.js';
import { outsideChangesSlice } from './outsideChangesSlice.js';
import { settingsSlice } from './settingsSlice.js';
import { transferSlice } from './transferSlice.js';

/**
 * @param {import('./services.js').Services} services
 * @param {import('../utils/journal/settings.js').Settings} settings
 */
export const createStore = (services, settings) =>
  configureStore({
    reducer: {
      api: api.reducer,
      settings: settingsSlice.reducer,
      notices: noticesSlice.reducer,
      outsideChanges: outsideChangesSlice.reducer,
      transfer: transferSlice.reducer,
    },
    preloadedState: { settings },
    middleware: (getDefault) =>
      getDefault({ thunk: { extraArgument: services } }).concat(api.middleware),
    // The default waits for the next frame, which delays every read by one.
    enhancers: (getDefault) => getDefault({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });

/**
 * @typedef {ReturnType<typeof createStore>} Store
 * @typedef {ReturnType<Store['getState']>} State
 */
