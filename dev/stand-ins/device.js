import { version } from '../../package.json';

function createMonotonicClock() {
  let offsetMs = 0;
  return {
    getElapsedMs: async () => performance.now() + offsetMs,

    /** Stand-in only: time passes. */
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Stand-ins for small device services. Each appends what it did to deviceEvents. */
export function createDeviceServices({ outcomes, getLanguageTag, deviceEvents }) {
  function recordEvent(type, value, result) {
    deviceEvents.push({ type, value });
    return result;
  }

  const hasDeviceLock = () => outcomes.passcode !== 'not set';
  const showPrompt = async method =>
    recordEvent('authentication', method, hasDeviceLock() ? outcomes[method] : 'failed');

  return {
    authenticator: {
      getCapabilities: async () => ({
        hasDeviceLock: hasDeviceLock(),
        biometryType: hasDeviceLock() ? 'face' : null,
      }),
      authenticateUser: () => showPrompt('biometrics'),
      authenticateWithPasscode: () => showPrompt('passcode'),
    },
    cameraPermission: {
      requestPermission: async () => (outcomes.camera === 'denied' ? 'denied' : 'granted'),
      openSettings: async () => recordEvent('system-settings'),
    },
    deviceInfo: { getAppVersion: () => `${version} (1)`, getSystemVersion: () => 'Preview' },
    haptics: { triggerFeedback: kind => recordEvent('haptics', kind) },
    localeProvider: {
      getLocale() {
        const { language, region } = new Intl.Locale(getLanguageTag()).maximize();
        return {
          languageTag: `${language}-${region}`,
          languageCode: language,
          countryCode: region,
        };
      },
    },
    mailComposer: {
      openMailUrl: async url => recordEvent('mail', url, outcomes.mailApp === 'installed'),
    },
    monotonicClock: createMonotonicClock(),
    privacyOverlay: { setEnabled: isEnabled => recordEvent('privacy-overlay', isEnabled) },
  };
}
