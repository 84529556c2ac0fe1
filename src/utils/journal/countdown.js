// The wait between deleting and purging, on a clock that may be wrong. A wrong clock shows as one
// leap forward, either when it goes wrong or when it is put right, so the longest gap between two
// looks at the clock never counts. A clock seen going back starts the wait again.

/**
 * @typedef {{startedAt: number, seenAt: number, longestGap: number}} Countdown In milliseconds.
 * @typedef {{deletedAt: string} & (Countdown | {startedAt: null})} Deletion With its last countdown, if any.
 */

export const KEEP_DELETED_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;
// Clocks are corrected by seconds all the time.
const SLACK_MS = 60 * 60 * 1000;

/** @type {(time: number) => Countdown} */
const startingAt = (time) => ({ startedAt: time, seenAt: time, longestGap: 0 });

/**
 * A deleted record's countdown after a look at the clock.
 * @param {Deletion} record
 * @param {number} now
 * @returns {Countdown}
 */
export function countdownAt(record, now) {
  const { startedAt, seenAt, longestGap } =
    record.startedAt === null ? startingAt(Date.parse(record.deletedAt)) : record;
  if (now < seenAt - SLACK_MS) return startingAt(now);
  return { startedAt, seenAt: now, longestGap: Math.max(longestGap, now - seenAt) };
}

/** @param {Countdown} countdown */
const daysCounted = ({ startedAt, seenAt, longestGap }) =>
  (seenAt - startedAt - longestGap) / DAY_MS;

/** @param {Countdown} countdown */
export const hasRunOut = (countdown) => daysCounted(countdown) >= KEEP_DELETED_DAYS;

/**
 * The days that are left at the least: by the calendar while that has some, and then by the count.
 * @param {Deletion} record
 * @param {number} now
 */
export function daysLeft(record, now) {
  const days = Math.max(0, (now - Date.parse(record.deletedAt)) / DAY_MS);
  const waited = days < KEEP_DELETED_DAYS ? days : daysCounted(countdownAt(record, now));
  return Math.max(1, Math.ceil(KEEP_DELETED_DAYS - waited));
}
