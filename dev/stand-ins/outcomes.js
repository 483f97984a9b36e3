/** What each stand-in can be set to do. The first option is the default. */
export const OUTCOME_OPTIONS = {
  disk: ['normal', 'full'],
  secureStore: ['normal', 'failing'],
  saveShareAndPrint: ['success', 'cancelled', 'failing'],
  mailApp: ['installed', 'missing'],
  camera: ['granted', 'denied', 'unavailable'],
  scanner: ['unavailable', 'available'],
  biometrics: ['success', 'cancelled', 'failed', 'locked-out'],
  passcode: ['success', 'cancelled', 'not set'],
  store: ['success', 'cancelled', 'pending', 'slow', 'offline', 'refused', 'unavailable'],
  storeAccount: ['free', 'owns Pro'],
};

export function createDefaultOutcomes() {
  return Object.fromEntries(
    Object.entries(OUTCOME_OPTIONS).map(([name, options]) => [name, options[0]]),
  );
}
