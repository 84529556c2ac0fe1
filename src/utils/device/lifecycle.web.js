/** @typedef {typeof import('./lifecycle.js')} Lifecycle */

/** @type {(type: string, listener: (event: Event) => void) => () => void} */
const listen = (type, listener) => {
  window.addEventListener(type, listener, true);
  return () => window.removeEventListener(type, listener, true);
};

/** @type {Lifecycle['onBackground']} */
export const onBackground = (listener) => {
  const stops = [
    listen('pagehide', listener),
    listen('visibilitychange', () => document.hidden && listener()),
  ];
  return () => stops.forEach((stop) => stop());
};

/** @type {Lifecycle['onForeground']} */
export const onForeground = (listener) =>
  listen('visibilitychange', () => document.hidden || listener());

// A closing tab ends its worker in mid-write. Only localStorage can be written in time, so the last
// keystrokes wait there until the next start.
const PARKED = 'draft:';

/** @type {Lifecycle['parkDraft']} */
export const parkDraft = (draft) => localStorage.setItem(PARKED + draft.id, JSON.stringify(draft));

/** @type {Lifecycle['unparkDraft']} */
export const unparkDraft = (id) => localStorage.removeItem(PARKED + id);

/** @type {Lifecycle['parkedDrafts']} */
export const parkedDrafts = () =>
  Object.entries(localStorage).flatMap(([key, json]) =>
    key.startsWith(PARKED) ? JSON.parse(json) : [],
  );

/** @type {Lifecycle['warnBeforeClosing']} */
export const warnBeforeClosing = () => listen('beforeunload', (event) => event.preventDefault());
