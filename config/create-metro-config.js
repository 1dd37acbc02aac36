const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's default Metro configuration with inline requires, which evaluate a module on first use. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
