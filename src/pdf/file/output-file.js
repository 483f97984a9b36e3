/* global btoa */
import { CHUNK_BYTES } from './input-file';

class OutputFile {
  constructor(fileSystem, path) {
    this.fileSystem = fileSystem;
    this.path = path;
    this.bufferedText = '';
    this.position = 0;
  }

  /** Buffers Latin-1 text: one character is one byte. */
  writeText(text) {
    this.bufferedText += text;
    this.position += text.length;
  }

  isBufferFull() {
    return this.bufferedText.length >= CHUNK_BYTES;
  }

  async flushBuffer() {
    const base64 = btoa(this.bufferedText);
    this.bufferedText = '';
    await this.fileSystem.appendBase64(this.path, base64);
  }

  /** Copies a FileStream's data from file to file. It stays base64, so JavaScript never decodes it. */
  async copyFileStream({ file, start, end }, task) {
    await this.flushBuffer();
    for (let position = start; position < end; position += CHUNK_BYTES) {
      await this.fileSystem.appendBase64(this.path, await file.readChunk(position, end));
      await task.yieldIfDue();
    }
    this.position += end - start;
  }
}

/** Calls writeContents with an OutputFile. outputPath appears only once the file is complete. */
export async function writeOutputFile(fileSystem, outputPath, writeContents) {
  const partialPath = `${outputPath}.partial`;
  try {
    await fileSystem.writeBase64(partialPath, '');
    const output = new OutputFile(fileSystem, partialPath);
    await writeContents(output);
    await output.flushBuffer();
    await fileSystem.removePath(outputPath);
    await fileSystem.moveFile(partialPath, outputPath);
  } catch (error) {
    await fileSystem.removePath(partialPath);
    throw error;
  }
}
