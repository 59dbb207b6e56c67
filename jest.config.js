const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@?firebase',
  '@sentry',
  '@shopify/flash-list',
  'mobx[^/]*',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

const SHARED_OPTIONS = {
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  // Lists, navigators and animations render from their own timers, which
  // on real time would run at a different step of a test in each run.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['clearImmediate', 'nextTick', 'queueMicrotask', 'setImmediate'],
  },
  transform: {
    '\\.(m?js|tsx?)$': 'babel-jest',
    '\\.(jpg|png|ttf|wav|mp3)$':
      '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

/** Runs the phone app's tests. vitest.config.mts runs the server's. */
module.exports = {
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'unit',
      roots: ['<rootDir>/src'],
    },
    {
      ...SHARED_OPTIONS,
      displayName: 'acceptance',
      roots: ['<rootDir>/tests/acceptance'],
      setupFiles: [
        ...SHARED_OPTIONS.setupFiles,
        '<rootDir>/tests/support/disableKeepAlive.ts',
      ],
    },
  ],
  // On a slow machine, a download or the first render with a cold transform
  // cache takes minutes: React Native requires its components on first use.
  testTimeout: 300_000,
};
