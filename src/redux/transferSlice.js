// Back up, Restore and Export: one job at a time, with its progress and its report.
/** @import { Services, Thunk } from './services.js' */
import { createSlice } from '@reduxjs/toolkit';
import { checkBackupFits, checkBackupSize, parseBackup } from '../utils/backup/backupFormat.js';
import { localDate, timestamp } from '../utils/journal/dates.js';
import { JournalError, describeFailure } from '../utils/journal/failure.js';
import { restoreReport } from '../utils/journal/merge.js';
import { counted } from '../utils/journal/wording.js';
import { journalChanged } from './outsideChangesSlice.js';
import { settingsApi } from './settingsSlice.js';

/**
 * @typedef {object} Transfer
 * @property {string | null} activity What is under way, in words.
 * @property {number} fraction
 * @property {{message: string, isError?: boolean} | null} report
 */

/** @type {Transfer} */
const IDLE = { activity: null, fraction: 0, report: null };

export const transferSlice = createSlice({
  name: 'transfer',
  initialState: IDLE,
  reducers: {
    started: (_state, /** @type {{payload: string}} */ { payload }) => ({
      ...IDLE,
      activity: payload,
    }),
    advanced: (state, /** @type {{payload: number}} */ { payload }) => ({
      ...state,
      fraction: payload,
    }),
    ended: (_state, /** @type {{payload: Transfer['report']}} */ { payload }) => ({
      ...IDLE,
      report: payload,
    }),
  },
});
const { started, advanced, ended } = transferSlice.actions;

/**
 * @param {string} activity
 * @param {(context: Services & {dispatch: Parameters<Thunk>[0], onProgress: (fraction: number) => void}) => Promise<string | false>} work
 *   Resolves to its report, or to false if the user cancelled.
 * @returns {() => Thunk<Promise<void>>}
 */
const job = (activity, work) => () => async (dispatch, getState, services) => {
  if (getState().transfer.activity) return;
  dispatch(started(activity));
  try {
    const message = await work({
      ...services,
      dispatch,
      onProgress: (fraction) => dispatch(advanced(fraction)),
    });
    dispatch(ended(message ? { message } : null));
  } catch (error) {
    dispatch(ended({ message: describeFailure(error).message, isError: true }));
  }
};

export const backUp = job('Backing up', async ({ journal, files, dispatch, onProgress }) => {
  const { parts, entryCount } = await journal.writeBackup(onProgress);
  checkBackupFits(parts);
  const name = `sermon-notes-backup-${localDate()}.json`;
  if (!(await files.saveFile({ name, type: 'application/json', parts }))) return false;
  dispatch(
    settingsApi.endpoints.changeSettings.initiate({ lastBackupAt: timestamp() }, { track: false }),
  );
  return `Backed up ${counted(entryCount, 'entry', 'entries')}. Keep the file somewhere other than this device.`;
});

export const exportText = job('Exporting', async ({ journal, files, onProgress }) => {
  const { parts, entryCount } = await journal.writeText(onProgress);
  if (entryCount === 0) throw new JournalError('There are no entries to export yet.');
  const isShared = await files.shareFile({
    name: `sermon-notes-${localDate()}.txt`,
    type: 'text/plain',
    parts,
  });
  return isShared && `Exported ${counted(entryCount, 'entry', 'entries')}.`;
});

export const restore = job('Restoring', async ({ journal, files, dispatch, onProgress }) => {
  const file = await files.pickFile();
  if (!file) return false;
  checkBackupSize(file.size);
  const counts = await journal.restore(parseBackup(await file.readText()), onProgress);
  dispatch(journalChanged());
  return restoreReport(counts);
});
