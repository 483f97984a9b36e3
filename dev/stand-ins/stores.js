// Stand-ins for MMKV and encrypted storage. `entries` is a Map, or an object with a Map's methods.
import { AppError } from '../../src/services/app-error';

export function assertDiskHasSpace(outcomes, target) {
  if (outcomes.disk === 'full') {
    throw new AppError('storage-full', `no space left to write '${target}'`);
  }
}

export function createKeyValueStore(entries, outcomes) {
  return {
    getString: key => entries.get(key),
    setString(key, value) {
      assertDiskHasSpace(outcomes, key);
      entries.set(key, value);
    },
    removeKey(key) {
      entries.delete(key);
    },
    listKeys: () => [...entries.keys()],
  };
}

export function createSecureStore(entries, outcomes) {
  function getEntries() {
    if (outcomes.secureStore === 'failing') {
      throw new AppError('secure-store-error', 'the secure store is unavailable');
    }
    return entries;
  }

  return {
    getItem: async key => getEntries().get(key) ?? null,
    async setItem(key, value) {
      getEntries().set(key, value);
    },
    async removeItem(key) {
      getEntries().delete(key);
    },
    clearItems: async () => getEntries().clear(),
  };
}
