const KEY = 'journalDamaged';

/** @type {typeof import('./damageMark.js').damageMark} */
export const damageMark = {
  isSet: async () => localStorage.getItem(KEY) !== null,
  set: async () => localStorage.setItem(KEY, ''),
  clear: async () => localStorage.removeItem(KEY),
};
