const expoPreset = require('jest-expo/jest-preset');

// Date tests assert local calendar dates; the workers inherit this time zone.
process.env.TZ = 'America/Mexico_City';

const ESM_PACKAGES = 'd3-.*|internmap|pako';
const NODE_TEST_DIRECTORIES = 'lib|content|storage|server|locales|config';
const MIN_COVERAGE = { statements: 90, branches: 90, functions: 90, lines: 90 };
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Returns a project that runs the tests in `directories` with the module resolution of `platform`. */
const createNativeProject = (platform, directories) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/__tests__/${directories}/**/*.test.ts?(x)`],
  moduleNameMapper,
  setupFiles: ['<rootDir>/jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|@gorhom|@shopify|`),
  ),
});

module.exports = {
  testTimeout: 30_000,
  collectCoverageFrom: ['{lib,storage,server}/**/*.ts'],
  coverageReporters: ['text-summary', 'json-summary'],
  coverageThreshold: {
    global: {},
    './lib/': MIN_COVERAGE,
    './storage/': MIN_COVERAGE,
    './server/': MIN_COVERAGE,
  },
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      setupFiles: ['<rootDir>/__tests__/support/configure-fast-check.ts'],
      testMatch: [`<rootDir>/__tests__/@(${NODE_TEST_DIRECTORIES})/**/*.test.ts`],
      moduleNameMapper,
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}|expo/virtual)/)`],
    },
    createNativeProject('ios', `!(${NODE_TEST_DIRECTORIES})`),
    createNativeProject('android', 'app'),
  ],
};
