const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's face model: its runtime, weights and graph are served from node_modules.
config.resolver.assetExts.push('wasm', 'data', 'binarypb');
// The default leaves one core idle, which doubles a cold build on two cores.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = config;
