const path = require('node:path');

const { createMetroConfig } = require('../config/create-metro-config');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
