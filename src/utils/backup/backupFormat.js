/** @import { Entry, Records } from '../journal/records.js' */
import * as z from 'zod/mini';
import { TRANSLATIONS, isNumbered } from '../scripture/numbering.js';
import { passageExists } from '../scripture/passage.js';
import { MAX_TAGS, lengthProblem } from '../journal/entry.js';
import { JournalError } from '../journal/failure.js';
import { ENTRY_TYPES, HIGHLIGHT_COLORS, LINK_SOURCES } from '../journal/records.js';

const FORMAT = 'sermon-notes-journal';
const VERSION = 1;
const MAX_BACKUP_MB = 150;

/** @param {Parameters<typeof lengthProblem>[0]} field */
const text = (field) =>
  z.string().check(
    z.refine((value) => !lengthProblem(field, value), {
      error: (issue) => lengthProblem(field, String(issue.input)),
    }),
  );
// One spelling of each moment, since the database compares them as text.
const moment = z.pipe(
  z.string().check(
    z.overwrite((value) => value.replace(' ', 'T')),
    z.iso.datetime({ offset: true }),
  ),
  z.transform((value) => new Date(value).toISOString()),
);
const stamps = {
  id: z.guid(),
  createdAt: moment,
  updatedAt: moment,
  deletedAt: z.nullable(moment),
};
const translation = z.enum(TRANSLATIONS);
const passage = { ...stamps, translation, first: z.int(), last: z.int() };
const place = { ...stamps, translation, verse: z.int() };
const isInBible = z.refine((value) => {
  const { translation: name, verse, first, last } = /** @type {any} */ (value);
  return verse === undefined
    ? passageExists({ translation: name, first, last })
    : isNumbered(name, verse);
}, 'That passage is not in the Bible.');

const entrySchema = z
  .object({
    ...stamps,
    type: z.enum(ENTRY_TYPES),
    title: text('title').check(z.minLength(1)),
    body: text('body'),
    sermonDate: z.iso.date(),
    speaker: text('speaker'),
    church: text('church'),
    tags: z
      .array(text('tag').check(z.minLength(1)))
      .check(z.maxLength(MAX_TAGS, `It has more than ${MAX_TAGS} tags.`)),
    prayerStatus: z.nullable(z.enum(['open', 'answered'])),
    answeredAt: z.nullable(z.iso.date()),
    links: z.array(z.object({ ...passage, source: z.enum(LINK_SOURCES) }).check(isInBible)),
  })
  .check(
    z.refine(
      ({ type, prayerStatus, answeredAt }) =>
        (type === 'prayer') === (prayerStatus !== null) &&
        (prayerStatus === 'answered') === (answeredAt !== null),
      'Its prayer status does not agree with its type and its date of answer.',
    ),
  );

const recordsSchema = z.object({
  entries: z.array(entrySchema),
  highlights: z.array(z.object({ ...place, color: z.enum(HIGHLIGHT_COLORS) }).check(isInBible)),
  bookmarks: z.array(z.object({ ...passage, label: text('label') }).check(isInBible)),
  readingPosition: z.nullable(z.object(place).check(isInBible)),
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

/** A backup that could not be restored would be worse than none. @param {string[]} parts */
export function checkBackupFits(parts) {
  const encoder = new TextEncoder();
  if (parts.reduce((bytes, part) => bytes + encoder.encode(part).length, 0) > MAX_BACKUP_MB * 1e6) {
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
 * @param {string} contents
 * @returns {Records}
 */
export function parseBackup(contents) {
  const file = parseJson(contents);
  if (file?.format !== FORMAT) throw refusal(FOREIGN);
  if (file.version > VERSION) {
    throw refusal('This backup is from a newer version of the app. Update the app to restore it.');
  }
  if (file.version !== VERSION) throw refusal('This backup is damaged: it has no valid version.');

  const result = recordsSchema.safeParse(file, {
    error: () => 'The value is missing or not valid.',
  });
  if (!result.success) {
    const { path, message } = result.error.issues[0];
    const where = path.map((step) => (typeof step === 'number' ? `#${step + 1}` : step)).join(' ');
    throw refusal(`This backup is damaged at ${where}. ${message}`);
  }
  const { entries, highlights, bookmarks } = result.data;
  const records = [
    ...entries,
    ...entries.flatMap((entry) => entry.links),
    ...highlights,
    ...bookmarks,
  ];
  if (new Set(records.map((record) => record.id)).size < records.length) {
    throw refusal('This backup is damaged: two of its records have the same id.');
  }
  return result.data;
}

/**
 * The file as a run of strings, an entry to a line, so that no one string holds a whole journal.
 * @param {string} exportedAt
 */
export function createBackupWriter(exportedAt) {
  const parts = [
    `{"format":"${FORMAT}","version":${VERSION},"exportedAt":"${exportedAt}",\n"entries":[\n`,
  ];
  return {
    /** @param {Entry[]} entries At least one. */
    add(entries) {
      parts.push(
        (parts.length > 1 ? ',\n' : '') + entries.map((entry) => JSON.stringify(entry)).join(',\n'),
      );
    },
    /** @param {Omit<Records, 'entries'>} marks */
    finish: (marks) => [...parts, `\n],\n${JSON.stringify(marks).slice(1)}\n`],
  };
}
