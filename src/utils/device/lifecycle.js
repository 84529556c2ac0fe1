/** @import { Draft } from '../journal/records.js' */
import { AppState } from 'react-native';

/** @type {(wanted: boolean) => (listener: () => void) => () => void} */
const onActive = (wanted) => (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === wanted) listener();
  });
  return () => subscription.remove();
};

export const onBackground = onActive(false);
export const onForeground = onActive(true);

// A phone lets a write finish after the app leaves the screen, and never asks before closing it.

/** @type {(draft: Draft) => void} */
export const parkDraft = () => {};
/** @type {(id: string) => void} */
export const unparkDraft = () => {};
/** @type {() => Draft[]} */
export const parkedDrafts = () => [];
/** @type {() => () => void} */
export const warnBeforeClosing = () => () => {};
