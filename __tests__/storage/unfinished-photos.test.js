import { deleteDocument } from '../../src/state/document-actions';
import {
  getUnfinishedPhotoDirectory,
  NEW_DOCUMENT,
  readUnfinishedPhotos,
  writeUnfinishedPhotos,
} from '../../src/storage/unfinished-photos';
import { launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { listStoredFiles } from '../../test-utils/stored-data';

async function createPhoto(services, id) {
  const directory = `${getUnfinishedPhotoDirectory(services)}/${id}`;
  await services.fileSystem.makeDirectory(directory);
  await services.fileSystem.writeBase64(`${directory}/original`, 'AAAA');
  return { id, directory, rotation: 90 };
}

it('finds the photos after the app directory has moved', async () => {
  const { services } = await launchStore();
  writeUnfinishedPhotos(services, NEW_DOCUMENT, [await createPhoto(services, 'first')]);

  const movedServices = { ...services, fileSystem: { appDirectory: '/moved' } };

  expect(readUnfinishedPhotos(movedServices, NEW_DOCUMENT)).toEqual([
    { id: 'first', directory: '/moved/unfinished-photos/first', rotation: 90 },
  ]);
});

it('keeps only the files of listed photos at a launch', async () => {
  const { device, services } = await launchStore();
  await createPhoto(services, 'removed');
  writeUnfinishedPhotos(services, NEW_DOCUMENT, [await createPhoto(services, 'listed')]);

  await launchStore(device);

  expect(listStoredFiles(device)).toEqual(['app/unfinished-photos/listed/original']);
});

it('clears the list when the disk is full', async () => {
  const { device, services } = await launchStore();
  writeUnfinishedPhotos(services, NEW_DOCUMENT, [await createPhoto(services, 'first')]);
  device.outcomes.disk = 'full';

  writeUnfinishedPhotos(services, NEW_DOCUMENT, []);

  expect(readUnfinishedPhotos(services, NEW_DOCUMENT)).toEqual([]);
});

it('reads an unreadable list as empty', async () => {
  const { services } = await launchStore();
  services.keyValueStore.setString(`unfinished-photos/${NEW_DOCUMENT}`, '{"photos');

  expect(readUnfinishedPhotos(services, NEW_DOCUMENT)).toEqual([]);
});

it('removes the photos for a document with that document', async () => {
  const { device, documentId, services, store } = await launchWithDocument();
  writeUnfinishedPhotos(services, documentId, [await createPhoto(services, 'first')]);

  await store.dispatch(deleteDocument(documentId));

  expect(listStoredFiles(device)).toEqual([]);
  expect(readUnfinishedPhotos(services, documentId)).toEqual([]);
});
