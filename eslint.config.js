import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

const PURE_UTILS = ['scripture', 'journal', 'theme', 'editor', 'search', 'backup'];
const FOLDERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'db',
  'device',
  ...PURE_UTILS,
];
const REACT = ['react', 'react-redux', 'react-hook-form', '@reduxjs/*', '@react-navigation/*'];

/** Lets a folder import only itself and the folders named. */
const mayImport = (path, folders, bannedPackages = []) => {
  const own = path.split('/').pop();
  const banned = FOLDERS.filter((folder) => folder !== own && !folders.includes(folder));
  const patterns = [
    {
      regex: `^(\\.\\./)+(utils/)?(${banned.join('|')})/`,
      message: `src/${path} may import only: ${folders.join(', ') || 'itself'}.`,
    },
    {
      regex: '/redux/store\\.js$|^\\./store\\.js$',
      message: 'The store is handed down, never imported.',
    },
    ...bannedPackages.map((name) => ({
      regex: `^${name.replace('*', '.*')}$`,
      message: `src/${path} stays free of it.`,
    })),
  ];
  return {
    files: [`src/${path}/**/*.js`],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
};

export default [
  { ignores: ['dist/', 'build/', 'android/', 'ios/', 'vendor/', 'test-results/'] },
  ...reactNative,
  {
    rules: {
      // These two crash under ESLint 9, and there is no Flow here.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      curly: 'off',
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
    languageOptions: { globals: { ...globals.es2022, TextEncoder: 'readonly' } },
  },
  {
    files: ['**/*.web.js', 'web/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['bin/**', 'scripts/**', 'e2e/**', 'bench/**', 'test/**', '**/*.test.js', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },

  mayImport('navigation', ['screens', 'components', 'hooks', ...PURE_UTILS], ['react-redux']),
  mayImport('screens', ['components', 'hooks', ...PURE_UTILS], ['react-redux']),
  mayImport('components', PURE_UTILS, ['react-redux', '@react-navigation/*']),
  mayImport('hooks', ['redux', 'db', 'device', ...PURE_UTILS]),
  mayImport('redux', PURE_UTILS, ['react-native']),
  // Each may import only those after it, so there are no cycles.
  mayImport('utils/device', ['db', ...PURE_UTILS], REACT),
  mayImport('utils/db', PURE_UTILS, [...REACT, 'react-native']),
  mayImport('utils/journal', ['scripture', 'theme'], [...REACT, 'react-native']),
  mayImport('utils/scripture', [], [...REACT, 'react-native']),
  mayImport('utils/theme', [], [...REACT, 'react-native']),
];
