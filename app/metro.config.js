const { getDefaultConfig } = require('expo/metro-config');

// The dev workspace shares this file, so the project root is the working directory.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('woff2');

// Evaluates each module on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
