import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { rethrowPickerError } from './file-errors';
import { fileSystem, moveToCache } from './file-system';
import { getFileUri, getUriPath, splitPath } from './paths';

// The second type admits a PDF that has lost its extension.
const PICKABLE_TYPES = {
  ios: ['com.adobe.pdf', 'public.data'],
  android: ['application/pdf', 'application/octet-stream'],
};

// IN_PROGRESS rejects the second call of a double tap. The first call still delivers its result.
const CANCELLATION_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

const isCancellation = error => CANCELLATION_CODES.includes(error.code);

async function copyPickedFile() {
  const [{ uri, name }] = await pick({ type: PICKABLE_TYPES[Platform.OS] });
  // Another app supplies name, so it is never part of a path.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const copyPath = getUriPath(copy.localUri);
  try {
    return { ...(await moveToCache(copyPath)), name: name ?? '' };
  } finally {
    // keepLocalCopy makes a new directory for each call.
    await fileSystem.removePath(splitPath(copyPath).directory);
  }
}

async function saveCopy(path) {
  const [{ error }] = await saveDocuments({
    sourceUris: [getFileUri(path)],
    fileName: splitPath(path).fileName,
    mimeType: 'application/pdf',
    // Without this, iOS moves the file.
    copy: true,
  });
  if (error) {
    throw new Error(error);
  }
  return true;
}

export const documentPicker = {
  pickPdf: () =>
    copyPickedFile().catch(error => (isCancellation(error) ? null : rethrowPickerError(error))),
  saveFile: ({ path }) =>
    saveCopy(path).catch(error => (isCancellation(error) ? false : rethrowPickerError(error))),
};
