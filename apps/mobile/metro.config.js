const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches modules with these variables already inlined. Without them in the cache key, a
// release would keep the server address of the previous build.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_ENVIRONMENT_LABEL,
].join(' ');

module.exports = config;
