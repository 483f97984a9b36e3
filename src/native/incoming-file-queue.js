import { utf8toString } from '@exodus/bytes/utf8.js';
import { NativeModules } from 'react-native';
import { readFileBytes } from '../services/file-bytes';
import { fileSystem } from './file-system';
import { subscribeToEvent } from './native-events';

const { IncomingFilesModule } = NativeModules;

/**
 * Reads the queue that native code fills, even before JavaScript has started. An entry is a
 * directory with `name.txt` and `document.pdf`. Its id starts with the time of arrival.
 */
export function createIncomingFileQueue() {
  const { queueDirectory } = IncomingFilesModule.getConstants();

  async function readEntry(id) {
    // An interrupted removal can leave an entry without its name, which must not block the queue.
    const name = await readFileBytes(fileSystem, `${queueDirectory}/${id}/name.txt`).then(
      utf8toString,
      () => '',
    );
    return { id, path: `${queueDirectory}/${id}/document.pdf`, name };
  }

  return {
    async listFiles() {
      if (!(await fileSystem.hasPath(queueDirectory))) {
        return [];
      }
      const ids = await fileSystem.listDirectory(queueDirectory);
      return Promise.all(ids.sort().map(readEntry));
    },
    removeFile: id => fileSystem.removePath(`${queueDirectory}/${id}`),
    subscribe: listener => subscribeToEvent(IncomingFilesModule, 'incomingFileQueued', listener),
  };
}
