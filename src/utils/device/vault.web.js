import { JournalError } from '../journal/failure.js';

const KEY = 'signIn';

/** @type {typeof import('./vault.js').vault} */
export const vault = {
  read: async () => localStorage.getItem(KEY),
  async write(text) {
    try {
      localStorage.setItem(KEY, text);
    } catch {
      throw new JournalError('This browser could not store your sign-in.');
    }
  },
  clear: async () => localStorage.removeItem(KEY),
};
