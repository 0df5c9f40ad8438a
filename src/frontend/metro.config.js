const {getDefaultConfig} = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [
  ...config.watchFolders,
  path.resolve(__dirname, '../domain'),
  path.resolve(__dirname, '../../messages'),
];

// Load each module on first use, so that start-up runs only the first screen's.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = config;
