// Replaces only native code. The adapters and each library's own JavaScript run for real.
import { rmSync } from 'node:fs';
import { createTemporaryDirectory } from '../temporary-directory';
import { createNativeModules } from './native-modules';

export const PLATFORMS = ['ios', 'android'];

const PLATFORM_CONSTANTS = {
  ios: { systemName: 'iOS', osVersion: '26.1' },
  android: { Version: 36, Release: '16' },
};

/** Sets Platform for the modules required afterwards. Jest still resolves `.ios.js` files. */
function reloadReactNative(platform) {
  jest.resetModules();
  // Under Jest, MMKV uses its own in-memory store, but it still imports its native runtime.
  jest.doMock('react-native-nitro-modules', () => ({}));
  const { NativeModules, Platform } = require('react-native');
  const platformModule = jest.requireActual(
    `react-native/Libraries/Utilities/Platform.${platform}`,
  );
  Object.defineProperties(Platform, Object.getOwnPropertyDescriptors(platformModule.default));

  const { reactNativeVersion } = NativeModules.PlatformConstants.getConstants();
  NativeModules.PlatformConstants.getConstants = () => ({
    reactNativeVersion,
    ...PLATFORM_CONSTANTS[platform],
  });
  return NativeModules;
}

/**
 * Runs the tests of a describe block as on platform. For each test, the returned object's
 * `nativeModules` have new mock functions and no stored files.
 */
export function simulatePlatform(platform) {
  const rootDirectory = createTemporaryDirectory();
  const phone = {};
  beforeAll(() => {
    phone.nativeModules = reloadReactNative(platform);
  });
  beforeEach(() => {
    rmSync(rootDirectory, { recursive: true, force: true });
    // Libraries keep a reference to their module, so each object is updated in place.
    for (const [name, members] of Object.entries(createNativeModules(platform, rootDirectory))) {
      phone.nativeModules[name] = Object.assign(phone.nativeModules[name] ?? {}, members);
    }
  });
  return phone;
}

/** As simulatePlatform, and the returned object also has the real adapters as `services`. */
export function setUpNativeServices(platform) {
  const phone = simulatePlatform(platform);
  beforeEach(async () => {
    const { createNativeServices } = require('../../src/native/create-native-services');
    phone.services = await createNativeServices();
  });
  return phone;
}

export function emitNativeEvent(eventName) {
  require('react-native').DeviceEventEmitter.emit(eventName);
}
