// The services that are one or two library calls each.
import { Linking, NativeModules } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import { getCountry, getLocales } from 'react-native-localize';

const { MonotonicClockModule, PrivacyOverlayModule } = NativeModules;

const HAPTIC_TYPES = { snap: 'impactLight', select: 'selection', success: 'notificationSuccess' };

export const deviceInfo = {
  getAppVersion: () => `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
  getSystemVersion: () => `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
};

export const haptics = {
  triggerFeedback: kind => HapticFeedback.trigger(HAPTIC_TYPES[kind]),
};

export const localeProvider = {
  getLocale() {
    const [{ languageTag, languageCode }] = getLocales();
    return { languageTag, languageCode, countryCode: getCountry() };
  },
};

export const mailComposer = {
  openMailUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};

export const monotonicClock = {
  getElapsedMs: () => MonotonicClockModule.getElapsedMs(),
};

export const privacyOverlay = {
  setEnabled: isEnabled => PrivacyOverlayModule.setEnabled(isEnabled),
};
