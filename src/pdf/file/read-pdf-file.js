import { PDFDict, PDFRef } from 'pdf-lib';
import { AppError } from '../../services/app-error';
import { ObjectStore } from '../objects/object-store';
import { copyDict } from '../objects/object-builders';
import { getDict, getEntry } from '../objects/pdf-values';
import { assertWithinLimit, rethrowAppError } from '../pdf-errors';
import { readCrossReference } from './cross-reference';
import { addCompressedEntries, scanCrossReference } from './cross-reference-recovery';
import { openInputFile, preloadSmallFile } from './input-file';
import { loadObjects } from './object-loader';

const HEADER_SEARCH_BYTES = 4096;

/** Offsets in a PDF count from its header, which other bytes may precede. */
async function openAtHeader(fileSystem, path) {
  const file = await preloadSmallFile(await openInputFile(fileSystem, path));
  const headerOffset = (await file.readText(0, HEADER_SEARCH_BYTES)).indexOf('%PDF-');
  if (headerOffset === -1) {
    throw new AppError('not-pdf', `no %PDF- header in the first ${HEADER_SEARCH_BYTES} bytes`);
  }
  assertWithinLimit('fileSize', file.size);
  return headerOffset === 0 ? file : openInputFile(fileSystem, path, headerOffset);
}

/** Returns one trailer, with the newest of each entry, whose references resolve through store. */
function mergeTrailers(store, trailers, fallbackRoot) {
  const findEntry = key => trailers.map(trailer => getEntry(trailer, key)).find(Boolean);
  if (findEntry('Encrypt')) {
    throw new AppError('encrypted', 'the trailer has /Encrypt');
  }
  return copyDict(PDFDict.withContext(store), {
    Root: findEntry('Root') ?? fallbackRoot,
    Info: findEntry('Info'),
    ID: findEntry('ID'),
  });
}

async function readIntactFile(file, task) {
  const { entries, trailers } = await readCrossReference(file, task);
  const store = new ObjectStore(entries);
  const trailer = mergeTrailers(store, trailers);
  await loadObjects(file, store, task);
  if (!getDict(getDict(trailer, 'Root'), 'Pages')) {
    throw new SyntaxError('the cross-reference table does not lead to a page tree');
  }
  return { store, trailer, fileSize: file.size };
}

async function readDamagedFile(file, task) {
  const scan = await scanCrossReference(file, task);
  const store = new ObjectStore(scan.entries);
  const trailer = mergeTrailers(store, scan.trailers, PDFRef.of(scan.catalogNumber ?? 0));
  await loadObjects(file, store, task);
  await addCompressedEntries(store, scan.objectStreamEntries, task);
  return { store, trailer, fileSize: file.size };
}

/** Returns the file's `{ store, trailer, fileSize }`, recovering a damaged cross-reference table. */
export async function readPdfFile(fileSystem, path, task) {
  const file = await openAtHeader(fileSystem, path);
  try {
    return await readIntactFile(file, task);
  } catch (error) {
    rethrowAppError(error);
    return readDamagedFile(file, task);
  }
}
