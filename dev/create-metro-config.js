const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Expo reads its entry from the project root, so each dev entry is a project of its own. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = ['src', 'dev', 'assets', 'node_modules'].map((directory) =>
    path.resolve(projectRoot, '../..', directory),
  );
  return config;
};
