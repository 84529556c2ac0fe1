const ESM_PACKAGES =
  '(jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation|lucide-react-native|uuid|immer|react-redux|@reduxjs|standard-navigation';
const shared = {
  modulePathIgnorePatterns: ['<rootDir>/test-results'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES})/)`],
};

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/src/{utils,screens}/**/*.test.js', '<rootDir>/scripts/**/*.test.js'],
    },
    {
      ...shared,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/App.test.js', '<rootDir>/src/navigation/*.test.js'],
      setupFiles: ['<rootDir>/test/nativeModules.js'],
    },
  ],
};
