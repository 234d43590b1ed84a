/** Packages that are published only as ES modules. */
const ES_MODULE_PACKAGES =
  '@actual-app/crdt|@exodus/bytes|@formatjs|@noble|@zip.js|arktype|d3-|dom-serializer|domelementtype|domhandler|domutils|entities|fast-check|htmlparser2|internmap|marked|pure-rand|uuid';
const REACT_NATIVE_PACKAGES = '@?expo|@?react-native|@shopify/flash-list|sonner-native|standard-navigation';

const ESBUILD_TRANSFORMER = '<rootDir>/test/support/esbuild-transformer.js';

/**
 * The presets' Babel is ten times slower than esbuild, so it keeps only the files that need its plugins: Flow types,
 * native component specs, worklets, widget layouts, and the hoisting of `jest.mock` in tests.
 */
const ESBUILD_PATTERNS = [
  '\\.mjs$',
  `/node_modules/(${ES_MODULE_PACKAGES}|@shopify/flash-list|expo-router).*\\.js$`,
  '/node_modules/react-native-reanimated/(?!.*/hook/).*\\.js$',
  '/node_modules/react-native-svg/(?!.*/fabric/).*\\.js$',
  '^(?!.*(/node_modules/|/src/platform/|\\.test\\.)).*\\.tsx?$',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/fail-on-console.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES}|${REACT_NATIVE_PACKAGES})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** A screen test runs as iOS. Acceptance checks and tests of code that branches by platform also run as Android. */
const SCREEN_TESTS_BY_PLATFORM = {
  ios: ['**/*.test.tsx', '!**/*.android.test.tsx'],
  android: ['<rootDir>/test/acceptance/*.test.tsx', '**/*.{platforms,android}.test.tsx'],
};

// A .test.ts file runs under Node, and a .test.tsx file under a phone preset.
module.exports = {
  // The first screen test of a worker transforms React Native when the cache is empty.
  testTimeout: 180_000,
  testSequencer: '<rootDir>/test/support/test-sequencer.js',
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  // A worker that has run a hundred files needs more than the default 500 ms to release its memory and exit.
  workerGracefulExitTimeout: 10_000,
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ESBUILD_TRANSFORMER },
    },
    ...Object.entries(SCREEN_TESTS_BY_PLATFORM).map(([platform, testMatch]) => ({
      ...sharedOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch,
      transform: {
        [ESBUILD_PATTERNS.join('|')]: [ESBUILD_TRANSFORMER, { define: { 'process.env.EXPO_OS': `"${platform}"` } }],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, '<rootDir>/test/support/screen-setup.ts'],
    })),
  ],
};
