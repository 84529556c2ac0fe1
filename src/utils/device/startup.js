/** @import { StartupStep } from './storage.js' */
import { openBible } from '../db/bible.js';
import { openJournal } from '../db/journal.js';
import { applyTheme } from './appearance';
import { copyText } from './clipboard';
import * as files from './files';
import * as lifecycle from './lifecycle';
import { openParking } from './parking';
import { openStorage, saveJournalFile } from './storage';

/**
 * Everything that the store is built with.
 * @param {(step: StartupStep) => void} onStep
 */
export async function startUp(onStep) {
  const drivers = await openStorage(onStep);
  const journal = await openJournal(drivers.journal);
  const parking = await openParking();
  for (const { draft } of parking.all()) {
    // On a full disk the draft stays parked, and the editor opens it in place of the stored text.
    await journal.saveDraft(draft).then(
      () => parking.unpark(draft.id),
      () => {},
    );
  }
  return {
    services: {
      journal,
      bible: openBible(drivers.bible),
      files,
      parking,
      lifecycle,
      applyTheme,
      copyText,
      saveJournalFile,
    },
    settings: await journal.readSettings(),
  };
}
