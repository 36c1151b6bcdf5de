process.env.EXPO_PUBLIC_BACKEND_URL = 'https://backend.test';

/** Packages that ship only code that Jest must transform. */
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@iconify-icons',
  'flatbush',
  'flatqueue',
  'suncalc',
  'memoize-one',
  'polylabel',
  'tinyqueue',
];

module.exports = {
  globalSetup: './test/app/publish-town.js',
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFiles: ['<rootDir>/test/app/map-views.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
