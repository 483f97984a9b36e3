import sumBy from 'lodash/sumBy';
import { removeTemporaryPath } from './directories';

/** Creates a cache of files that removes the least recently used ones beyond maxByteCount. */
export function createFileCache(fileSystem, maxByteCount) {
  // A Map iterates in insertion order, so the first entry is the least recently used.
  const entriesByPath = new Map();

  const isWritten = path => entriesByPath.get(path)?.byteCount > 0;

  async function evictFiles(retainedPath) {
    let byteCount = sumBy([...entriesByPath.values()], 'byteCount');
    for (const [path, entry] of entriesByPath) {
      if (byteCount > maxByteCount && isWritten(path) && path !== retainedPath) {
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

  /** Resolves with path once its file exists. The asynchronous writeFile() runs on a miss. */
  async function ensureFile(path, writeFile) {
    // The OS can empty the cache directory. Another call may begin the rewrite during the check.
    if (isWritten(path) && !(await fileSystem.hasPath(path)) && isWritten(path)) {
      entriesByPath.delete(path);
    }
    const entry = entriesByPath.get(path) ?? { byteCount: 0 };
    entriesByPath.delete(path);
    entriesByPath.set(path, entry);
    entry.promise ??= fillEntry(entry, path, writeFile);
    return entry.promise;
  }

  return { ensureFile, hasFile: path => entriesByPath.has(path) };
}
