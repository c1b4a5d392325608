const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The server's virtual environment holds thousands of files that Metro need not crawl or watch.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/].*/].flat();

module.exports = config;
