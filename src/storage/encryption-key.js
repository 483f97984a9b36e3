import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { randomBytes } from '@noble/ciphers/utils.js';
import { AppError } from '../services/app-error';
import { DOCUMENTS, getCollectionDirectory } from './document-paths';

const KEY_ITEM = 'encryption-key';
const KEY_BYTE_COUNT = 32;

// Cached, because a draft is saved as the phone locks, when the secure store may refuse a read.
const keyPromisesByServices = new WeakMap();

/** The documents directory is created after the key is stored and before any record is written. */
export function hasUsedEncryptionKey(services) {
  return services.fileSystem.hasPath(getCollectionDirectory(services, DOCUMENTS));
}

async function createEncodedKey(services) {
  if (await hasUsedEncryptionKey(services)) {
    throw new AppError('encryption-key-missing', `'${KEY_ITEM}' is missing, but records exist`);
  }
  const encodedKey = toBase64(randomBytes(KEY_BYTE_COUNT));
  await services.secureStore.setItem(KEY_ITEM, encodedKey);
  return encodedKey;
}

async function loadKey(services) {
  try {
    const encodedKey =
      (await services.secureStore.getItem(KEY_ITEM)) ?? (await createEncodedKey(services));
    await services.fileSystem.makeDirectory(getCollectionDirectory(services, DOCUMENTS));
    return fromBase64(encodedKey);
  } catch (error) {
    keyPromisesByServices.delete(services);
    throw error;
  }
}

/** Creates the key on first use. Throws 'secure-store-error' or 'encryption-key-missing'. */
export function getEncryptionKey(services) {
  if (!keyPromisesByServices.has(services)) {
    keyPromisesByServices.set(services, loadKey(services));
  }
  return keyPromisesByServices.get(services);
}
