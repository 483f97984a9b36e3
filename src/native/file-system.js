import * as nativeFs from '@dr.pogodin/react-native-fs';
import { createId } from '../model/create-id';
import { AppError } from '../services/app-error';
import { getFreeSpace, rethrowReadError, rethrowWriteError } from './file-errors';
import { APP_DIRECTORY, CACHE_DIRECTORY, DATA_DIRECTORY, getFileUri } from './paths';

const hasPath = path => nativeFs.exists(path).catch(rethrowReadError);

const makeDirectory = path => nativeFs.mkdir(path).catch(rethrowWriteError);

/** Android replaces an existing destination and iOS refuses it. This makes both refuse. */
export async function assertPathIsUnused(path) {
  if (await hasPath(path)) {
    throw new AppError('file-error', `'${path}' already exists`);
  }
}

async function readBase64(path, range) {
  if (!range) {
    return nativeFs.readFile(path, 'base64').catch(rethrowReadError);
  }
  // On iOS a length of 0 reads to the end of the file.
  if (range.length === 0) {
    return '';
  }
  return nativeFs.read(path, range.length, range.position, 'base64').catch(rethrowReadError);
}

async function copyFile(from, to) {
  await assertPathIsUnused(to);
  await nativeFs.copyFile(from, to).catch(rethrowWriteError);
}

async function moveFile(from, to) {
  await assertPathIsUnused(to);
  await nativeFs.moveFile(from, to).catch(rethrowWriteError);
}

async function removePath(path) {
  try {
    await nativeFs.unlink(path);
  } catch (cause) {
    if (await hasPath(path)) {
      rethrowReadError(cause);
    }
  }
}

export const fileSystem = {
  appDirectory: APP_DIRECTORY,
  cacheDirectory: CACHE_DIRECTORY,
  readBase64,
  writeBase64: (path, base64) =>
    nativeFs.writeFile(path, base64, 'base64').catch(rethrowWriteError),
  appendBase64: (path, base64) =>
    nativeFs.appendFile(path, base64, 'base64').catch(rethrowWriteError),
  getFileSize: path => nativeFs.stat(path).then(({ size }) => size, rethrowReadError),
  hasPath,
  listDirectory: path => nativeFs.readdir(path).catch(rethrowReadError),
  makeDirectory,
  copyFile,
  moveFile,
  removePath,
  getFreeSpace,
  getFileUri,
};

/** Runs at each launch, because iOS can reset the exclusion. Android's is in its manifest. */
export async function prepareDirectories() {
  await nativeFs
    .mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true })
    .catch(rethrowWriteError);
  await Promise.all([APP_DIRECTORY, CACHE_DIRECTORY].map(makeDirectory));
}

/**
 * Moves a picker's temporary file into cacheDirectory and returns its new `{ path }`. The iOS photo
 * picker also lists photos that it could not load. Those get a path with no file, so that the
 * caller reports them as unreadable and keeps the others.
 */
export async function moveToCache(temporaryPath) {
  const path = `${CACHE_DIRECTORY}/${createId()}`;
  if (await hasPath(temporaryPath)) {
    // The OS can clear the cache while a picker is in front.
    await makeDirectory(CACHE_DIRECTORY);
    await moveFile(temporaryPath, path);
  }
  return { path };
}
