const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A folder may import only from the rows below its own, and from its neighbours in a row.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['runtime'],
  ['platform'],
  ['editor-page'],
  ['commands'],
  ['sync'],
  ['ai'],
  ['demo'],
  ['api'],
  ['db'],
  ['content'],
  ['styles', 'constants', 'utils'],
];

const folders = (layers) => layers.flat().map((name) => `./src/${name}`);
const rowOf = (name) => LAYERS.findIndex((row) => row.includes(name));

const zones = [
  ...LAYERS.slice(1).map((row, above) => ({
    target: folders([row]),
    from: folders(LAYERS.slice(0, above + 1)),
    message: 'Imports go down the list of layers in eslint.config.js, never up.',
  })),
  { target: './src/sync', from: './src/demo', message: "The demo's transport is passed in." },
  {
    target: './src/screens',
    from: ['./src/db', './src/api/services', './src/api/client.js'],
    message: 'Screens hold no SQL or HTTP.',
  },
  { target: './src', from: ['./tests', './scripts', './bench'], message: 'The app does not ship its tools.' },
];

const REACT_OR_EXPO = '^(@[^/]*(react|expo|gorhom|shopify)|(react|expo|nativewind)($|[-/]))';

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', 'coverage/', '.expo/', 'src/editor-page/bundle.js'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-named-as-default': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: folders(LAYERS.slice(rowOf('editor-page'))).map((folder) => `${folder.slice(2)}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: REACT_OR_EXPO, message: 'This layer runs without React or Expo: have it passed in.' }] },
      ],
    },
  },
  {
    files: ['src/{components,navigation,screens}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{6}([0-9a-f]{2})?$|-\\[#/i]', message: 'Colours come from src/styles.' },
      ],
    },
  },
  {
    files: ['src/editor-page/**', '**/*.web.js', 'tests/e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['*.config.js', 'plugins/**', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['scripts/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-env-var-destructuring': 'off' } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
