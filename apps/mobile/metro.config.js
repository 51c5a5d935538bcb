const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// Inline requires evaluate a module at its first use, so launch skips the code of screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
