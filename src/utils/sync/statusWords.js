import { counted } from '../journal/wording.js';

/**
 * "Synced" is kept for when the server has everything that was written here.
 * @param {import('./syncLoop.js').SyncStatus} status
 * @param {number} parkedCount Edits that could not be stored, which sync never sees.
 * @returns {{summary: string, detail?: string, isTrouble?: boolean}}
 */
export function describeSync({ state, unsentCount, message }, parkedCount) {
  const unsent =
    unsentCount > 0 ? `${counted(unsentCount, 'change')} waiting to be sent` : undefined;
  if (state === 'syncing') return { summary: 'Syncing…', detail: unsent };
  if (state === 'offline')
    return { summary: 'Offline. Sync will go on once the server can be reached.', detail: unsent };
  if (state === 'failed' || state === 'signedOut')
    return { summary: `Sync could not finish. ${message}`, detail: unsent, isTrouble: true };
  if (parkedCount > 0) {
    const summary = `${counted(parkedCount, 'note is', 'notes are')} waiting to be saved, and cannot be sent until then.`;
    return { summary, detail: unsent, isTrouble: true };
  }
  return { summary: unsent ?? (state === 'synced' ? 'Synced' : 'Syncing…') };
}
