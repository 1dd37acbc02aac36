const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer may import only the layers after it. */
const LAYERS = [['app'], ['components'], ['hooks'], ['storage', 'services'], ['lib']];
const APP_DIRECTORIES = [...LAYERS.flat(), 'content', 'locales', 'constants', 'modules'];
const REACT_PACKAGES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', 'zustand'];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);
const createZone = (target, from) => ({ target: toPaths(target), from: toPaths(from) });

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => createZone(layer, LAYERS.slice(0, index + 1).flat())),
  createZone(['content', 'server'], LAYERS.slice(0, -1).flat()),
  createZone(APP_DIRECTORIES, ['server']),
  createZone([...APP_DIRECTORIES, 'server', 'index.ts'], ['dev', '__tests__', 'e2e', 'bench']),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_GLOBALS = ['crypto', 'Buffer', 'Iterator', 'FinalizationRegistry', 'WebAssembly'];
const MISSING_METHODS = [
  ...['toSorted', 'groupBy', 'fromAsync', 'isWellFormed', 'toWellFormed', 'formatToParts', 'formatRange'],
  ...['toBase64', 'fromBase64', 'toHex', 'fromHex'],
  ...['isSubsetOf', 'isSupersetOf', 'isDisjointFrom', 'symmetricDifference'],
];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['timeout', 'any'],
  Intl: [
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'Locale',
    'DisplayNames',
    'DurationFormat',
  ],
  Promise: ['withResolvers', 'try'],
  RegExp: ['escape'],
};
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'caches',
  'DOMException',
];
const restrictGlobals = (names, message) => names.map((name) => ({ name, message }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'coverage/', 'test-results/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['{lib,server}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: REACT_PACKAGES }] },
  },
  {
    files: ['content/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: REACT_PACKAGES }, { group: ['@/lib/**'], allowTypeImports: true }] },
      ],
    },
  },
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-globals': ['error', ...restrictGlobals(MISSING_GLOBALS, HERMES_MESSAGE)],
      'no-restricted-properties': [
        'error',
        ...[
          ...MISSING_METHODS.map((property) => ({ property })),
          ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
            properties.map((property) => ({ object, property })),
          ),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          // Named groups, Unicode property escapes and the v flag.
          String.raw`Literal[regex.pattern=/\(\?<[A-Za-z]|\\[pP]\{/]`,
          'Literal[regex.flags=/v/]',
          // Iterator helpers.
          'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
          // Set methods.
          "CallExpression[callee.property.name=/^(union|intersection|difference)$/][callee.object.name!='z']",
        ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    // Browser-only branches belong in services/ and hooks/.
    files: APP_DIRECTORIES.map((directory) => `${directory}/**`),
    ignores: ['{services,hooks}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...restrictGlobals(MISSING_GLOBALS, HERMES_MESSAGE),
        ...restrictGlobals(BROWSER_GLOBALS, 'This browser global is missing or incomplete on a phone.'),
      ],
    },
  },
]);
