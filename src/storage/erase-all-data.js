import { clearDirectory } from './directories';
import { ENTITLEMENT_KEY } from './entitlement-repository';

/**
 * Removes everything but the entitlement. The encryption key goes last, so an interruption leaves
 * no record that cannot be read.
 */
export async function eraseAllData(services) {
  const { fileSystem, incomingFileQueue, keyValueStore, secureStore } = services;
  for (const { id } of await incomingFileQueue.listFiles()) {
    await incomingFileQueue.removeFile(id);
  }
  await clearDirectory(fileSystem, fileSystem.cacheDirectory);
  await clearDirectory(fileSystem, fileSystem.appDirectory);
  keyValueStore
    .listKeys()
    .filter(key => key !== ENTITLEMENT_KEY)
    .forEach(key => keyValueStore.removeKey(key));
  await secureStore.clearItems();
}
