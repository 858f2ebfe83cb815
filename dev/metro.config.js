const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

require('../test/support/polyfill-node-20');

const config = getDefaultConfig(__dirname);

// These directories are outside this project's root, so Metro does not watch them by default.
config.watchFolders = ['src', 'test', 'node_modules'].map((name) =>
  path.resolve(__dirname, '..', name),
);

module.exports = config;
