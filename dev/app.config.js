const { createAppConfig } = require('../config/create-app-config');

module.exports = createAppConfig('..');
