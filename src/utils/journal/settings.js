/**
 * @typedef {object} Settings
 * @property {import('../scripture/numbering.js').Translation} translation
 * @property {'system' | 'light' | 'dark'} theme
 * @property {keyof typeof import('../theme/tokens.js').TEXT_SCALES} textSize
 * @property {string | null} lastBackupAt
 * @property {string | null} storageWarningDismissedAt
 */

/** @type {Settings} */
export const DEFAULT_SETTINGS = {
  translation: 'WEB',
  theme: 'system',
  textSize: 'medium',
  lastBackupAt: null,
  storageWarningDismissedAt: null,
};
