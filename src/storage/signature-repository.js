// Each signature is its own secureStore item. That store cannot list its keys, so an index of ids
// is kept beside it. An id is added before its item and removed after it, so that an interruption
// never leaves a signature that the user cannot see and delete.
import without from 'lodash/without';
import { readRecord, writeRecord } from './key-value-records';
import { decodeRecord, encodeRecord } from './record-format';

const INDEX_KEY = 'signature-index';

const getItemKey = signatureId => `signature-${signatureId}`;
const readSignatureIds = services => readRecord(services, INDEX_KEY)?.signatureIds ?? [];

/** Returns the saved signatures and initials, newest first. */
export async function readSignatures(services) {
  const items = await Promise.all(
    readSignatureIds(services).map(id => services.secureStore.getItem(getItemKey(id))),
  );
  return items.filter(item => item !== null).map(decodeRecord);
}

export async function writeSignature(services, signature) {
  writeRecord(services, INDEX_KEY, { signatureIds: [signature.id, ...readSignatureIds(services)] });
  await services.secureStore.setItem(getItemKey(signature.id), encodeRecord(signature));
}

export async function removeSignature(services, signatureId) {
  await services.secureStore.removeItem(getItemKey(signatureId));
  writeRecord(services, INDEX_KEY, {
    signatureIds: without(readSignatureIds(services), signatureId),
  });
}
