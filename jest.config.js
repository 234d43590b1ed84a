const ES_MODULE_PACKAGES = [
  '@actual-app/crdt',
  '@expo',
  '@noble',
  '@react-native',
  '@shopify/flash-list',
  'arktype',
  'd3-',
  'expo',
  'fast-check',
  'internmap',
  'pure-rand',
  'kysely',
  'react-native',
  'sonner-native',
  'standard-navigation',
  'uuid',
];

const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'] }];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

// A .test.ts file runs under Node. A .test.tsx file runs under both phone presets.
module.exports = {
  // The first screen test of a worker loads React Native, which takes most of a minute with a cold cache.
  testTimeout: 180_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]s$': babelTransform },
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.test.tsx'],
      transform: { '\\.mjs$': babelTransform },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/support/screen-setup.ts'],
    })),
  ],
};
