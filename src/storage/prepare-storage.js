import { clearDirectory } from './directories';
import { getCollectionDirectory, STAGING } from './document-paths';
import { getEncryptionKey, hasUsedEncryptionKey } from './encryption-key';
import { removeUnusedPhotos } from './unfinished-photos';

// On iOS, secure items outlive an uninstall.
async function clearPreviousInstallation(services) {
  const hasKeyValueRecords = services.keyValueStore.listKeys().length > 0;
  if (!hasKeyValueRecords && !(await hasUsedEncryptionKey(services))) {
    await services.secureStore.clearItems();
  }
}

/** Removes the temporary files of the previous launch and loads the encryption key. */
export async function prepareStorage(services) {
  const { fileSystem } = services;
  const stagingDirectory = getCollectionDirectory(services, STAGING);
  await clearPreviousInstallation(services);
  // A temporary file that cannot be removed must not keep the user from their documents.
  await Promise.allSettled([
    clearDirectory(fileSystem, fileSystem.cacheDirectory),
    clearDirectory(fileSystem, stagingDirectory),
    removeUnusedPhotos(services),
  ]);
  await fileSystem.makeDirectory(stagingDirectory);
  await getEncryptionKey(services);
}
