// The fixture stands for data that is on users' phones. Never regenerate it: migrate it on reading.
import { readFileSync } from 'node:fs';
import { selectDocuments } from '../../src/state/documents-slice';
import { selectDraft } from '../../src/state/draft-slice';
import { stageExport } from '../../src/state/export-document';
import { selectGuestSigning } from '../../src/state/guest-signing-slice';
import { openDocument } from '../../src/state/open-document';
import { startDocumentFromTemplate } from '../../src/state/templates';
import { selectTemplates } from '../../src/state/templates-slice';
import { findNextSigner } from '../../src/model/signing-session';
import { readRecord } from '../../src/storage/key-value-records';
import { readSignatures } from '../../src/storage/signature-repository';
import { NEW_DOCUMENT, readUnfinishedPhotos } from '../../src/storage/unfinished-photos';
import { readWizardProgress } from '../../src/storage/wizard-repository';
import { launchStore } from '../../test-utils/launch-store';
import { readFieldValues } from '../../test-utils/open-draft';
import { readPdfPages } from '../../test-utils/pdfjs';
import { listStoredFiles, restoreDevice } from '../../test-utils/stored-data';
import storedData from './schema-version-1.json';

let device;
let services;
let store;

beforeEach(async () => {
  ({ device, services, store } = await launchStore(restoreDevice(storedData)));
});

const getFormSummary = () =>
  selectDocuments(store.getState()).find(summary => summary.title === 'Vendor registration');

it('reads the settings, the entitlement and My details', () => {
  expect(store.getState()).toMatchObject({
    settings: { language: 'es', colorScheme: 'dark', documentLayout: 'tiles' },
    entitlement: { isProOwned: true, useCounts: { 'wizard/w-9': 1, signTogether: 1 } },
    myDetails: { name: 'Ana Rivera', ssn: '123-45-6789' },
  });
});

it('lists a document with its status', () => {
  expect(getFormSummary()).toMatchObject({ status: 'exported', pageCount: 3 });
});

it('exports a document with added pages and every kind of placement', async () => {
  await store.dispatch(openDocument(getFormSummary().id));

  const { path } = await store.dispatch(stageExport({ mode: 'flat' }));

  const pages = await readPdfPages(readFileSync(path));
  expect(pages.map(page => page.rotation)).toEqual([0, 90, 0]);
  expect(pages[0].textItems.map(item => item.text)).toEqual(
    expect.arrayContaining(['Ana Rivera', 'Net 30', 'Placed note', '01/04/2027', 'Owner']),
  );
});

it('resumes a signing session with its second signer', async () => {
  await store.dispatch(openDocument(selectGuestSigning(store.getState()).documentId));

  expect(findNextSigner(selectDraft(store.getState())).name).toBe('Sam Ortiz');
});

it('starts a document from a template', async () => {
  const [template] = selectTemplates(store.getState());

  await store.dispatch(openDocument(await store.dispatch(startDocumentFromTemplate(template.id))));

  expect(readFieldValues(store)).toMatchObject({ fullName: 'Ana Rivera', ssn: '' });
});

it('reads the saved signatures', async () => {
  expect(await readSignatures(services)).toMatchObject([
    { kind: 'initials' },
    { kind: 'signature' },
  ]);
});

it('reads a saved stamp', () => {
  const [stamp] = readRecord(services, 'stamps').stamps;

  expect(stamp.size).toEqual({ width: 8, height: 8 });
  expect(listStoredFiles(device, `stamps/${stamp.id}`)).toHaveLength(3);
});

it('reads the unfinished photos', () => {
  expect(readUnfinishedPhotos(services, NEW_DOCUMENT)).toMatchObject([
    { id: 'photo-1', rotation: 90, filter: 'original', preview: { id: 'preview-1' } },
  ]);
});

it('reads the wizard answers of a new form and of a document', async () => {
  const { id: documentId, firstPage } = getFormSummary();

  for (const wizard of [{ formId: 'w-9' }, { documentId, sourceId: firstPage.sourceId }]) {
    expect((await readWizardProgress(services, wizard)).answers).toEqual({ name: 'Ana Rivera' });
  }
});
