const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project's root, and Metro sees edits only in the watched directories.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, /\/functions\/node_modules\//, /\/\.mashq\//].flat();

module.exports = config;
