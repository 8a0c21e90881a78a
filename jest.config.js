const ES_MODULE_DEPENDENCIES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'cheap-ruler',
  'country-to-currency',
  'github-slugger',
  'immer',
  'kdbush',
  'marked',
  'ngraph',
  'react-native',
  'react-redux',
  'suncalc',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${ES_MODULE_DEPENDENCIES.join('|')})`,
  ],
  // `npm test` runs the server's tests on the other cores.
  maxWorkers: '50%',
  // The first render of a cold run transforms React Native's lazily required modules.
  testTimeout: 240000,
};
