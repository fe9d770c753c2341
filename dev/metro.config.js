const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The preview is a second Expo project that shares the app's source and node_modules.
const appRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [appRoot];
config.resolver.nodeModulesPaths = [path.join(appRoot, 'node_modules')];

module.exports = config;
