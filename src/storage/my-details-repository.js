import omit from 'lodash/omit';
import { EMPTY_DETAILS, SECRET_DETAIL_KEYS } from '../model/my-details';
import { readRecord, writeRecord } from './key-value-records';
import { decodeRecord, encodeRecord } from './record-format';

const MY_DETAILS_KEY = 'my-details';

const getSecretItemKey = key => `${MY_DETAILS_KEY}/${key}`;

export async function readMyDetails(services) {
  const details = { ...EMPTY_DETAILS, ...readRecord(services, MY_DETAILS_KEY) };
  for (const key of SECRET_DETAIL_KEYS) {
    const json = await services.secureStore.getItem(getSecretItemKey(key));
    details[key] = json === null ? '' : decodeRecord(json).value;
  }
  return details;
}

/** Rewrites only the secrets that changed, because an interrupted write can lose the old value. */
export async function writeMyDetails(services, details) {
  const storedDetails = await readMyDetails(services);
  writeRecord(services, MY_DETAILS_KEY, omit(details, SECRET_DETAIL_KEYS));
  for (const key of SECRET_DETAIL_KEYS) {
    if (details[key] !== storedDetails[key]) {
      await services.secureStore.setItem(
        getSecretItemKey(key),
        encodeRecord({ value: details[key] }),
      );
    }
  }
}
