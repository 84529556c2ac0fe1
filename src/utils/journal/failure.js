/**
 * An error in the reader's words, plain enough to keep in the store.
 * @typedef {'full' | 'damaged' | 'newer' | 'other'} FailureKind
 * @typedef {{kind: FailureKind, message: string}} Failure
 */

export class JournalError extends Error {
  /** @param {string} message @param {FailureKind} [kind] */
  constructor(message, kind = 'other') {
    super(message);
    this.kind = kind;
  }
}

export const DAMAGED = 'The journal file on this device is damaged.';

// The three SQLite drivers agree on SQLite's own messages, not on error codes.
/** @type {[RegExp, Failure][]} */
const CAUSES = [
  [
    /disk is full|no space left|ENOSPC|quota/i,
    { kind: 'full', message: 'This device’s storage is full.' },
  ],
  [
    /malformed (?!JSON)|is malformed|not a database|corrupt/i,
    { kind: 'damaged', message: DAMAGED },
  ],
  [
    /disk I\/O error/i,
    {
      kind: 'other',
      message: 'This device’s storage could not be read or written. It may be full.',
    },
  ],
  [/readonly database/i, { kind: 'other', message: 'The journal file is read-only.' }],
];

/** @type {(error: unknown) => Failure} */
export const describeFailure = (error) => {
  const { kind, message = String(error) } = /** @type {Partial<Failure>} */ (error ?? {});
  if (kind) return { kind, message };
  return CAUSES.find(([pattern]) => pattern.test(message))?.[1] ?? { kind: 'other', message };
};
