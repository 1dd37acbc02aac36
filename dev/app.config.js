const { createAppConfig } = require('../config/create-app-config');

const config = createAppConfig('..');

module.exports = { ...config, experiments: { ...config.experiments, typedRoutes: false } };
