/** @import { StartupStep } from './storage.js' */
import { openBible } from '../db/bible.js';
import { openJournal } from '../db/journal.js';
import { storeParked } from '../editor/storeParked.js';
import { applyTheme } from './appearance';
import { copyText } from './clipboard';
import { damageMark } from './damageMark';
import * as files from './files';
import * as lifecycle from './lifecycle';
import { openParking } from './parking';
import { openReminder } from './reminder';
import { isStorageLasting, openStorage, saveJournalFile } from './storage';
import { currentTimeZone } from './timeZone.js';

/**
 * A large journal is not checked at each start, so damage once found is marked until a check passes.
 * @param {import('../db/database.js').Driver} driver
 */
async function openRememberingDamage(driver) {
  const wasDamaged = await damageMark.isSet();
  // With no room for the mark, the damage is found again when it is next read.
  const onDamage = () => damageMark.set().catch(() => {});
  const journal = await openJournal(driver, { wasDamaged, onDamage });
  if (wasDamaged && !journal.isDamaged) await damageMark.clear();
  return journal;
}

/**
 * Everything that the store is built with.
 * @param {(step: StartupStep) => void} onStep
 */
export async function startUp(onStep) {
  const drivers = await openStorage(onStep);
  const journal = await openRememberingDamage(drivers.journal);
  const parking = await openParking();
  await storeParked(journal, parking);
  return {
    services: {
      journal,
      bible: openBible(drivers.bible),
      files,
      parking,
      lifecycle,
      reminder: openReminder(),
      currentTimeZone,
      applyTheme,
      copyText,
      saveJournalFile,
      isStorageLasting,
    },
    settings: await journal.readSettings(),
  };
}
