import memoize from 'lodash/memoize';
import { listSourceIds } from '../model/draft';
import { openPdf } from '../pdf/open-pdf';
import { getDocumentPaths, getSourcePath } from './document-paths';

// Keyed by services.
const getPdfPromisesByPath = memoize(() => new Map());

/** Resolves with the engine's handle, which is shared until closeSourcePdfs. */
export function openSourcePdf(services, { documentId, sourceId, signal, onProgress }) {
  const pdfPromisesByPath = getPdfPromisesByPath(services);
  const path = getSourcePath(getDocumentPaths(services, documentId), sourceId);
  if (!pdfPromisesByPath.has(path)) {
    const pdfPromise = openPdf(services.fileSystem, path, { signal, onProgress });
    pdfPromise.catch(() => pdfPromisesByPath.delete(path));
    pdfPromisesByPath.set(path, pdfPromise);
  }
  return pdfPromisesByPath.get(path);
}

/** Resolves with `{ [sourceId]: pdf }` for the sources that draft uses. */
export async function openDraftPdfs(services, { documentId, draft }) {
  const pdfsBySourceId = {};
  for (const sourceId of listSourceIds(draft)) {
    pdfsBySourceId[sourceId] = await openSourcePdf(services, { documentId, sourceId });
  }
  return pdfsBySourceId;
}

export function closeSourcePdfs(services) {
  getPdfPromisesByPath(services).clear();
}
