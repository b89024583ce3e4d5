const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit');
const { join, sep } = require('node:path');

const GENERATED_FOLDERS = ['.local', 'coverage', 'dist'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: GENERATED_FOLDERS.map(
      folder => new RegExp(`^${escapeRegExp(join(__dirname, folder, sep))}`),
    ),
  },
});
