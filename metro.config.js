const { withNativeWind } = require('nativewind/metro');
const baseConfig = require('./metro.base.config');

module.exports = withNativeWind(baseConfig, {
  input: './global.css',
  // The default of 14 would make rem-based sizes smaller on a phone than in the preview.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
