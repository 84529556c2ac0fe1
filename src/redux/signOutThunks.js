// The two ways that a journal stops being an account's: signing out, and deleting the account.
/** @import { Proof } from '../utils/server/client.js' */
/** @import { Thunk } from './services.js' */
import { storeParked } from '../utils/editor/storeParked.js';
import { storedFields } from '../utils/journal/entry.js';
import { JournalError } from '../utils/journal/failure.js';
import { signInExpired, signedOut } from './accountSlice.js';
import { noticingExpiry, startSync } from './accountThunks.js';
import { api } from './api.js';
import { noticeRaised } from './noticesSlice.js';
import { reloadSettings } from './settingsSlice.js';
import { reportDismissed } from './transferSlice.js';

/**
 * What signing out would lose.
 * @typedef {object} Unsent
 * @property {boolean} isChecked Whether the server has just confirmed that it holds the rest.
 * @property {string[]} titles Of the first few unsent entries.
 * @property {number} entryCount
 * @property {number} otherCount Highlights, bookmarks, settings and the like.
 * @property {string[]} parkedTitles Writing that is not even in the journal, so in no backup.
 */

const LAST_SYNC_PATIENCE_MS = 8000;

/** @type {(syncing: Promise<boolean>) => Promise<boolean>} */
const withinPatience = (syncing) =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), LAST_SYNC_PATIENCE_MS);
    syncing.then(resolve).finally(() => clearTimeout(timer));
  });

/** A restore would go on writing the account's notes into the emptied journal. @param {() => any} getState */
function checkNoTransfer(getState) {
  const { activity } = getState().transfer;
  if (activity) throw new JournalError(`${activity} is still under way. Wait for it to finish.`);
}

/** Tries a last sync. @type {() => Thunk<Promise<Unsent>>} */
export const findUnsent =
  () =>
  async (_dispatch, _getState, { journal, parking, sync }) => {
    await storeParked(journal, parking);
    const isChecked = await withinPatience(sync.syncNow());
    const { count, entries, entryCount } = await journal.listUnsent();
    return {
      isChecked,
      titles: entries.map(({ title }) => title),
      entryCount,
      otherCount: count - entryCount,
      parkedTitles: parking.all().map(({ draft }) => storedFields(draft).title),
    };
  };

/** @type {(message: string) => Thunk<Promise<void>>} */
const eraseJournal =
  (message) =>
  async (dispatch, _getState, { client, journal, parking }) => {
    // In this order, a kill never leaves an account's words in a journal that another could adopt.
    await Promise.all(parking.all().map(({ draft }) => parking.unpark(draft.id)));
    await journal.erase();
    await client.signOut();
    dispatch(signedOut({ isErased: true }));
    dispatch(api.util.resetApiState());
    dispatch(reportDismissed());
    dispatch(noticeRaised({ message }));
    await dispatch(reloadSettings());
  };

/** Removes the journal, sent or not. @type {() => Thunk<Promise<void>>} */
export const signOut =
  () =>
  async (dispatch, getState, { sync }) => {
    checkNoTransfer(getState);
    await sync.stop();
    try {
      await dispatch(eraseJournal('Signed out. Your journal was removed from this device.'));
    } catch (error) {
      if (getState().account.account) dispatch(startSync());
      throw error;
    }
  };

/** @type {(proof: Proof, options: {keepsJournal: boolean}) => Thunk<Promise<void>>} */
export const deleteAccount =
  (proof, { keepsJournal }) =>
  async (dispatch, getState, { client, journal, sync }) => {
    checkNoTransfer(getState);
    // The copy that is kept should hold what other devices wrote last.
    if (keepsJournal) await withinPatience(sync.syncNow());
    if (keepsJournal && getState().account.sync.progress !== undefined)
      throw new JournalError(
        'This device may not have your whole journal yet. Let it finish syncing.',
      );
    await sync.stop();
    await client
      .deleteAccount(proof)
      .catch(noticingExpiry(dispatch))
      .catch((error) => {
        if (getState().account.account) dispatch(startSync());
        throw error;
      });
    try {
      if (keepsJournal) {
        await journal.disown();
        dispatch(signedOut({ isErased: false }));
        dispatch(noticeRaised({ message: 'Account deleted. Your journal stays on this device.' }));
      } else await dispatch(eraseJournal('Account and journal deleted.'));
    } catch {
      dispatch(signInExpired());
      const message =
        'Account deleted, but this device could not be updated. Back up, then sign out.';
      dispatch(noticeRaised({ message, isError: true }));
    }
  };
