const { createAppConfig } = require('../config/create-app-config');

const config = createAppConfig('..');

module.exports = {
  ...config,
  // The CLI resolves the favicon against the working directory, not the project root.
  web: { ...config.web, favicon: require.resolve(config.web.favicon) },
  experiments: { ...config.experiments, typedRoutes: false },
};
