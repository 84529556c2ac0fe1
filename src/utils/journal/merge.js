// What a restore does when the journal and a backup both hold a record.
/** @import { Bookmark, Entry, Stamps } from './records.js' */
import { v5 as uuidFrom } from 'uuid';
import { counted, formatNumber } from './wording.js';

/**
 * @typedef {'added' | 'broughtBack' | 'updated' | 'unchanged'} Outcome
 * @typedef {Record<Outcome | 'setAside' | 'marks', number>} RestoreCounts
 */

const COPY_NAMESPACE = 'b1c0f6a2-6c0e-4f0b-9a55-3d5f1c7e8a41';

/** The same on every restore, so that a second one finds the copy and adds nothing. @param {string[]} parts */
const copyId = (...parts) => uuidFrom(JSON.stringify(parts), COPY_NAMESPACE);

/** @param {Entry} entry */
const wordsIn = ({ title, body, speaker, church, tags }) =>
  JSON.stringify([title, body, speaker, church, tags]);

/**
 * The newer side stays, and it is deleted only if both sides deleted it.
 * @template {Stamps} T
 * @param {T | undefined} local
 * @param {T} backup
 * @returns {{outcome: Outcome, record: T}}
 */
export function mergeRecord(local, backup) {
  if (!local) return { outcome: 'added', record: backup };
  const isBackupNewer = backup.updatedAt > local.updatedAt;
  const record = {
    ...(isBackupNewer ? backup : local),
    deletedAt: backup.deletedAt && local.deletedAt,
  };
  if (local.deletedAt && !backup.deletedAt) return { outcome: 'broughtBack', record };
  return { outcome: isBackupNewer ? 'updated' : 'unchanged', record };
}

/**
 * As `mergeRecord`, with the older side as a deleted `copy` where its words differ.
 * @param {Entry | undefined} local
 * @param {Entry} backup
 * @param {string} now
 * @returns {{outcome: Outcome, record: Entry, copy?: Entry}}
 */
export function mergeEntry(local, backup, now) {
  const merged = mergeRecord(local, backup);
  if (!local || wordsIn(local) === wordsIn(backup)) return merged;
  const older = backup.updatedAt > local.updatedAt ? local : backup;
  const id = copyId(older.id, wordsIn(older));
  const links = older.links.map((link) => ({ ...link, id: copyId(id, link.id) }));
  return { ...merged, copy: { ...older, id, links, deletedAt: now } };
}

/**
 * A bookmark whose label differs from the journal's is restored beside it.
 * @type {(local: Bookmark | undefined, backup: Bookmark) => Bookmark}
 */
export const distinctBookmark = (local, backup) =>
  local && local.label !== backup.label
    ? { ...backup, id: copyId(backup.id, backup.label) }
    : backup;

/** @param {RestoreCounts} counts */
export function restoreReport({ added, broughtBack, updated, unchanged, setAside, marks }) {
  const changes = [
    added > 0 && `${counted(added, 'entry', 'entries')} added.`,
    broughtBack > 0 && `${counted(broughtBack, 'deleted entry', 'deleted entries')} brought back.`,
    updated > 0 && `${counted(updated, 'entry', 'entries')} updated.`,
    setAside > 0 && `${counted(setAside, 'older version')} put in Recently deleted.`,
    marks > 0 && `${counted(marks, 'highlight or bookmark', 'highlights and bookmarks')} restored.`,
  ].filter(Boolean);
  if (changes.length === 0) return 'Nothing to restore: everything in this backup is already here.';
  return [
    'Restored.',
    ...changes,
    ...(unchanged > 0 ? [`${formatNumber(unchanged)} already here.`] : []),
  ].join(' ');
}
