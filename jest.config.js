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

/** Runs the phone app's tests. vitest.config.mts runs the server's. */
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests/acceptance'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transform: {
    '\\.(m?js|tsx?)$': 'babel-jest',
    '\\.(jpg|png|ttf|wav|mp3)$':
      '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  // On a slow machine, a download or the first render with a cold transform
  // cache takes minutes: React Native requires its components on first use.
  testTimeout: 300_000,
};
