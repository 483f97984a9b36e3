// These packages need the React Native Babel preset.
const REACT_NATIVE_PACKAGES = '(jest-)?react-native[^/]*|@react-native[^/]*|@gorhom|@dr.pogodin';
// These need only their ES modules converted, which is several times faster.
const ES_MODULE_PACKAGES =
  '@react-navigation|@shopify|@noble|@exodus|@reduxjs|@hookform|immer|react-redux';
const MODULES_ONLY_TRANSFORM = ['babel-jest', require('./test-utils/node-babel-options')];

// Tests in these directories need React Native or Skia. The rest run faster in plain Node.
const REACT_NATIVE_TESTS = '/__tests__/(canvas|components|imaging|native|screens)/';

const commonConfig = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  transformIgnorePatterns: [
    `node_modules/(?!(${REACT_NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})/)`,
    // React's renderer is large and already compiled.
    '/Renderer/implementations/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test-utils/fail-on-console.js'],
};

module.exports = {
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  testSequencer: '<rootDir>/test-utils/test-sequencer.js',
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testRegex: '/__tests__/.*\\.test\\.js$',
      testPathIgnorePatterns: ['/node_modules/', REACT_NATIVE_TESTS],
      transform: { '\\.js$': MODULES_ONLY_TRANSFORM },
    },
    {
      ...commonConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testRegex: `${REACT_NATIVE_TESTS}.*\\.test\\.js$`,
      testEnvironment: '<rootDir>/test-utils/skia-environment.js',
      transform: { [`node_modules/(${ES_MODULE_PACKAGES})/.*\\.js$`]: MODULES_ONLY_TRANSFORM },
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: {
        // Metro loads this entry. The worklets plugin misses the callbacks of the CommonJS build.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/react-native-skia/jestSetup',
        '<rootDir>/test-utils/set-up-react-native.js',
      ],
    },
  ],
};
