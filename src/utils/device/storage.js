/** @import { Driver } from '../db/database.js' */
import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  moveAssetsDatabase,
  open,
} from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { BIBLE_FILE } from '../db/bibleFile.js';
import { opSqliteDriver } from '../db/drivers/opSqlite.js';
import { JournalError } from '../journal/failure.js';
import { saveCopyOf } from './files.js';

/**
 * @typedef {{step: 'preparing', fraction?: number} | {step: 'openElsewhere'}} StartupStep
 * @typedef {(onStep: (step: StartupStep) => void) => Promise<{journal: Driver, bible: Driver}>} OpenStorage
 */

const JOURNAL_FILE = 'journal.sqlite';

/** @param {boolean} overwrite */
async function installBible(overwrite) {
  if (!(await moveAssetsDatabase({ filename: BIBLE_FILE, overwrite }))) {
    throw new JournalError('The Bible could not be set up. This device’s storage may be full.');
  }
  return open({ name: BIBLE_FILE, readOnly: true });
}

/**
 * Android's copy is not atomic, so a Bible that fails to read is copied afresh.
 * @returns {Promise<Driver>}
 */
async function openBibleFile() {
  /** @type {Awaited<ReturnType<typeof installBible>> | undefined} */
  let sqlite;
  /** @type {Driver['run']} */
  const run = async (statements) => {
    try {
      sqlite ??= await installBible(false);
      return await opSqliteDriver(sqlite).run(statements);
    } catch {
      sqlite?.close();
      sqlite = undefined;
      sqlite = await installBible(true);
      return opSqliteDriver(sqlite).run(statements);
    }
  };
  // SQLite checks the file's length on the first read. If even the repair fails, notes must still open.
  await run([['SELECT verse FROM lines LIMIT 1']]).catch(() => {});
  return { run };
}

/** @type {Driver | undefined} */
let journal;

/** @type {OpenStorage} */
export const openStorage = async (onStep) => {
  onStep({ step: 'preparing' });
  // Android can mount the app again in the same process, which must not make a second connection.
  journal ??= opSqliteDriver(open({ name: JOURNAL_FILE }));
  return { journal, bible: await openBibleFile() };
};

/** Whether the system has promised not to clear the journal by itself. @type {() => Promise<boolean>} */
export const isStorageLasting = async () => true;

/** Hands over the journal's own file, however damaged. */
export async function saveJournalFile() {
  const folder = Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH;
  await saveCopyOf(`${folder.replace(/\/$/, '')}/${JOURNAL_FILE}`, {
    name: JOURNAL_FILE,
    type: 'application/octet-stream',
  });
}
