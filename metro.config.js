const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel's CommonJS transform, which jest also uses, yields 0.2 MB less bytecode than Expo's import
// support, which defines a getter for every export.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
