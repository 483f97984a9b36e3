import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import * as database from 'idb-keyval';
import { AppError } from '../../src/services/app-error';
import { assertDiskHasSpace } from '../stand-ins/stores';

const DIRECTORY = 'directory';
const FREE_SPACE_BYTES = 8e9;

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/** A file system in memory, written through to IndexedDB. An entry is bytes or DIRECTORY. */
export async function createBrowserFileSystem(outcomes) {
  const entries = new Map([
    ['/app', DIRECTORY],
    ['/cache', DIRECTORY],
    ...(await database.entries()),
  ]);
  const urisByBytes = new WeakMap();

  function getEntry(path) {
    if (!entries.has(path)) {
      throw new AppError('file-not-found', `'${path}' does not exist`);
    }
    return entries.get(path);
  }

  function storeEntries(newEntries) {
    newEntries.forEach(([path, entry]) => entries.set(path, entry));
    return database.setMany(newEntries);
  }

  async function writeBytes(path, bytes) {
    getEntry(getParentPath(path));
    assertDiskHasSpace(outcomes, path);
    await storeEntries([[path, bytes]]);
  }

  function assertMissing(path) {
    if (entries.has(path)) {
      throw new AppError('file-error', `'${path}' already exists`);
    }
  }

  const listTree = root => [...entries.keys()].filter(path => `${path}/`.startsWith(`${root}/`));

  function removePath(root) {
    const paths = listTree(root);
    paths.forEach(path => entries.delete(path));
    return database.delMany(paths);
  }

  async function makeDirectory(path) {
    if (path !== '' && !entries.has(path)) {
      await makeDirectory(getParentPath(path));
      await storeEntries([[path, DIRECTORY]]);
    }
  }

  return {
    appDirectory: '/app',
    cacheDirectory: '/cache',
    readBase64: async (path, { position = 0, length = Infinity } = {}) =>
      toBase64(getEntry(path).subarray(position, position + length)),
    writeBase64: async (path, base64) => writeBytes(path, fromBase64(base64)),
    appendBase64: async (path, base64) =>
      writeBytes(path, concatBytes(getEntry(path), fromBase64(base64))),
    getFileSize: async path => getEntry(path).length,
    hasPath: async path => entries.has(path),
    async listDirectory(directory) {
      getEntry(directory);
      return [...entries.keys()]
        .filter(path => getParentPath(path) === directory)
        .map(path => path.slice(directory.length + 1));
    },
    makeDirectory,
    async copyFile(from, to) {
      assertMissing(to);
      await writeBytes(to, getEntry(from));
    },
    async moveFile(from, to) {
      getEntry(from);
      getEntry(getParentPath(to));
      assertMissing(to);
      const movedEntries = listTree(from).map(path => [
        to + path.slice(from.length),
        entries.get(path),
      ]);
      await Promise.all([storeEntries(movedEntries), removePath(from)]);
    },
    removePath,
    getFreeSpace: async () => (outcomes.disk === 'full' ? 0 : FREE_SPACE_BYTES),
    getFileUri(path) {
      const bytes = entries.get(path) ?? new Uint8Array();
      if (!urisByBytes.has(bytes)) {
        urisByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
      }
      return urisByBytes.get(bytes);
    },
  };
}
