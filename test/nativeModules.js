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

jest.mock('react-native-blob-util', () => {
  const { existsSync, promises } = require('node:fs');
  const { mkdir, writeFile, appendFile, readFile, rm } = promises;
  return {
    fs: {
      dirs: { CacheDir: require('@op-engineering/op-sqlite').IOS_LIBRARY_PATH },
      exists: async (path) => existsSync(path),
      unlink: (path) => rm(path, { recursive: true }),
      mkdir,
      writeFile,
      appendFile,
      readFile,
    },
  };
});

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(async () => [{ error: null }]),
  keepLocalCopy: async ({ files }) => [{ status: 'success', localUri: files[0].uri }],
}));

// React Native has these methods, and its Jest preset does not.
Object.assign(require('@react-native/jest-preset/jest/MockNativeMethods').default, {
  getBoundingClientRect: () => ({ top: 0, height: 0 }),
  setSelection: () => {},
});
