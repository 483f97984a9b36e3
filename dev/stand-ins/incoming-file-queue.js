import { createId } from '../../src/model/create-id';

/** Keeps each received file as `<id>/<name>` in queueDirectory, so the queue survives a relaunch. */
export function createIncomingFileQueue(fileSystem, queueDirectory) {
  const listeners = new Set();
  let receivedCount = 0;

  async function listFilesWithId(id) {
    const encodedNames = await fileSystem.listDirectory(`${queueDirectory}/${id}`);
    return encodedNames.map(encodedName => ({
      id,
      name: decodeURIComponent(encodedName),
      path: `${queueDirectory}/${id}/${encodedName}`,
    }));
  }

  return {
    async listFiles() {
      const ids = (await fileSystem.hasPath(queueDirectory))
        ? await fileSystem.listDirectory(queueDirectory)
        : [];
      return (await Promise.all(ids.sort().map(listFilesWithId))).flat();
    },
    removeFile: id => fileSystem.removePath(`${queueDirectory}/${id}`),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Stand-in only: another app sends a file to Inkfield. */
    async receiveFile(name, base64) {
      receivedCount += 1;
      const directory = `${queueDirectory}/${Date.now()}-${receivedCount}-${createId()}`;
      await fileSystem.makeDirectory(directory);
      await fileSystem.writeBase64(`${directory}/${encodeURIComponent(name)}`, base64);
      listeners.forEach(listener => listener());
    },
  };
}
