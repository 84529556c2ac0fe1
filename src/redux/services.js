/**
 * What the store is handed when it is built: the app's only way to the databases and the device.
 * @typedef {Awaited<ReturnType<typeof import('../utils/device/startup.js').startUp>>['services']} Services
 */

/**
 * @template [Result=void]
 * @typedef {(dispatch: import('@reduxjs/toolkit').ThunkDispatch<any, Services, import('@reduxjs/toolkit').UnknownAction>, getState: () => any, services: Services) => Result} Thunk
 */

/** @type {Thunk<Services>} */
export const getServices = (_dispatch, _getState, services) => services;
