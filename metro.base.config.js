const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const SETTING_NAMES = ['API_URL', 'SENTRY_DSN', 'APP_ENV'];
const TRANSFORM_INPUT_FILES = ['babel.config.js', '.svgrrc.js', 'package-lock.json'];
const EXCLUDED_DIRECTORIES = ['backend', 'build', 'screenshots', 'test-results'];

/** Hashes the inputs that change transformed code but are absent from Metro's own cache key. */
function hashTransformInputs() {
  const envFiles = fs.readdirSync(__dirname).filter(name => /^\.env(?!\.example$)/.test(name));
  const hash = createHash('sha256');
  for (const name of [...TRANSFORM_INPUT_FILES, ...envFiles]) {
    hash.update(name).update(fs.readFileSync(path.join(__dirname, name)));
  }
  return hash.update(JSON.stringify(SETTING_NAMES.map(name => process.env[name]))).digest('hex');
}

function createDirectoryPattern(name) {
  const escapedPath = path.join(__dirname, name, path.sep).replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

const defaultConfig = getDefaultConfig(__dirname);

/** The configuration that the phone bundles and the browser preview share. */
module.exports = mergeConfig(defaultConfig, {
  cacheVersion: hashTransformInputs(),
  transformer: {
    babelTransformerPath: require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: defaultConfig.resolver.assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...defaultConfig.resolver.sourceExts, 'svg'],
    blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern),
  },
});
