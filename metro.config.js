const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is evaluated when it is first used, so a launch pays only for its first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// EXPO_PUBLIC_* values are inlined into cached modules, but are not part of Metro's cache key. Without
// this, a build would keep the previous build's EXPO_PUBLIC_API_URL.
const publicSettings = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion = JSON.stringify(publicSettings.sort());

module.exports = config;
