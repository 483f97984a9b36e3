// Stored outside the encrypted draft, so that a launch can read it before its first render.
import { readRecord, writeRecord } from './key-value-records';

const GUEST_SIGNING_KEY = 'guest-signing';

export const INITIAL_GUEST_SIGNING = { documentId: null, signerId: null };

/** signerId is not stored: after a relaunch, the signer confirms their name again. */
export function readGuestSigning(services) {
  return { ...INITIAL_GUEST_SIGNING, ...readRecord(services, GUEST_SIGNING_KEY) };
}

export function writeGuestDocumentId(services, documentId) {
  writeRecord(services, GUEST_SIGNING_KEY, { documentId });
}

export function removeGuestDocumentId({ keyValueStore }) {
  keyValueStore.removeKey(GUEST_SIGNING_KEY);
}
