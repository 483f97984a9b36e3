import { INITIAL_ENTITLEMENT } from '../model/entitlement';
import { readRecord, writeRecord } from './key-value-records';

export const ENTITLEMENT_KEY = 'entitlement';

export function readEntitlement(services) {
  return readRecord(services, ENTITLEMENT_KEY) ?? INITIAL_ENTITLEMENT;
}

export function writeEntitlement(services, entitlement) {
  writeRecord(services, ENTITLEMENT_KEY, entitlement);
}
