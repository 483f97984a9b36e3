import { createId } from '../model/create-id';
import { listSourceIds } from '../model/draft';
import { removePlacements } from '../model/placements';
import { exportPdf } from '../pdf/export-pdf';
import { assertNotCancelled } from '../services/cancellation';
import { removeTemporaryPath } from '../storage/directories';
import { getDocumentCacheDirectory, getImageDirectory } from '../storage/document-paths';
import { openDraftPdfs } from '../storage/source-pdfs';
import { markDocumentExported } from './document-actions';
import { selectDraft } from './draft-slice';
import { selectOpenDocument } from './open-document-slice';

const SENDERS_BY_CHANNEL = {
  share: ({ shareSheet }, { path }) => shareSheet.shareFile({ path }),
  save: ({ documentPicker }, { path }) => documentPicker.saveFile({ path }),
  print: ({ printer }, { path, fileName }) => printer.printFile({ path, jobName: fileName }),
};

// Someone who signs in ink also dates in ink.
const isSigningMark = ({ kind }) => ['signature', 'initials', 'date'].includes(kind);

/** Returns whether any page of the open document comes from a PDF that was already signed. */
export function selectHasSignedSource(state) {
  const { status, sources } = selectOpenDocument(state);
  return (
    status === 'ready' &&
    listSourceIds(selectDraft(state)).some(sourceId => sources[sourceId].wasSignedOnImport)
  );
}

/**
 * Writes the open document to a temporary directory. Resolves with a staged export,
 * `{ documentId, directory, path, byteCount }`, for deliverExport or discardExport.
 */
export function stageExport({ mode, withoutSignatures = false, signal, onProgress }) {
  return async (dispatch, getState, services) => {
    const { fileSystem } = services;
    const { documentId } = selectOpenDocument(getState());
    const openDraft = selectDraft(getState());
    const draft = withoutSignatures ? removePlacements(openDraft, isSigningMark) : openDraft;
    const directory = `${getDocumentCacheDirectory(services, documentId)}/exports/${createId()}`;
    const path = `${directory}/staged`;
    try {
      await fileSystem.makeDirectory(directory);
      await exportPdf(services, {
        draft,
        pdfsBySourceId: await openDraftPdfs(services, { documentId, draft }),
        imageDirectory: getImageDirectory(services, documentId),
        mode,
        outputPath: path,
        signal,
        onProgress,
      });
      const byteCount = await fileSystem.getFileSize(path);
      assertNotCancelled(signal);
      return { documentId, directory, path, byteCount };
    } catch (error) {
      await dispatch(discardExport({ directory }));
      throw error;
    }
  };
}

export function discardExport({ directory }) {
  return (dispatch, getState, { fileSystem }) => removeTemporaryPath(fileSystem, directory);
}

/** Hands stagedExport to channel: 'share', 'save' or 'print'. Resolves with false if cancelled. */
export function deliverExport(stagedExport, { channel, fileName }) {
  return async (dispatch, getState, services) => {
    const path = `${stagedExport.directory}/${fileName}`;
    let isDelivered = false;
    try {
      await services.fileSystem.moveFile(stagedExport.path, path);
      isDelivered = await SENDERS_BY_CHANNEL[channel](services, { path, fileName });
    } finally {
      // An Android app reads a shared file after the share sheet has closed, so that file stays
      // until the next launch.
      if (!isDelivered || channel !== 'share') {
        await dispatch(discardExport(stagedExport));
      }
    }
    if (isDelivered) {
      // The file is delivered, so a status that cannot be stored must not report a failed export.
      await Promise.allSettled([dispatch(markDocumentExported(stagedExport.documentId))]);
    }
    return isDelivered;
  };
}
