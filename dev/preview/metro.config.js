const { mergeConfig } = require('@react-native/metro-config');
const baseConfig = require('../../metro.base.config');

// Only the renderer is mapped. The entry point passes every stand-in to the app as a value.
const RENDERER_MODULES = new Map([
  ['react-native', 'react-native-web'],
  ['react-native/Libraries/Image/AssetRegistry', 'react-native-web/dist/modules/AssetRegistry'],
]);

module.exports = mergeConfig(baseConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        RENDERER_MODULES.get(moduleName) ?? moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  server: {
    // index.html loads /main.js, which is a file in the static build.
    rewriteRequestUrl: url =>
      url === '/main.js' ? '/dev/preview/index.bundle?platform=web&dev=true' : url,
  },
});
