const HANDOVER_TRIES = 50;
const PROBE = '.opfs-sahpool-sync-check';

/**
 * sqlite-wasm tests the browser by making and deleting a file on every start, which fails when
 * storage is full. With one lasting file instead, a full journal can still be read and backed up.
 */
function keepOneProbeFile() {
  const folder = FileSystemDirectoryHandle.prototype;
  const { getFileHandle, removeEntry } = folder;
  folder.getFileHandle = function (name, options) {
    return getFileHandle.call(this, name.startsWith(PROBE) ? PROBE : name, options);
  };
  folder.removeEntry = async function (name, options) {
    if (!name.startsWith(PROBE)) await removeEntry.call(this, name, options);
  };
}

/**
 * The browser's private files that hold the journal.
 * @param {import('@sqlite.org/sqlite-wasm').Sqlite3Static} sqlite3
 */
export async function openJournalPool(sqlite3) {
  keepOneProbeFile();
  // Without preserveOnInitFailure, a failure here deletes the journal.
  const options = {
    name: 'journal',
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  for (let tries = 1; ; tries++) {
    try {
      const pool = await sqlite3.installOpfsSAHPoolVfs(options);
      // A first start that was cut short can leave too few files for a database and its rollback journal.
      await pool.reserveMinimumCapacity(4);
      return pool;
    } catch (error) {
      // A closed tab gives up its lock a moment before its files.
      const isHeld = error instanceof DOMException && error.name === 'NoModificationAllowedError';
      if (!isHeld || tries === HANDOVER_TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}
