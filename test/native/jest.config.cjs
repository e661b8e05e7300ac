const path = require('node:path');

const SHIPS_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'gifted-charts-core',
  'marked',
  'standard-navigation',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: path.join(__dirname, '../..'),
  roots: ['<rootDir>/test/native'],
  setupFiles: ['<rootDir>/test/native/support/nativeModules.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/app/src/$1',
    // Jest has no phone to make the requests, so Node makes them.
    '^axios$': require.resolve('axios'),
  },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPS_UNCOMPILED.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
