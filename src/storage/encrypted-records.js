// A record is a directory of numbered generations, of which the highest counts. A generation gets
// its number only when it is complete, so an interrupted write leaves the previous one current.
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import memoize from 'lodash/memoize';
import { deflateRaw, inflateRaw } from 'pako';
import { AppError } from '../services/app-error';
import { readFileBytes, writeFileBytes } from '../services/file-bytes';
import { createTaskQueue } from '../services/task-queue';
import { listEntryNames, removeTemporaryPath } from './directories';
import { getCollectionDirectory, STAGING } from './document-paths';
import { getEncryptionKey } from './encryption-key';
import { decodeRecord, encodeRecord } from './record-format';

const createCipher = managedNonce(xchacha20poly1305);
// Keyed by services.
const getRecordQueue = memoize(createTaskQueue);

function encryptRecord(key, record) {
  const compressedBytes = deflateRaw(utf8fromStringLoose(encodeRecord(record)), { level: 1 });
  return createCipher(key).encrypt(compressedBytes);
}

function decryptJson(key, bytes, path) {
  try {
    return utf8toString(inflateRaw(createCipher(key).decrypt(bytes)));
  } catch (cause) {
    throw new AppError('damaged-record', `cannot decrypt '${path}': ${cause}`, { cause });
  }
}

async function removeGenerations(fileSystem, directory, generations) {
  for (const generation of generations) {
    await removeTemporaryPath(fileSystem, `${directory}/${generation}`);
  }
}

/** Runs operation(directory, generations) exclusively. generations is in ascending order. */
function accessRecord(services, relativePath, operation) {
  const directory = `${services.fileSystem.appDirectory}/${relativePath}`;
  const enqueueTask = getRecordQueue(services);
  return enqueueTask(async () => {
    const names = await listEntryNames(services.fileSystem, directory);
    const generations = names.map(Number).filter(Number.isInteger);
    generations.sort((first, second) => first - second);
    return operation(directory, generations);
  });
}

/** Returns null for a missing record. Throws 'damaged-record' or 'unsupported-version'. */
export function readEncryptedRecord(services, relativePath) {
  return accessRecord(services, relativePath, async (directory, generations) => {
    if (generations.length === 0) {
      return null;
    }
    const path = `${directory}/${generations.at(-1)}`;
    const bytes = await readFileBytes(services.fileSystem, path);
    const record = decodeRecord(decryptJson(await getEncryptionKey(services), bytes, path));
    await removeGenerations(services.fileSystem, directory, generations.slice(0, -1));
    return record;
  });
}

export function writeEncryptedRecord(services, relativePath, record) {
  const { fileSystem } = services;
  return accessRecord(services, relativePath, async (directory, generations) => {
    const bytes = encryptRecord(await getEncryptionKey(services), record);
    const stagedPath = `${getCollectionDirectory(services, STAGING)}/record`;
    await fileSystem.makeDirectory(getCollectionDirectory(services, STAGING));
    await writeFileBytes(fileSystem, stagedPath, bytes);
    await fileSystem.makeDirectory(directory);
    await fileSystem.moveFile(stagedPath, `${directory}/${(generations.at(-1) ?? 0) + 1}`);
    await removeGenerations(fileSystem, directory, generations);
  });
}

export function removeEncryptedRecord(services, relativePath) {
  return accessRecord(services, relativePath, directory =>
    services.fileSystem.removePath(directory),
  );
}
