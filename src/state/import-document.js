import { createId } from '../model/create-id';
import { createDraft } from '../model/draft';
import { getTitleFromFileName } from '../model/file-names';
import { getUniqueTitle } from '../model/summaries';
import { openPdf } from '../pdf/open-pdf';
import { assertNotCancelled } from '../services/cancellation';
import { DOCUMENTS, getSourcePath } from '../storage/document-paths';
import { copyImages, copySources, createItem } from '../storage/item-repository';
import { documentStored, selectDocuments } from './documents-slice';

function createDocument(preferredTitle, writeFiles) {
  return async (dispatch, getState, services) => {
    const title = getUniqueTitle(selectDocuments(getState()), preferredTitle);
    const summary = await createItem(services, { collection: DOCUMENTS, title }, writeFiles);
    dispatch(documentStored(summary));
    return summary.id;
  };
}

/** Creates a document from a copy of path and resolves with its id. Throws the codes of openPdf. */
export function importDocument({ path, name, signal, onProgress }) {
  return async (dispatch, getState, { fileSystem }) => {
    const { pageSizes } = await openPdf(fileSystem, path, { signal, onProgress });
    const sourceId = createId();
    return dispatch(
      createDocument(getTitleFromFileName(name), async paths => {
        await fileSystem.copyFile(path, getSourcePath(paths, sourceId));
        assertNotCancelled(signal);
        return createDraft({ sourceId, pageSizes });
      }),
    );
  };
}

/** Creates a document from draft and copies of the files in fromPaths, and resolves with its id. */
export function copyToNewDocument({ title, draft, fromPaths }) {
  return (dispatch, getState, services) =>
    dispatch(
      createDocument(title, async toPaths => {
        await copySources(services, draft, { fromPaths, toPaths });
        await copyImages(services, draft, { fromPaths, toPaths });
        return draft;
      }),
    );
}
