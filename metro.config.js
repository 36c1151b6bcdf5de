const { metroConfigFor } = require('./scripts/metro-config');

const config = metroConfigFor(__dirname);

// A release has these addresses written into its code, and Metro's cache does not know of them.
config.cacheVersion = `${process.env.EXPO_PUBLIC_BACKEND_URL} ${process.env.EXPO_PUBLIC_TILE_URL}`;

module.exports = config;
