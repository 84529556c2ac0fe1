/** @import { Entry, Records } from '../journal/records.js' */
import chunk from 'lodash/chunk.js';
import * as z from 'zod/mini';
import { JournalError } from '../journal/failure.js';
import { bookmarkSchema, highlightSchema, positionSchema } from '../journal/schemas.js';
import { fromWritten, toWritten, writtenEntrySchema } from '../journal/writtenEntry.js';

const FORMAT = 'sermon-notes-journal';
const VERSION = 2;
const MAX_BACKUP_MB = 150;
const ENTRIES_PER_TURN = 1000;

const fileSchema = z.object({
  entries: z.array(z.unknown()),
  highlights: z.array(highlightSchema),
  bookmarks: z.array(bookmarkSchema),
  readingPosition: z.nullable(positionSchema),
});

/** @param {string} cause */
const refusal = (cause) => new JournalError(`${cause} Nothing was changed.`);
const FOREIGN = 'This file is not a Sermon Notes Journal backup.';

/** @param {number} bytes */
export function checkBackupSize(bytes) {
  if (bytes > MAX_BACKUP_MB * 1e6) {
    throw refusal(`This file is too large: a backup can be up to ${MAX_BACKUP_MB} MB.`);
  }
}

/** A backup that could not be restored would be worse than none. @param {number} bytes */
export function checkBackupFits(bytes) {
  if (bytes > MAX_BACKUP_MB * 1e6) {
    throw new JournalError(
      `This journal is over the ${MAX_BACKUP_MB} MB that a backup can hold. Use “Export as text” to keep a copy.`,
    );
  }
}

/** @param {string} contents */
function parseJson(contents) {
  // Also drops a byte-order mark.
  const json = contents.trim();
  if (!json) throw refusal('This file is empty.');
  try {
    return JSON.parse(json);
  } catch {
    throw refusal(json.startsWith('{') ? 'This file is cut off or damaged.' : FOREIGN);
  }
}

/**
 * @template T
 * @param {z.ZodMiniType<T>} schema
 * @param {unknown} value
 * @param {PropertyKey[]} [within]
 */
function checked(schema, value, within = []) {
  const result = schema.safeParse(value, { error: () => 'The value is missing or not valid.' });
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0];
  const steps = [...within, ...path].map((step) =>
    typeof step === 'number' ? `#${step + 1}` : step,
  );
  throw refusal(`This backup is damaged at ${steps.join(' ')}. ${message}`);
}

/** @type {(written: any, index: number) => Entry} */
const readEntry = (written, index) => {
  const entry = fromWritten(checked(writtenEntrySchema, written, ['entries', index]));
  // Version 1 kept removed links.
  return { ...entry, links: entry.links.filter((_, place) => !written.links[place].deletedAt) };
};

/**
 * Checks a whole file before anything is written.
 * @param {string} contents
 * @returns {Promise<Records>}
 */
export async function parseBackup(contents) {
  const file = parseJson(contents);
  if (file?.format !== FORMAT) throw refusal(FOREIGN);
  if (file.version > VERSION) {
    throw refusal('This backup is from a newer version of the app. Update the app to restore it.');
  }
  if (![1, VERSION].includes(file.version))
    throw refusal('This backup is damaged: it has no valid version.');

  const { entries: written, ...marks } = checked(fileSchema, file);
  /** @type {Entry[]} */
  const entries = [];
  for (const turn of chunk(written, ENTRIES_PER_TURN)) {
    // Keys and saves get their turn during a long file.
    if (entries.length > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    for (const entry of turn) entries.push(readEntry(entry, entries.length));
  }
  const records = [...entries, ...marks.highlights, ...marks.bookmarks];
  if (new Set(records.map((record) => record.id)).size < records.length) {
    throw refusal('This backup is damaged: two of its records have the same id.');
  }
  return { entries, ...marks };
}

/**
 * The file in pieces, an entry to a line, so that no one string holds a whole journal.
 * @param {string} exportedAt
 */
export function createBackupWriter(exportedAt) {
  let separator = '';
  return {
    opening: `{"format":"${FORMAT}","version":${VERSION},"exportedAt":"${exportedAt}",\n"entries":[\n`,
    /** @param {Entry[]} entries */
    entries: (entries) =>
      entries
        .map((entry) => {
          const line = separator + JSON.stringify(toWritten(entry));
          separator = ',\n';
          return line;
        })
        .join(''),
    /** @param {Omit<Records, 'entries'>} marks */
    closing: (marks) => `\n],\n${JSON.stringify(marks).slice(1)}\n`,
  };
}
