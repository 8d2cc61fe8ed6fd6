const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** Matches the files of one top-level directory, and no package's directory of the same name. */
const createDirectoryPattern = directoryName => {
  const directoryPath = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/[^\w]/g, '\\$&')}`);
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: ['server', 'artifacts'].map(createDirectoryPattern)},
});
