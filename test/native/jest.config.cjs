const path = require('node:path');

const WRITTEN_IN_FLOW = ['react-native/', '@react-native/'];
const SHIPS_UNCOMPILED = [
  'react-native-',
  '@react-native-',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'gifted-charts-core',
  'marked',
  'standard-navigation',
];

const babel = (platform) => [
  'babel-jest',
  { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
];

/** For the libraries that need nothing of Expo's preset, which would take minutes over them. */
const swc = (platform) => [
  '@swc/jest',
  {
    jsc: {
      parser: { syntax: 'typescript', tsx: true },
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
        optimizer: { globals: { vars: { 'process.env.EXPO_OS': `"${platform}"` } } },
      },
    },
  },
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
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
    [`/node_modules/(${SHIPS_UNCOMPILED.join('|')}).*\\.[jt]sx?$`]: swc(platform),
    '\\.[jt]sx?$': babel(platform),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...WRITTEN_IN_FLOW, ...SHIPS_UNCOMPILED].join('|')})`,
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
