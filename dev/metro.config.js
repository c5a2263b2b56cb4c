const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['node_modules', 'modules', 'src', 'dev'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);
// Metro serves any file of an asset type in the project, which would include recordings and reports.
config.resolver.assetExts = config.resolver.assetExts.filter(
  (extension) => !['mp4', 'html'].includes(extension),
);

module.exports = config;
