const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's default Metro configuration with inline requires, which evaluate a module on first use. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The projects under dev/ and bench/ import from the repository root.
  config.watchFolders = [path.dirname(__dirname)];
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
