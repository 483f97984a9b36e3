import { fromBase64 } from '@exodus/bytes/base64.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

/** The most that crosses the base64 file interface in one call. */
export const CHUNK_BYTES = 384 * 1024;

/** Reads ranges of a file. Positions count from origin, and a range is cut at the file's end. */
export async function openInputFile(fileSystem, path, origin = 0) {
  const size = (await fileSystem.getFileSize(path)) - origin;

  /** Returns the base64 of at most CHUNK_BYTES from start. */
  function readChunk(start, end) {
    const length = Math.min(end - start, CHUNK_BYTES);
    return fileSystem.readBase64(path, { position: origin + start, length });
  }

  async function readBytes(start, end) {
    const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      bytes.set(fromBase64(await readChunk(start + offset, start + bytes.length)), offset);
    }
    return bytes;
  }

  return {
    size,
    readChunk,
    readBytes,
    readText: async (start, end) => latin1toString(await readBytes(start, end)),
    hasPosition: position => Number.isInteger(position) && position >= 0 && position < size,
  };
}
