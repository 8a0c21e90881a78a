const LAYERS = [
  'Navigators',
  'Screens',
  'Components',
  'Hooks',
  'Reducers',
  'Services',
];
const toPath = layer => `./src/${layer}`;

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPath(layer),
    from: [...LAYERS.slice(0, index + 1), 'Sagas', 'store.js'].map(toPath),
  })),
  {target: './src/Sagas', from: LAYERS.slice(0, 4).map(toPath)},
  {
    target: ['./App.js', './src/!(Adapters)/**', './src/*.js'],
    from: './src/Adapters',
  },
  {target: ['./index.js', './App.js', './src'], from: './dev'},
];

const NATIVE_ONLY_LIBRARIES = [
  '@dbkable/react-native-speech-to-text',
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-date-picker',
  'react-native-encrypted-storage',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
  'react-native-webview',
  'react-native-zip-archive',
];

const HERMES_MESSAGE = 'Hermes lacks this API.';
const MISSING_INTL_APIS = [
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'formatToParts'},
  {object: 'Object', property: 'groupBy'},
  ...MISSING_INTL_APIS.map(property => ({object: 'Intl', property})),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'server', '*.d.ts', '.local'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/named': 'error',
    'no-nested-ternary': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['index.js', 'App.js', 'src/**'],
      excludedFiles: ['dev/**'],
      rules: {
        'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
        'no-restricted-globals': [
          'error',
          'structuredClone',
          'TextDecoder',
          'document',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['App.js', 'src/**'],
      excludedFiles: ['src/Adapters/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: NATIVE_ONLY_LIBRARIES}],
      },
    },
    {
      files: ['src/Services/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: ['react', 'react-native', 'react-redux'],
            patterns: NATIVE_ONLY_LIBRARIES,
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**'],
      env: {browser: true, node: true, es2022: true},
    },
    {
      files: ['__tests__/**', 'benchmarks/**'],
      env: {jest: true, node: true, es2022: true},
    },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
      env: {node: true, es2022: true},
    },
  ],
};
