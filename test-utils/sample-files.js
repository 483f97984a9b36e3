import { SAMPLE_DOCUMENTS } from '../dev/samples/sample-documents';

/** Resolves with `{ name, bytes }`. file is one already, or a key of SAMPLE_DOCUMENTS. */
export async function resolveSampleFile(file) {
  if (typeof file !== 'string') {
    return file;
  }
  const { fileName, buildBytes } = SAMPLE_DOCUMENTS[file];
  return { name: fileName, bytes: await buildBytes() };
}
