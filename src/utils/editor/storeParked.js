/**
 * Stores the edits that an earlier run, or a closed editor, could not. On a full disk they stay parked.
 * @param {Pick<import('../db/journal.js').Journal, 'saveDraft'>} journal
 * @param {import('../device/parking.js').Parking} parking
 */
export async function storeParked(journal, parking) {
  for (const edit of parking.all()) {
    await journal.saveDraft(edit).then(
      () => parking.unpark(edit.draft.id),
      () => {},
    );
  }
}
