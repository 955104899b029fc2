const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** These libraries need their native module, so each has one adapter in src/native. */
const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-webrtc',
];

const featureNames = fs
  .readdirSync(path.join(ROOT_DIRECTORY, 'src/features'), { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

const layerZones = [
  {
    target: ['src/config', 'src/native', 'src/shared'],
    from: ['src/core', 'src/features'],
    message: 'Imports go from core to features to shared.',
  },
  {
    target: 'src/features',
    from: 'src/core',
    message: 'Imports go from core to features to shared.',
  },
  {
    target: ['src/config', 'src/core', 'src/features', 'src/shared'],
    from: 'src/native',
    message: 'Only an entry point imports src/native. Call useDevice instead.',
  },
  {
    target: ['index.ts', 'src'],
    from: ['dev', 'e2e', 'scripts', 'test'],
    message: 'The release must build without this directory.',
  },
];

const featureZones = featureNames.map(featureName => ({
  target: [
    'src/core',
    ...featureNames.filter(name => name !== featureName).map(name => `src/features/${name}`),
  ],
  from: `src/features/${featureName}`,
  except: ['./index.ts'],
  message: `Import from @features/${featureName}.`,
}));

module.exports = [
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: ROOT_DIRECTORY, zones: [...layerZones, ...featureZones] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['src/native/**', 'src/shared/i18n/useTranslation.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'react-i18next', message: 'Use @shared/i18n/useTranslation.' }],
          patterns: [{ group: NATIVE_LIBRARIES, message: 'Use its adapter in src/native.' }],
        },
      ],
    },
  },
];
