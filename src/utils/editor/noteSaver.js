/** @import { Draft } from '../journal/records.js' */
/** @import { QueueStatus } from './saveQueue.js' */
import isEqual from 'lodash/isEqual.js';
import { withinLimits } from '../journal/entry.js';
import { currentLinks } from '../journal/links.js';
import { createSaveQueue } from './saveQueue.js';

/**
 * Takes one note's form values to the database.
 * @param {object} options
 * @param {Draft} options.draft As the editor opened it.
 * @param {import('./typedReferences.js').NoteScanner} options.scanner
 * @param {(draft: Draft) => Promise<unknown>} options.write
 * @param {{park: (draft: Draft) => void, unpark: (id: string) => void}} options.parking
 *   Holds a draft in case the app ends before a write does.
 * @param {(status: QueueStatus) => void} options.onStatus
 * @param {(problems: string[]) => void} options.onLimits
 */
export function createNoteSaver({ draft, scanner, write, parking, onStatus, onLimits }) {
  let storable = draft;
  let fits = true;
  let isClosed = false;
  let timesParked = 0;

  const queue = createSaveQueue({
    read: () => ({
      ...storable,
      links: currentLinks(storable.links, scanner.passagesIn(storable)),
    }),
    async write(latest) {
      const parkedBefore = timesParked;
      await write(latest);
      // Left parked, an older draft would replace these words at the next start.
      if (timesParked === parkedBefore) parking.unpark(draft.id);
    },
    onStatus(status) {
      if (status.state === 'clean') parking.unpark(draft.id);
      onStatus(status);
    },
  });

  return {
    flush: queue.flush,
    /** For a draft that was opened from its parking place. */
    saveAsOpened: queue.rewrite,
    /** @param {Draft} values */
    take(values) {
      const { draft: next, problems } = withinLimits(values, storable);
      if (!fits || problems.length > 0) onLimits(problems);
      fits = problems.length === 0;
      if (isEqual(next, storable)) return;
      storable = next;
      queue.changed();
    },
    /** The app may be about to end. */
    suspend() {
      const unsaved = queue.unsaved();
      if (!unsaved) return;
      queue.flush();
      timesParked += 1;
      parking.park(unsaved);
    },
    readyToLeave: async () => isClosed || ((await queue.flush()) && fits),
    close() {
      isClosed = true;
      queue.close();
      parking.unpark(draft.id);
    },
  };
}
