/**
 * What the store is handed when it is built.
 * @typedef {object} Services
 * @property {import('../utils/db/journal.js').Journal} journal
 * @property {import('../utils/db/bible.js').Bible} bible
 * @property {typeof import('../utils/device/files.js')} files
 */

/**
 * @template [Result=void]
 * @typedef {(dispatch: import('@reduxjs/toolkit').ThunkDispatch<any, Services, import('@reduxjs/toolkit').UnknownAction>, getState: () => any, services: Services) => Result} Thunk
 */

export {};
