import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

/** Excluded from backup. It holds the two directories below. */
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/inkfield`;
export const APP_DIRECTORY = `${DATA_DIRECTORY}/app`;

/** Outside APP_DIRECTORY, so that erasing that directory leaves MMKV's mapped file in place. */
export const KEY_VALUE_DIRECTORY = `${DATA_DIRECTORY}/key-value`;

export const CACHE_DIRECTORY = `${CachesDirectoryPath}/inkfield`;

export function getFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getUriPath(fileUri) {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function splitPath(path) {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, separatorIndex), fileName: path.slice(separatorIndex + 1) };
}
