const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Without this, expo-router adds a 1 MB icon font to the Android app for native tabs, which are not used.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');

module.exports = withNativeWind(config, {
  input: './src/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
