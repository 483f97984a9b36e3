import { createMMKV } from 'react-native-mmkv';
import { wrapNativeError } from './native-error';
import { KEY_VALUE_DIRECTORY } from './paths';

// MMKV fails when it cannot create or extend its file, and gives no reason.
function runWrite(write) {
  try {
    return write();
  } catch (cause) {
    throw wrapNativeError('storage-full', cause);
  }
}

/** Call this after prepareDirectories, so that MMKV's file is never outside the backup exclusion. */
export function createKeyValueStore() {
  const storage = runWrite(() =>
    createMMKV({
      id: 'inkfield',
      path: KEY_VALUE_DIRECTORY,
      // By default MMKV discards every entry after a checksum error.
      recoveryStrategy: 'recover-on-error',
    }),
  );
  return {
    getString: key => storage.getString(key),
    setString: (key, value) => runWrite(() => storage.set(key, value)),
    removeKey(key) {
      storage.remove(key);
    },
    listKeys: () => storage.getAllKeys(),
  };
}
