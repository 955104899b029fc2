require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();
require('fast-check').configureGlobal({ seed: 5, numRuns: 200 });
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// @gorhom/bottom-sheet passes dependency arrays to Reanimated and looks for a native scroll view.
const BOTTOM_SHEET_WARNINGS = /Dependencies should only be used on the web|scrollable node handle/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!BOTTOM_SHEET_WARNINGS.test(message)) {
    printWarning(message, ...details);
  }
};
