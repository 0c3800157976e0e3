const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's face model: its runtime, weights and graph are served from node_modules.
config.resolver.assetExts.push('wasm', 'data', 'binarypb');

module.exports = config;
