const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['node_modules', 'modules', 'src', 'dev'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

module.exports = config;
