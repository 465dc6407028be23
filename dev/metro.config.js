const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const production = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm', 'woff2');
config.transformer.getTransformOptions = production.transformer.getTransformOptions;
config.cacheVersion = production.cacheVersion;

module.exports = config;
