const literalText = require('./literalText');

// Node and Chromium provide these APIs, so neither Jest nor the preview detects their use.

const HERMES_MESSAGE = 'Hermes does not implement it.';

const BROWSER_GLOBALS = ['document', 'localStorage', 'location', 'navigator', 'window'];
const MISSING_GLOBALS = ['structuredClone', 'TextDecoder'];
const MISSING_PROPERTIES = [
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
];

module.exports = {
  files: ['index.ts', 'src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.{ts,tsx}'],
  rules: {
    'no-console': 'error',
    'no-restricted-globals': [
      'error',
      ...BROWSER_GLOBALS.map(name => ({ name, message: 'It exists only in a browser.' })),
      ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      { name: 'URL', message: "React Native's URL does not validate or parse custom schemes." },
    ],
    'no-restricted-properties': [
      'error',
      ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      { property: 'formatToParts', message: 'Hermes does not implement it for numbers on iOS.' },
      { object: 'z', property: 'url', message: "React Native's URL does not validate." },
    ],
    'no-restricted-syntax': [
      'error',
      ...literalText,
      {
        selector:
          'JSXAttribute[name.name="className"] Literal[value=/(^| )-?([mp][lr]|left|right|rounded-[tb]?[lr])-/]',
        message: 'Use the start and end variant of the class, which follows the layout direction.',
      },
      {
        selector: 'Property[key.name="notation"][value.value="compact"]',
        message: 'Hermes does not implement compact notation on iOS.',
      },
      {
        selector:
          'JSXOpeningElement[name.name="Pressable"] > JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
        message: 'NativeWind discards a function style on a phone. Use an active: class.',
      },
    ],
  },
};
