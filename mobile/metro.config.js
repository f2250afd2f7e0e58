const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');
// Metro writes this address into the code, and would otherwise reuse the last build's from its cache.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
// A module runs when it is first used, so a start pays only for Log Stop.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
