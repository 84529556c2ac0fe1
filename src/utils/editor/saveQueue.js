/** @import { Failure } from '../journal/failure.js' */
import debounce from 'lodash/debounce.js';
import isEqual from 'lodash/isEqual.js';
import { describeFailure } from '../journal/failure.js';

/** @typedef {{state: 'clean' | 'pending'} | {state: 'failed', failure: Failure}} QueueStatus */

const PAUSE_MS = 300;
const LONGEST_WAIT_MS = 1000;
const RETRY_MS = 2000;

/**
 * Saves the latest state of one note: in order, one write at a time, never the same thing twice.
 * @template T
 * @param {object} options
 * @param {() => T} options.read Called when a write starts, so a keystroke costs nothing here.
 * @param {(value: T) => Promise<unknown>} options.write
 * @param {(status: QueueStatus) => void} options.onStatus
 */
export function createSaveQueue({ read, write, onStatus }) {
  /** @type {T | undefined} */
  let stored = read();
  let isDirty = false;
  let isClosed = false;
  /** @type {QueueStatus} */
  let status = { state: 'clean' };
  /** @type {Promise<boolean> | undefined} */
  let writing;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let retry;

  /** @param {QueueStatus} next */
  const report = (next) => {
    if (!isEqual(next, status)) onStatus((status = next));
  };

  async function writeLatest() {
    isDirty = false;
    try {
      const value = read();
      if (!isEqual(value, stored)) await write(value);
      stored = value;
      report({ state: isDirty ? 'pending' : 'clean' });
      return true;
    } catch (error) {
      isDirty = true;
      report({ state: 'failed', failure: describeFailure(error) });
      if (!isClosed) retry = setTimeout(flush, RETRY_MS);
      return false;
    }
  }

  /** Resolves to whether everything typed before the call is stored. @returns {Promise<boolean>} */
  async function flush() {
    while (writing) await writing;
    if (!isDirty || isClosed) return !isDirty;
    flushSoon.cancel();
    clearTimeout(retry);
    writing = writeLatest().finally(() => (writing = undefined));
    return writing;
  }
  const flushSoon = debounce(flush, PAUSE_MS, { maxWait: LONGEST_WAIT_MS });

  function changed() {
    isDirty = true;
    if (status.state === 'clean') report({ state: 'pending' });
    flushSoon();
  }

  return {
    flush,
    changed,
    /** Writes the value even though it has not changed. */
    rewrite() {
      stored = undefined;
      changed();
    },
    /** What the database may still lack. */
    unsaved: () => (status.state === 'clean' || isClosed ? undefined : read()),
    /** Stops for good: the note was deleted, or its writer chose to leave it unsaved. */
    close() {
      isClosed = true;
      flushSoon.cancel();
      clearTimeout(retry);
    },
  };
}
