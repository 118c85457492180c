const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo's build output holds tens of thousands of files, which Metro would crawl and watch.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedDirectory = serverDirectory.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList.push(new RegExp(`^${escapedDirectory}`));

module.exports = config;
