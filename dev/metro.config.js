const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo's development server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);

// These directories are outside this project's root, so Metro does not watch them by default.
config.watchFolders = ['src', 'test', 'node_modules'].map((name) =>
  path.resolve(__dirname, '..', name),
);

module.exports = config;
