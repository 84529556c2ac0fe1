// Stand-ins for native modules, written from their types and source. They work on real files.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: jest.fn(async ({ service }) => items.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      items.set(service, { service, username, password });
      return { service };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => items.delete(service) || true),
  };
});

jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  let state = { isConnected: true };
  return {
    configure: jest.fn(),
    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    /** For tests: what the system would report. */
    setConnected(isConnected) {
      state = { isConnected };
      listeners.forEach((listener) => listener(state));
    },
  };
});

jest.mock('@op-engineering/op-sqlite', () => {
  const fs = require('node:fs');
  const folder = fs.mkdtempSync(`${require('node:os').tmpdir()}/phone-`);
  return {
    IOS_LIBRARY_PATH: folder,
    open: ({ name, readOnly }) =>
      require('./opSqliteStandIn.js').opSqliteStandIn(`${folder}/${name}`, { readOnly }),
    async moveAssetsDatabase({ filename, overwrite }) {
      if (overwrite || !fs.existsSync(`${folder}/${filename}`)) {
        fs.copyFileSync(`assets/custom/${filename}`, `${folder}/${filename}`);
      }
      return true;
    },
  };
});

jest.mock('react-native-blob-util', () =>
  require('./blobUtilStandIn.js').blobUtilStandIn(
    require('@op-engineering/op-sqlite').IOS_LIBRARY_PATH,
  ),
);

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(async () => [{ error: null }]),
  // Each copy gets a folder of its own, and a failure is a result.
  keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }) => {
    const fs = require('node:fs');
    const bytes = fs.readFileSync(new URL(uri).pathname);
    if (bytes.length === 0 && require('react-native').Platform.OS === 'android') {
      return [{ status: 'error', copyError: 'No data was copied to the destination file' }];
    }
    const folder = fs.mkdtempSync(`${require('react-native-blob-util').fs.dirs.CacheDir}/a copy-`);
    fs.writeFileSync(`${folder}/${fileName}`, bytes);
    return [{ status: 'success', localUri: `file://${encodeURI(folder)}/${fileName}` }];
  }),
}));

// React Native has these methods, and its Jest preset does not.
Object.assign(require('@react-native/jest-preset/jest/MockNativeMethods').default, {
  getBoundingClientRect: () => ({ top: 0, height: 0 }),
  setSelection: () => {},
});

// Only the native half is replaced, so the library's own checks still run on what it is given.
jest.mock(
  'react-native-notify-kit/dist/NotifeeNativeModule.js',
  () => require('./notifyKitStandIn.js').NativeModuleStandIn,
);
