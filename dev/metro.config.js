const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app lives one folder up; without this, edits to it never appear.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
