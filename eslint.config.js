const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['pages'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['utils', 'constants', 'i18n'],
];
const APP_DIRECTORIES = LAYERS.flat();
const APP_FILES = ['App.js', 'index.js', ...APP_DIRECTORIES.map((directory) => `${directory}/**`)];
const TEST_FILES = ['tests/**', 'dev/benchmark/**', '**/__tests__/**'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports go one way: navigation, pages, components, hooks, context, services, utils.',
  })),
  {
    target: ['App.js', ...APP_DIRECTORIES],
    from: 'functions',
    except: ['shared'],
    message: 'The app imports only functions/shared from the server.',
  },
  { target: 'functions', from: APP_DIRECTORIES, message: 'functions/ deploys alone.' },
  {
    target: ['App.js', 'index.js', 'functions', ...APP_DIRECTORIES],
    from: ['dev', 'tests'],
    message: 'The release works with dev/ and tests/ deleted.',
  },
];

const HERMES_MESSAGE = 'Hermes does not have this API.';
const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  globalIgnores(['.mashq', '**/dist', 'android', 'ios', 'coverage', '**/.expo']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // These parse every imported package, and cannot read Flow or CommonJS ones.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...APP_FILES, 'functions/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }] },
  },
  {
    files: APP_FILES,
    ignores: ['index.js', 'services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase(/|$)', message: 'Only services/ imports firebase.' }] },
      ],
    },
  },
  {
    files: [...APP_FILES, 'functions/shared/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'FinalizationRegistry', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }],
    },
  },
  {
    files: ['functions/**', 'dev/**', 'content/**', '*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
    rules: {
      // The Admin SDK resolves from functions/node_modules, through `exports` that the resolver cannot read.
      'import/no-unresolved': ['error', { ignore: ['^firebase-(admin|functions)', '^(zod|aws4fetch)$'] }],
      'expo/no-dynamic-env-var': 'off',
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, renderProbe: 'readonly' } },
  },
]);
