const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@sentry',
  'nativewind',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  moduleNameMapper: {
    '\\.(svg|ttf)$': '<rootDir>/test/assetStub.js',
    // The entry point that Metro uses. In the CommonJS build, worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testTimeout: 60_000,
};
