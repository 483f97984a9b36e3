import { AppError } from '../services/app-error';

const SCHEMA_VERSION = 1;

/** Serializes any stored record with its schema version. */
export function encodeRecord(record) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...record });
}

/** Throws 'unsupported-version' for a record that this release cannot read. */
export function decodeRecord(json) {
  const { schemaVersion, ...record } = JSON.parse(json);
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new AppError(
      'unsupported-version',
      `schemaVersion is ${schemaVersion}, expected ${SCHEMA_VERSION}`,
    );
  }
  return record;
}
