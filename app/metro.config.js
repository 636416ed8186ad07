const { getDefaultConfig } = require('expo/metro-config');

// The dev workspace shares this file, so the project root is the working directory.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('woff2');

module.exports = config;
