import { writeFileSync } from 'node:fs';
import { deleteDocument } from '../../src/state/document-actions';
import { selectDocuments } from '../../src/state/documents-slice';
import { closeDocument, openDocument } from '../../src/state/open-document';
import { selectOpenDocument } from '../../src/state/open-document-slice';
import { startApp } from '../../src/state/startup';
import { selectStartup } from '../../src/state/startup-slice';
import { importFile, launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { fillFields, readFieldValues } from '../../test-utils/open-draft';
import { captureStoredData, listStoredFiles, restoreDevice } from '../../test-utils/stored-data';
import { createTestDevice } from '../../test-utils/test-device';

const TITLES = ['Service agreement', 'Vendor registration'];

let storedData;
let formId;
let agreementId;
let device;

beforeAll(async () => {
  const app = await launchWithDocument('vendorForm');
  fillFields(app.store, { fullName: 'Ana Rivera' });
  await app.store.dispatch(closeDocument());
  formId = app.documentId;
  agreementId = await importFile(app, 'agreement');
  storedData = captureStoredData(app.device);
});

beforeEach(() => {
  device = restoreDevice(storedData);
});

const listTitles = store =>
  selectDocuments(store.getState())
    .map(summary => summary.title)
    .sort();

function corruptDraft(documentId) {
  const [name] = listStoredFiles(device, `${documentId}/draft/`);
  writeFileSync(`${device.rootDirectory}/${name}`, 'corrupt');
}

it('lists the documents without reading a file', async () => {
  const services = device.createServices();
  services.fileSystem.readBase64 = () => Promise.reject(new Error('a file was read'));

  const { store } = await launchStore(device, services);

  expect(listTitles(store)).toEqual(TITLES);
});

it('recovers every document when the key-value store is lost', async () => {
  device.keyValueEntries.clear();

  const { store } = await launchStore(device);
  await store.dispatch(openDocument(formId));

  expect(listTitles(store)).toEqual(TITLES);
  expect(readFieldValues(store).fullName).toBe('Ana Rivera');
});

it('recovers a corrupt summary', async () => {
  device.keyValueEntries.set(`documents/${formId}`, '{"schemaVer');

  expect(listTitles((await launchStore(device)).store)).toEqual(TITLES);
});

describe('a corrupt draft', () => {
  it('does not hide the other documents', async () => {
    corruptDraft(agreementId);

    const { store } = await launchStore(device);
    await store.dispatch(openDocument(formId));

    expect(readFieldValues(store).fullName).toBe('Ana Rivera');
  });

  it('is reported when its document is opened', async () => {
    corruptDraft(agreementId);

    const { store } = await launchStore(device);
    await store.dispatch(openDocument(agreementId));

    expect(selectOpenDocument(store.getState())).toMatchObject({
      status: 'failed',
      errorCode: 'damaged-record',
    });
  });

  it('can be deleted even when its summary is lost too', async () => {
    corruptDraft(agreementId);
    device.keyValueEntries.clear();
    const { store } = await launchStore(device);
    const { id } = selectDocuments(store.getState()).find(summary => summary.pageCount === 0);

    await store.dispatch(deleteDocument(id));

    expect(listStoredFiles(device, agreementId)).toEqual([]);
  });
});

describe('the encryption key', () => {
  it('is read again on a retry after the secure store failed', async () => {
    device.outcomes.secureStore = 'failing';
    const { store } = await launchStore(device);
    expect(selectStartup(store.getState()).errorCode).toBe('secure-store-error');

    device.outcomes.secureStore = 'normal';
    await store.dispatch(startApp());

    expect(await store.dispatch(openDocument(formId))).toBe(true);
  });

  it('is never replaced while records exist', async () => {
    device.secureEntries.clear();

    const { store } = await launchStore(device);

    expect(selectStartup(store.getState()).errorCode).toBe('encryption-key-missing');
    expect(captureStoredData(device)).toEqual({ ...storedData, secureStore: {} });
  });
});

it('clears the secure items that an earlier installation left', async () => {
  const reinstalledDevice = createTestDevice();
  reinstalledDevice.secureEntries.set(
    'my-details/ssn',
    '{"schemaVersion":1,"value":"123-45-6789"}',
  );

  await launchStore(reinstalledDevice);

  expect([...reinstalledDevice.secureEntries.keys()]).toEqual(['encryption-key']);
});

it('starts on a full disk', async () => {
  device.outcomes.disk = 'full';

  expect(listTitles((await launchStore(device)).store)).toEqual(TITLES);
});
