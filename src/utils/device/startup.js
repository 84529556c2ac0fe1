/** @import { StartupStep } from './storage.js' */
import { openBible } from '../db/bible.js';
import { openJournal } from '../db/journal.js';
import * as files from './files';
import { parkedDrafts, unparkDraft } from './lifecycle';
import { openStorage } from './storage';

/**
 * Everything that the store is built with.
 * @param {(step: StartupStep) => void} onStep
 */
export async function startUp(onStep) {
  const drivers = await openStorage(onStep);
  const journal = await openJournal(drivers.journal);
  for (const draft of parkedDrafts()) {
    // On a full disk the draft stays parked, and the editor opens it in place of the stored text.
    await journal.saveDraft(draft).then(
      () => unparkDraft(draft.id),
      () => {},
    );
  }
  return {
    services: { journal, bible: openBible(drivers.bible), files },
    settings: await journal.readSettings(),
  };
}
