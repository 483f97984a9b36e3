import { decodeRecord, encodeRecord } from './record-format';

/** Returns the unencrypted record stored under key, or null. */
export function readRecord({ keyValueStore }, key) {
  const json = keyValueStore.getString(key);
  return json === undefined ? null : decodeRecord(json);
}

export function writeRecord({ keyValueStore }, key, record) {
  keyValueStore.setString(key, encodeRecord(record));
}
