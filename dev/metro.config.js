const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro watches only the project directory by default, and the app's source is outside it.
config.watchFolders = [path.resolve(__dirname, '../src')];

module.exports = config;
