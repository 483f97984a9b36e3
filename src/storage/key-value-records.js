import { decodeRecord, encodeRecord } from './record-format';

/** Returns the unencrypted record stored under key, or null. */
export function readRecord({ keyValueStore }, key) {
  const json = keyValueStore.getString(key);
  return json === undefined ? null : decodeRecord(json);
}

export function writeRecord({ keyValueStore }, key, record) {
  keyValueStore.setString(key, encodeRecord(record));
}

/** Returns what follows keyPrefix in each key that starts with it. */
export function listRecordIds({ keyValueStore }, keyPrefix) {
  const keys = keyValueStore.listKeys().filter(key => key.startsWith(keyPrefix));
  return keys.map(key => key.slice(keyPrefix.length));
}
