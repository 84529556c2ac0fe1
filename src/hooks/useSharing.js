/** @import { Draft } from '../utils/journal/records.js' */
import { copyText } from '../utils/device/clipboard';
import { shareText } from '../utils/device/files';
import { saveJournalFile } from '../utils/device/storage';
import { entryAsText } from '../utils/journal/exportText.js';
import { describeFailure } from '../utils/journal/failure.js';
import { useNotify } from './useNotices.js';

/** Ways to take text out of the app, each of which says so if it fails. */
export function useSharing() {
  const notify = useNotify();
  /** @type {(attempt: string) => (error: unknown) => void} */
  const failed = (attempt) => (error) =>
    notify({ message: `Could not ${attempt}. ${describeFailure(error).message}`, isError: true });
  return {
    /** @param {string} text */
    copy: (text) => copyText(text).then(() => notify({ message: 'Copied' }), failed('copy')),
    /** @param {Draft} draft */
    share: (draft) =>
      shareText({ name: `sermon-note-${draft.sermonDate}.txt`, text: entryAsText(draft) }).catch(
        failed('share'),
      ),
    saveJournalFile,
  };
}
