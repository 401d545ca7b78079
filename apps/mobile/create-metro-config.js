const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The address is inlined into cached modules, and Metro's own cache key omits it.
  config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';
  return withNativeWind(config, {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
