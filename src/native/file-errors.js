import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { wrapNativeError } from './native-error';

// A file system refuses writes before its reported free space reaches zero.
const FULL_DISK_THRESHOLD_BYTES = 50 * 1024 * 1024;

// Cocoa's codes are 640 for a full volume, and 4 and 260 for a missing file.
const FULL_DISK_PATTERN = /ENOSPC|NSCocoaErrorDomain:640\b/;
const MISSING_FILE_PATTERN = /ENOENT|NSCocoaErrorDomain:(4|260)\b|does not exist|FileNotFound/;

const matchesError = (pattern, { code, message }) => pattern.test(`${code} ${message}`);

export async function getFreeSpace() {
  const { freeSpace } = await getFSInfo().catch(rethrowReadError);
  return freeSpace;
}

/** iOS reports some writes to a full disk as ENOENT, so the free space is checked as well. */
async function isFullDiskError(error) {
  return (
    matchesError(FULL_DISK_PATTERN, error) || (await getFreeSpace()) < FULL_DISK_THRESHOLD_BYTES
  );
}

export function rethrowReadError(cause) {
  const code = matchesError(MISSING_FILE_PATTERN, cause) ? 'file-not-found' : 'file-error';
  throw wrapNativeError(code, cause);
}

export async function rethrowWriteError(cause) {
  if (await isFullDiskError(cause)) {
    throw wrapNativeError('storage-full', cause);
  }
  rethrowReadError(cause);
}

export async function rethrowPickerError(cause) {
  throw wrapNativeError((await isFullDiskError(cause)) ? 'storage-full' : 'picker-error', cause);
}
