// Stand-ins for the system screens through which files enter and leave the app.
import { createId } from '../../src/model/create-id';
import { AppError } from '../../src/services/app-error';
import { readFileBytes, writeFileBytes } from '../../src/services/file-bytes';

/**
 * chooseFiles({ accept, isMultiple }) resolves with the `{ name, bytes }` files that the user picks.
 * deliverFile({ channel, name, bytes }) receives each file that the app saves, shares or prints.
 */
export function createFileExchangeServices({ fileSystem, outcomes, chooseFiles, deliverFile }) {
  async function copyToCache({ name, bytes }) {
    const path = `${fileSystem.cacheDirectory}/${createId()}`;
    await writeFileBytes(fileSystem, path, bytes);
    return { path, name };
  }

  async function pickFiles(accept, isMultiple) {
    return Promise.all((await chooseFiles({ accept, isMultiple })).map(copyToCache));
  }

  const pickFile = async accept => (await pickFiles(accept, false))[0] ?? null;

  async function sendFile(channel, path, errorCode) {
    if (outcomes.saveShareAndPrint === 'failing') {
      throw new AppError(errorCode, `${channel} failed for '${path}'`);
    }
    if (outcomes.saveShareAndPrint === 'cancelled') {
      return false;
    }
    deliverFile({
      channel,
      name: path.split('/').at(-1),
      bytes: await readFileBytes(fileSystem, path),
    });
    return true;
  }

  return {
    documentPicker: {
      pickPdf: () => pickFile(''),
      saveFile: ({ path }) => sendFile('save', path, 'picker-error'),
    },
    imagePicker: {
      pickPhotos: ({ selectionLimit }) => pickFiles('image/*', selectionLimit !== 1),
      async takePhoto() {
        if (outcomes.camera !== 'granted') {
          throw new AppError('camera-unavailable', `the camera is ${outcomes.camera}`);
        }
        return pickFile('image/*');
      },
    },
    documentScanner: {
      get isAvailable() {
        return outcomes.scanner === 'available';
      },
      scanPages: () => pickFiles('image/*', true),
    },
    shareSheet: { shareFile: ({ path }) => sendFile('share', path, 'share-error') },
    printer: { printFile: ({ path }) => sendFile('print', path, 'print-error') },
  };
}
