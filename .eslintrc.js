const {existsSync, readdirSync} = require('node:fs');
const {join} = require('node:path');

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  text: [],
  services: ['text'],
  dictionary: ['text', 'services'],
  storage: ['text', 'services'],
  native: ['text', 'services'],
  'design-system': ['text'],
  stores: ['text', 'services', 'dictionary', 'storage'],
};

const DEVICE_LIBRARIES = [
  '@iternio/react-native-tts',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-ml-kit/*',
  'react-native-fs',
  'react-native-image-crop-picker',
  'react-native-nitro-*',
];

const UNAVAILABLE_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'navigator',
  'process',
  'structuredClone',
  'window',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const UNAVAILABLE_PROPERTIES = [
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {property: 'isWellFormed'},
  {property: 'toSorted'},
  {property: 'toWellFormed'},
];
const HERMES_MESSAGE = 'Hermes in React Native 0.86 does not provide this API.';

const screensDirectory = join(__dirname, 'src/screens');
const screenNames = existsSync(screensDirectory)
  ? readdirSync(screensDirectory)
  : [];

const importZones = [
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './test', './scripts'],
  },
  {target: ['./App.tsx', './src/!(native)/**', './dev'], from: './src/native'},
  {target: './src/screens', from: './src/app'},
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowed],
  })),
  ...screenNames.map(screenName => ({
    target: `./src/screens/${screenName}`,
    from: './src/screens',
    except: [screenName],
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/build/', '/android/', '/ios/', '/vendor/', '!.*.js'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    curly: 'error',
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: importZones},
    ],
    'import/order': [
      'error',
      {
        alphabetize: {order: 'asc', caseInsensitive: true},
        'newlines-between': 'never',
      },
    ],
  },
  overrides: [
    {
      files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...UNAVAILABLE_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
          ...NETWORK_GLOBALS.map(name => ({
            name,
            message: 'The app makes no network calls.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...UNAVAILABLE_PROPERTIES.map(api => ({
            ...api,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[regex.flags=/v/]',
            message: 'Hermes does not support the regular expression flag v.',
          },
          {
            selector: 'Literal[value="web"]',
            message: 'Browser-specific code belongs in dev/.',
          },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['src/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: DEVICE_LIBRARIES,
                message: 'Only src/native/ imports device libraries.',
              },
            ],
          },
        ],
      },
    },
    {files: ['test/**/*.{ts,tsx}'], env: {jest: true, node: true}},
  ],
};
