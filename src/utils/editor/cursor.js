import { changedSpan } from '../journal/textChanges.js';

const CONTEXT = 24;

/**
 * Where a cursor belongs once its text has been changed around it.
 * @param {string} before
 * @param {string} after
 * @param {number} cursor
 */
export function cursorAfter(before, after, cursor) {
  const { start, removed, added } = changedSpan(before, after);
  if (cursor <= start) return cursor;
  if (cursor >= start + removed) return cursor - removed + added;
  // There were changes on both sides of it, so look for the words that it followed.
  const lead = before.slice(Math.max(start, cursor - CONTEXT), cursor);
  const found = after.indexOf(lead, start);
  return found < 0 ? start + added : found + lead.length;
}
