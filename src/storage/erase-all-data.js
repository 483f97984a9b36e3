import { ENTITLEMENT_KEY } from './entitlement-repository';

async function emptyDirectory(fileSystem, directory) {
  for (const name of await fileSystem.listDirectory(directory)) {
    await fileSystem.removePath(`${directory}/${name}`);
  }
}

/**
 * Removes everything but the entitlement. The encryption key goes last, so an interruption leaves
 * no record that cannot be read.
 */
export async function eraseAllData(services) {
  const { fileSystem, incomingFileQueue, keyValueStore, secureStore } = services;
  for (const { id } of await incomingFileQueue.listFiles()) {
    await incomingFileQueue.removeFile(id);
  }
  await emptyDirectory(fileSystem, fileSystem.cacheDirectory);
  await emptyDirectory(fileSystem, fileSystem.appDirectory);
  keyValueStore
    .listKeys()
    .filter(key => key !== ENTITLEMENT_KEY)
    .forEach(key => keyValueStore.removeKey(key));
  await secureStore.clearItems();
}
