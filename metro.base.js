const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// Metro would crawl the server's packages, and crash when a test deletes a watched output directory.
const blockList = ['out', 'server'].map(
  name => new RegExp(`^${escapeRegExp(path.join(__dirname, name))}(/|$)`),
);

/** What the phone's and the preview's configurations share. */
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList },
});
