const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@dr.pogodin',
  '@noble',
  '@exodus',
  '@reduxjs',
  '@hookform',
  'immer',
  'react-redux',
];

// Tests in these directories need React Native or Skia. The rest run faster in plain Node.
const REACT_NATIVE_TESTS = '/__tests__/(canvas|components|imaging|native|screens)/';

const commonConfig = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test-utils/fail-on-console.js'],
};

module.exports = {
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testRegex: '/__tests__/.*\\.test\\.js$',
      testPathIgnorePatterns: ['/node_modules/', REACT_NATIVE_TESTS],
      transform: { '\\.js$': ['babel-jest', require('./test-utils/node-babel-options')] },
    },
    {
      ...commonConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testRegex: `${REACT_NATIVE_TESTS}.*\\.test\\.js$`,
      testEnvironment: '<rootDir>/test-utils/skia-environment.js',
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
