const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The emulators' exported data and the server bundle change while Metro runs.
config.resolver.blockList = [config.resolver.blockList, /[\\/]dev[\\/]\.data[\\/]/].flat();

module.exports = withNativeWind(config, {
  input: '../client/global.css',
  configPath: './tailwind.config.cjs',
  inlineRem: 16,
  // client/nativewind-env.d.ts declares the types for both projects.
  disableTypeScriptGeneration: true,
});
