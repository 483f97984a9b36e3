import sumBy from 'lodash/sumBy';
import { removeTemporaryPath } from './directories';

/** Creates a cache of files that removes the least recently used ones beyond maxByteCount. */
export function createFileCache(fileSystem, maxByteCount) {
  // A Map iterates in insertion order, so the first entry is the least recently used.
  const entriesByPath = new Map();

  async function evictFiles(retainedPath) {
    let byteCount = sumBy([...entriesByPath.values()], 'byteCount');
    for (const [path, entry] of entriesByPath) {
      if (byteCount > maxByteCount && entry.byteCount > 0 && path !== retainedPath) {
        byteCount -= entry.byteCount;
        entriesByPath.delete(path);
        await removeTemporaryPath(fileSystem, path);
      }
    }
  }

  async function fillEntry(entry, path, writeFile) {
    try {
      await writeFile();
      entry.byteCount = await fileSystem.getFileSize(path);
    } catch (error) {
      entriesByPath.delete(path);
      throw error;
    }
    await evictFiles(path);
    return path;
  }

  return {
    hasFile: path => entriesByPath.has(path),

    /** Resolves with path once its file exists. The asynchronous writeFile() runs on a miss. */
    ensureFile(path, writeFile) {
      const entry = entriesByPath.get(path) ?? { byteCount: 0 };
      entriesByPath.delete(path);
      entriesByPath.set(path, entry);
      entry.promise ??= fillEntry(entry, path, writeFile);
      return entry.promise;
    },
  };
}
