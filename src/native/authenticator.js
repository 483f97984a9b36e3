import { NativeModules, Platform } from 'react-native';
import Biometrics from 'react-native-biometrics';

const { DevicePasscodeModule } = NativeModules;

const BIOMETRY_TYPES = { FaceID: 'face', TouchID: 'fingerprint', Biometrics: 'biometrics' };

const OUTCOMES_BY_ERROR_CODE = {
  // LAError: systemCancel, biometryLockout, appCancel, notInteractive.
  ios: { '-4': 'cancelled', '-8': 'locked-out', '-9': 'cancelled', '-1004': 'cancelled' },
  // BiometricPrompt: ERROR_CANCELED, ERROR_LOCKOUT, ERROR_LOCKOUT_PERMANENT.
  android: { 5: 'cancelled', 7: 'locked-out', 9: 'locked-out' },
};

function getErrorOutcome(error) {
  // On iOS the code is only in the NSError's description. On Android it comes from our patch.
  const errorCode = Platform.OS === 'ios' ? /Code=(-\d+)/.exec(error.message)?.[1] : error.code;
  return OUTCOMES_BY_ERROR_CODE[Platform.OS][errorCode] ?? 'failed';
}

async function getBiometryType() {
  const { available, biometryType } = await new Biometrics().isSensorAvailable();
  return available ? BIOMETRY_TYPES[biometryType] : null;
}

function authenticateWithPasscode({ promptMessage }) {
  return DevicePasscodeModule.confirmPasscode(promptMessage);
}

async function authenticateUser({ promptMessage, cancelLabel }) {
  // Below Android 11 the library's prompt has no passcode fallback.
  if (!(await getBiometryType())) {
    return authenticateWithPasscode({ promptMessage });
  }
  return new Biometrics({ allowDeviceCredentials: true })
    .simplePrompt({ promptMessage, cancelButtonText: cancelLabel })
    .then(({ success }) => (success ? 'success' : 'cancelled'), getErrorOutcome);
}

export const authenticator = {
  getCapabilities: async () => ({
    hasDeviceLock: await DevicePasscodeModule.hasPasscode(),
    biometryType: await getBiometryType(),
  }),
  authenticateUser,
  authenticateWithPasscode,
};
