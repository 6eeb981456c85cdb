const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../src'));
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
