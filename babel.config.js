const path = require('node:path');

const releaseEntryPath = path.join(__dirname, 'index.ts');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      {
        cwd: __dirname,
        alias: {
          '@config': './src/config',
          '@core': './src/core',
          '@features': './src/features',
          '@native': './src/native',
          '@shared': './src/shared',
          '@test': './test',
        },
      },
    ],
  ],
  overrides: [
    {
      // Only the release entry point reads .env. An unset name imported from `@env` fails the build.
      test: filename => filename === releaseEntryPath,
      plugins: [
        ['module:react-native-dotenv', { allowUndefined: false, quiet: true }, 'required-settings'],
        [
          'module:react-native-dotenv',
          { moduleName: '@env/optional', quiet: true },
          'optional-settings',
        ],
      ],
    },
  ],
};
