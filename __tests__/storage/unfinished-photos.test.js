import {
  getUnfinishedPhotoDirectory,
  readUnfinishedPhotos,
  writeUnfinishedPhotos,
} from '../../src/storage/unfinished-photos';
import { launchStore } from '../../test-utils/launch-store';
import { listStoredFiles } from '../../test-utils/stored-data';

async function createPhoto(services, id) {
  const directory = `${getUnfinishedPhotoDirectory(services)}/${id}`;
  await services.fileSystem.makeDirectory(directory);
  await services.fileSystem.writeBase64(`${directory}/original`, 'AAAA');
  return { id, directory, rotation: 90 };
}

it('finds the photos after the app directory has moved', async () => {
  const { services } = await launchStore();
  writeUnfinishedPhotos(services, [await createPhoto(services, 'first')]);

  const movedServices = { ...services, fileSystem: { appDirectory: '/moved' } };

  expect(readUnfinishedPhotos(movedServices)).toEqual([
    { id: 'first', directory: '/moved/unfinished-photos/first', rotation: 90 },
  ]);
});

it('keeps only the files of listed photos at a launch', async () => {
  const { device, services } = await launchStore();
  await createPhoto(services, 'removed');
  writeUnfinishedPhotos(services, [await createPhoto(services, 'listed')]);

  await launchStore(device);

  expect(listStoredFiles(device)).toEqual(['app/unfinished-photos/listed/original']);
});

it('clears the list when the disk is full', async () => {
  const { device, services } = await launchStore();
  writeUnfinishedPhotos(services, [await createPhoto(services, 'first')]);
  device.outcomes.disk = 'full';

  writeUnfinishedPhotos(services, []);

  expect(readUnfinishedPhotos(services)).toEqual([]);
});
