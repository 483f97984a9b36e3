import {
  readSignatures,
  removeSignature,
  writeSignature,
} from '../../src/storage/signature-repository';
import { buildSignature } from '../../test-utils/builders';
import { createTestDevice } from '../../test-utils/test-device';

const signature = buildSignature({ id: 'first' });
const initials = buildSignature({ id: 'second', kind: 'initials' });

let device;
let services;

beforeEach(async () => {
  device = createTestDevice();
  services = device.createServices();
  await writeSignature(services, signature);
});

it('lists signatures after a relaunch, newest first', async () => {
  await writeSignature(services, initials);

  expect(await readSignatures(device.createServices())).toEqual([initials, signature]);
});

it('stores each signature as its own secure item', async () => {
  await writeSignature(services, initials);

  expect(device.secureEntries.size).toBe(2);
});

it('keeps the path out of unencrypted storage', () => {
  expect([...device.keyValueEntries.values()].join()).not.toContain(signature.path);
});

it('leaves nothing of a removed signature', async () => {
  await removeSignature(services, signature.id);

  expect(device.secureEntries.size).toBe(0);
});

it('still lists the others after a failed write', async () => {
  device.outcomes.secureStore = 'failing';
  await expect(writeSignature(services, initials)).rejects.toMatchObject({
    code: 'secure-store-error',
  });
  device.outcomes.secureStore = 'normal';

  expect(await readSignatures(services)).toEqual([signature]);
});
