// The photos (imaging/photo-files.js) that are not yet in a PDF. A shot or a scan exists nowhere
// else, so they outlive the process until the user finishes or discards them.
import { clearDirectory } from './directories';
import { readRecord, writeRecord } from './key-value-records';

const RECORD_KEY = 'unfinished-photos';

export const getUnfinishedPhotoDirectory = ({ fileSystem }) =>
  `${fileSystem.appDirectory}/unfinished-photos`;

export function readUnfinishedPhotos(services) {
  const parentDirectory = getUnfinishedPhotoDirectory(services);
  const photos = readRecord(services, RECORD_KEY)?.photos ?? [];
  return photos.map(photo => ({ ...photo, directory: `${parentDirectory}/${photo.id}` }));
}

/** An empty list needs no space, so it can be written when the disk is full. */
export function writeUnfinishedPhotos(services, photos) {
  if (photos.length === 0) {
    services.keyValueStore.removeKey(RECORD_KEY);
  } else {
    // The app directory's path changes with each update on iOS.
    writeRecord(services, RECORD_KEY, { photos: photos.map(({ directory, ...photo }) => photo) });
  }
}

/** Removes the files of photos that are no longer listed. Undo needs them while the screen is open. */
export async function removeUnlistedPhotoFiles(services) {
  const listedPaths = readUnfinishedPhotos(services).map(photo => photo.directory);
  await clearDirectory(services.fileSystem, getUnfinishedPhotoDirectory(services), listedPaths);
}
