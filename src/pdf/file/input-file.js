/* global atob */

/** The most that crosses the base64 file interface in one call. */
export const CHUNK_BYTES = 384 * 1024;

/** Reads ranges of a file. Positions count from origin, and a range is cut at the file's end. */
export async function openInputFile(fileSystem, path, origin = 0) {
  const size = (await fileSystem.getFileSize(path)) - origin;

  /** Returns the base64 of at most CHUNK_BYTES from start. */
  function readChunk(start, end) {
    const length = Math.min(end - start, size - start, CHUNK_BYTES);
    return fileSystem.readBase64(path, { position: origin + start, length });
  }

  /** Returns Latin-1 text. */
  async function readText(start, end) {
    let text = '';
    for (let position = start; position < Math.min(end, size); position += CHUNK_BYTES) {
      text += atob(await readChunk(position, end));
    }
    return text;
  }

  return {
    size,
    readChunk,
    readText,
    hasPosition: position => Number.isInteger(position) && position >= 0 && position < size,
  };
}

/** Each read is a round trip to native code, so a file that fits in one chunk is read only once. */
export async function preloadSmallFile(file) {
  if (file.size > CHUNK_BYTES) {
    return file;
  }
  const text = await file.readText(0, file.size);
  return { ...file, readText: (start, end) => text.slice(start, end) };
}
