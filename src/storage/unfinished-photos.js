// The photos (imaging/photo-files.js) that are not yet in a PDF. A shot or a scan exists nowhere
// else, so they outlive the process until the user finishes or discards them. Each list has a
// destination: NEW_DOCUMENT, or the id of the document that the photos will be added to.
import without from 'lodash/without';
import { clearDirectory } from './directories';
import { getDocumentPaths } from './document-paths';
import { listRecordIds, readRecord, writeRecord } from './key-value-records';

export const NEW_DOCUMENT = 'new';
const KEY_PREFIX = 'unfinished-photos/';

export const getUnfinishedPhotoDirectory = ({ fileSystem }) =>
  `${fileSystem.appDirectory}/unfinished-photos`;

/** An unreadable list counts as empty: Home reads it, and must stay usable. */
export function readUnfinishedPhotos(services, destination) {
  const parentDirectory = getUnfinishedPhotoDirectory(services);
  try {
    const photos = readRecord(services, KEY_PREFIX + destination)?.photos ?? [];
    return photos.map(photo => ({ ...photo, directory: `${parentDirectory}/${photo.id}` }));
  } catch {
    return [];
  }
}

/** An empty list needs no space, so it can be written when the disk is full. */
export function writeUnfinishedPhotos(services, destination, photos) {
  if (photos.length === 0) {
    services.keyValueStore.removeKey(KEY_PREFIX + destination);
  } else {
    // The app directory's path changes with each update on iOS.
    const storedPhotos = photos.map(({ directory, ...photo }) => photo);
    writeRecord(services, KEY_PREFIX + destination, { photos: storedPhotos });
  }
}

const listDestinations = services => listRecordIds(services, KEY_PREFIX);

async function removeListsOfDeletedDocuments(services) {
  for (const documentId of without(listDestinations(services), NEW_DOCUMENT)) {
    if (!(await services.fileSystem.hasPath(getDocumentPaths(services, documentId).directory))) {
      writeUnfinishedPhotos(services, documentId, []);
    }
  }
}

/**
 * Removes the photos of deleted documents, and the files that no list has. Undo needs the latter for
 * as long as the Photos screen is open.
 */
export async function removeUnusedPhotos(services) {
  await removeListsOfDeletedDocuments(services);
  const listedPaths = listDestinations(services)
    .flatMap(destination => readUnfinishedPhotos(services, destination))
    .map(photo => photo.directory);
  await clearDirectory(services.fileSystem, getUnfinishedPhotoDirectory(services), listedPaths);
}
