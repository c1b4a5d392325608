const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With dev/ blocked, a production bundle that imports any of its files fails to build.
const blockedPatterns = ['dev', 'server'].map(
  (directory) => new RegExp(`^${RegExp.escape(path.join(__dirname, directory, path.sep))}`),
);
config.resolver.blockList = [config.resolver.blockList, blockedPatterns].flat();

module.exports = config;
