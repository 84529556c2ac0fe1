/** @import { Failure } from '../utils/journal/failure.js' */
import { createSlice, isRejectedWithValue } from '@reduxjs/toolkit';

/** @typedef {{message: string, isError?: boolean, undo?: () => unknown}} Notice */

// The editor reports its own saves, and the other two are retried without the user having asked.
const QUIET_ENDPOINTS = ['saveDraft', 'savePosition', 'purge'];

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: {
    notice: /** @type {Notice | null} */ (null),
    isDamageShown: false,
    wasDamageSeen: false,
  },
  reducers: {
    noticeRaised(state, /** @type {{payload: Notice}} */ { payload }) {
      state.notice = payload;
    },
    noticeExpired(state) {
      state.notice = null;
    },
    damageFound(state) {
      state.isDamageShown = true;
    },
    damageAcknowledged(state) {
      state.isDamageShown = false;
      state.wasDamageSeen = true;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isRejectedWithValue, (state, { payload, meta }) => {
      const { kind, message } = /** @type {Failure} */ (payload);
      const { type, endpointName } = /** @type {{type: string, endpointName: string}} */ (meta.arg);
      if (kind === 'damaged' && !state.wasDamageSeen) state.isDamageShown = true;
      else if (type === 'mutation' && !QUIET_ENDPOINTS.includes(endpointName)) {
        state.notice = { message: `That was not saved. ${message}`, isError: true };
      }
    }),
});

export const { noticeRaised, noticeExpired, damageFound, damageAcknowledged } =
  noticesSlice.actions;
