import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { assertDiskHasSpace } from '../dev/stand-ins/stores';
import { AppError } from '../src/services/app-error';

const FREE_SPACE_BYTES = 8e9;

/** Makes a synchronous operation asynchronous, with the error codes of the service's contract. */
function adaptOperation(operation) {
  return async (...args) => {
    try {
      return operation(...args);
    } catch (cause) {
      if (cause instanceof AppError) {
        throw cause;
      }
      throw new AppError(cause.code === 'ENOENT' ? 'file-not-found' : 'file-error', cause.message, {
        cause,
      });
    }
  };
}

function readBase64(path, range) {
  if (!range) {
    return fs.readFileSync(path, 'base64');
  }
  const descriptor = fs.openSync(path);
  try {
    const buffer = Buffer.allocUnsafe(range.length);
    return buffer.toString(
      'base64',
      0,
      fs.readSync(descriptor, buffer, 0, range.length, range.position),
    );
  } finally {
    fs.closeSync(descriptor);
  }
}

function moveFile(from, to) {
  if (fs.existsSync(to)) {
    throw new AppError('file-error', `'${to}' already exists`);
  }
  fs.renameSync(from, to);
}

/** The fileSystem service on real files below rootDirectory. */
export function createNodeFileSystem(rootDirectory, outcomes = {}) {
  const appDirectory = `${rootDirectory}/app`;
  const cacheDirectory = `${rootDirectory}/cache`;
  const makeDirectory = path => {
    fs.mkdirSync(path, { recursive: true });
  };
  [appDirectory, cacheDirectory].forEach(makeDirectory);

  function appendBase64(path, base64) {
    assertDiskHasSpace(outcomes, path);
    fs.appendFileSync(path, base64, 'base64');
  }

  return {
    appDirectory,
    cacheDirectory,
    readBase64: adaptOperation(readBase64),
    writeBase64: adaptOperation((path, base64) => {
      // As on a phone, the file is truncated before a full disk fails the write.
      fs.writeFileSync(path, '');
      appendBase64(path, base64);
    }),
    appendBase64: adaptOperation(appendBase64),
    getFileSize: adaptOperation(path => fs.statSync(path).size),
    hasPath: adaptOperation(fs.existsSync),
    listDirectory: adaptOperation(path => [...fs.readdirSync(path)]),
    makeDirectory: adaptOperation(makeDirectory),
    copyFile: adaptOperation((from, to) => {
      assertDiskHasSpace(outcomes, to);
      fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL);
    }),
    moveFile: adaptOperation(moveFile),
    removePath: adaptOperation(path => fs.rmSync(path, { recursive: true, force: true })),
    getFreeSpace: async () => (outcomes.disk === 'full' ? 0 : FREE_SPACE_BYTES),
    getFileUri: path => pathToFileURL(path).href,
  };
}
