import { inflateSync } from 'node:zlib';
import { readFileBytes } from '../../src/services/file-bytes';
import {
  getStampDirectory,
  readStamps,
  removeStamp,
  saveStamp,
} from '../../src/storage/stamp-repository';
import { importPhotoFile, readImage } from '../../test-utils/import-photo-file';
import { drawPhoto } from '../../test-utils/photos';
import { listStoredFiles } from '../../test-utils/stored-data';
import { createTestDevice } from '../../test-utils/test-device';

const STAMP_PHOTO = drawPhoto({ width: 100, height: 100 }, context => {
  context.fillStyle = '#cfc6b4';
  context.fillRect(0, 0, 100, 100);
  context.fillStyle = '#a01018';
  context.fillRect(30, 30, 40, 40);
});

let device;
let services;

beforeEach(() => {
  device = createTestDevice();
  services = device.createServices();
});

async function saveSampleStamp({ removesBackground = true } = {}) {
  const photo = await importPhotoFile(services.fileSystem, STAMP_PHOTO, { isCropped: true });
  return saveStamp(services, { photo, removesBackground });
}

const getFilePath = (stamp, name) => `${getStampDirectory(services, stamp.id)}/${name}`;

it('has transparent paper and opaque ink', async () => {
  const path = getFilePath(await saveSampleStamp(), 'alpha.zlib');

  const alpha = inflateSync(await readFileBytes(services.fileSystem, path));

  expect([alpha[10 * 100 + 10], alpha[50 * 100 + 50]]).toEqual([0, 255]);
});

it('has no dark fringe around its ink', async () => {
  const path = getFilePath(await saveSampleStamp(), 'color.jpg');

  const image = await readImage(services.fileSystem, path);

  expect(image.getColor(0.27, 0.5)[0]).toBeGreaterThan(130);
});

it('has no mask when it keeps its background', async () => {
  const { id } = await saveSampleStamp({ removesBackground: false });

  const names = await services.fileSystem.listDirectory(getStampDirectory(services, id));

  expect(names.sort()).toEqual(['color.jpg', 'preview.png']);
});

it('outlives the loss of the index and a later save', async () => {
  const olderStamp = await saveSampleStamp();
  device.keyValueEntries.clear();

  const newerStamp = await saveSampleStamp();

  expect(await readStamps(services)).toEqual([newerStamp, olderStamp]);
});

it('leaves no file after a failed save', async () => {
  jest.spyOn(services.fileSystem, 'moveFile').mockRejectedValue(new Error('injected'));

  await expect(saveSampleStamp()).rejects.toThrow('injected');

  expect(listStoredFiles(device, 'preview.png')).toEqual([]);
});

it('can be deleted on a full disk', async () => {
  const { id } = await saveSampleStamp();
  device.outcomes.disk = 'full';

  await removeStamp(services, id);

  expect(await readStamps(services)).toEqual([]);
});
