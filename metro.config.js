const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build is WebAssembly.
config.resolver.assetExts.push('wasm');

// Modules load on first use, so Home starts without evaluating the editors.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
