const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// The default folder is shared by all users of a machine, and belongs to whoever built first.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: join(__dirname, '.expo/metro') })];

module.exports = config;
