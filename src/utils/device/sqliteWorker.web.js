/** @import { Driver, Statement } from '../db/database.js' */
import sqlite3InitModule from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import { BIBLE_FILE } from '../db/bibleFile.js';
import { wasmSqliteDriver } from '../db/drivers/wasmSqlite.js';

const JOURNAL_PATH = '/journal.sqlite';
const HANDOVER_TRIES = 50;

/** SQLite reports any storage fault as an I/O error; the browser's own reason goes only to this log. @type {unknown} */
let storageFault;
Object.assign(globalThis, {
  sqlite3ApiConfig: {
    disable: { vfs: { opfs: true, 'opfs-wl': true, kvvfs: true } },
    warn: () => {},
    error: (/** @type {unknown[]} */ ...parts) => {
      storageFault ??= parts.find((part) => part instanceof DOMException);
    },
  },
});
const ready = sqlite3InitModule();

/** @type {Record<string, Driver>} */
const drivers = {};
/** @type {import('@sqlite.org/sqlite-wasm').SAHPoolUtil} */
let pool;

/** A closed tab gives up its lock a moment before its files. */
async function openPool() {
  const sqlite3 = await ready;
  // Without preserveOnInitFailure, a failure here deletes the journal.
  const options = {
    name: 'journal',
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  for (let tries = 1; ; tries++) {
    try {
      return await sqlite3.installOpfsSAHPoolVfs(options);
    } catch (error) {
      const isHeld = error instanceof DOMException && error.name === 'NoModificationAllowedError';
      if (!isHeld || tries === HANDOVER_TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}

/** @param {(fraction: number) => void} onProgress */
async function downloadBible(onProgress) {
  const response = await fetch(`/${BIBLE_FILE}`);
  if (!response.ok || !response.body) throw new Error('The Bible could not be loaded.');
  // Only a first load is slow enough to show progress.
  const size = Number(response.headers.get('content-length'));
  let received = 0;
  let reportedAt = Date.now();
  const counter = new TransformStream({
    transform(chunk, controller) {
      received += chunk.length;
      if (size && Date.now() - reportedAt > 100) {
        onProgress(Math.min(1, received / size));
        reportedAt = Date.now();
      }
      controller.enqueue(chunk);
    },
  });
  return new Uint8Array(await new Response(response.body.pipeThrough(counter)).arrayBuffer());
}

const sqliteWorker = {
  async openJournal() {
    pool = await openPool();
    // A first start that was cut short can leave the pool too small for a database and its journal.
    await pool.reserveMinimumCapacity(4);
    drivers.journal = wasmSqliteDriver(new pool.OpfsSAHPoolDb(JOURNAL_PATH));
  },

  /** The Bible is read into memory from the offline cache, so there is no copy to go stale or break. @param {(fraction: number) => void} onProgress */
  async openBible(onProgress) {
    const [{ oo1, capi, wasm }, bytes] = await Promise.all([ready, downloadBible(onProgress)]);
    const db = new oo1.DB();
    const memory = wasm.allocFromTypedArray(bytes);
    db.checkRc(
      capi.sqlite3_deserialize(
        db,
        'main',
        memory,
        bytes.length,
        bytes.length,
        capi.SQLITE_DESERIALIZE_READONLY,
      ),
    );
    drivers.bible = wasmSqliteDriver(db);
  },

  /** @param {'journal' | 'bible'} name @param {Statement[]} statements */
  run(name, statements) {
    storageFault = undefined;
    return drivers[name].run(statements).catch((error) => {
      throw storageFault instanceof DOMException
        ? new Error(`${storageFault.name}: ${storageFault.message}`)
        : error;
    });
  },

  journalBytes: async () =>
    /** @type {Uint8Array<ArrayBuffer>} */ (await pool.exportFile(JOURNAL_PATH)),
};

/** @typedef {typeof sqliteWorker} SqliteWorker */

expose(sqliteWorker);
