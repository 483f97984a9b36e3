import EncryptedStorage from 'react-native-encrypted-storage';
import { rethrowWithCode } from './native-error';

const KEYCHAIN_ITEM_NOT_FOUND = '-25300';

const rethrowStoreError = rethrowWithCode('secure-store-error');

export const secureStore = {
  // iOS resolves a missing item as undefined.
  getItem: key => EncryptedStorage.getItem(key).then(value => value ?? null, rethrowStoreError),

  async setItem(key, value) {
    await EncryptedStorage.setItem(key, value).catch(rethrowStoreError);
  },

  async removeItem(key) {
    try {
      await EncryptedStorage.removeItem(key);
    } catch (cause) {
      if (cause.code !== KEYCHAIN_ITEM_NOT_FOUND) {
        rethrowStoreError(cause);
      }
    }
  },

  clearItems: () => EncryptedStorage.clear().catch(rethrowStoreError),
};
