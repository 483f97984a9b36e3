import { statSync, writeFileSync } from 'node:fs';
import { createId } from '../../src/model/create-id';
import { createDraft } from '../../src/model/draft';
import {
  readEncryptedRecord,
  removeEncryptedRecord,
  writeEncryptedRecord,
} from '../../src/storage/encrypted-records';
import { listStoredFiles } from '../../test-utils/stored-data';
import { createTestDevice } from '../../test-utils/test-device';

async function storeRecord(record) {
  const device = createTestDevice();
  await writeEncryptedRecord(device.createServices(), 'answers', record);
  const path = `${device.rootDirectory}/${listStoredFiles(device)[0]}`;
  return { device, path, services: device.createServices() };
}

it('reads a record in the next launch', async () => {
  const { services } = await storeRecord({ name: 'José Nguyễn 😀' });

  expect(await readEncryptedRecord(services, 'answers')).toEqual({ name: 'José Nguyễn 😀' });
});

it('returns null for a removed record', async () => {
  const { services } = await storeRecord({ name: 'Ana' });

  await removeEncryptedRecord(services, 'answers');

  expect(await readEncryptedRecord(services, 'answers')).toBeNull();
});

it('keeps the last of many concurrent writes', async () => {
  const { services } = await storeRecord({});

  await Promise.all(
    Array.from({ length: 12 }, (_, index) => writeEncryptedRecord(services, 'answers', { index })),
  );

  expect(await readEncryptedRecord(services, 'answers')).toEqual({ index: 11 });
});

it('reports a record whose bytes have changed as damaged', async () => {
  const { services, path } = await storeRecord({ name: 'Ana' });

  writeFileSync(path, 'x', { flag: 'a' });

  await expect(readEncryptedRecord(services, 'answers')).rejects.toMatchObject({
    code: 'damaged-record',
  });
});

it('stores a draft of 1,000 pages in under 12 KB', async () => {
  const pageSizes = Array(1000).fill({ width: 612, height: 792 });

  const { path } = await storeRecord(createDraft({ sourceId: createId(), pageSizes }));

  expect(statSync(path).size).toBeLessThan(12_000);
});
