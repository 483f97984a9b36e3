const { default: DefaultSequencer } = require('@jest/test-sequencer');
const partition = require('lodash/partition');

const isReactNativeTest = test => test.context.config.displayName.name === 'react-native';

/**
 * With a cold cache, the first React Native test spends most of a minute compiling libraries. The
 * Node tests run beside it, since a second React Native test would compile the same files again.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const [reactNativeTests, nodeTests] = partition(super.sort(tests), isReactNativeTest);
    return [...reactNativeTests.slice(0, 1), ...nodeTests, ...reactNativeTests.slice(1)];
  }
};
