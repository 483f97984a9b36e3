import { writeFileSync } from 'node:fs';
import { appendPdfPages } from '../../src/state/append-pdf-pages';
import {
  deleteDocument,
  duplicateDocument,
  markDocumentExported,
  renameDocument,
} from '../../src/state/document-actions';
import { selectDocument, selectDocuments } from '../../src/state/documents-slice';
import { selectDraft } from '../../src/state/draft-slice';
import { importDocument } from '../../src/state/import-document';
import { addSource, closeDocument, openDocument } from '../../src/state/open-document';
import { selectOpenDocument } from '../../src/state/open-document-slice';
import { importFile, launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { fillFields, readFieldValues } from '../../test-utils/open-draft';
import { resolveSampleFile } from '../../test-utils/sample-files';
import { listStoredFiles } from '../../test-utils/stored-data';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

async function writeAgreementFile() {
  const path = `${createTemporaryDirectory()}/agreement.pdf`;
  writeFileSync(path, (await resolveSampleFile('agreement')).bytes);
  return path;
}

describe('import', () => {
  it('creates a draft that is named after the file', async () => {
    const { store, documentId } = await launchWithDocument('lease');

    expect(selectDocument(store.getState(), documentId)).toMatchObject({
      title: 'Apartment lease',
      status: 'draft',
      pageCount: 12,
    });
  });

  it.each([
    ['notPdf', 'not-pdf'],
    ['encrypted', 'encrypted'],
  ])('refuses the sample %s and stores nothing', async (sampleKey, code) => {
    const app = await launchStore();

    await expect(importFile(app, sampleKey)).rejects.toMatchObject({ code });

    expect(listStoredFiles(app.device, 'app/')).toEqual([]);
  });

  it('stores nothing when it is cancelled', async () => {
    const { device, store } = await launchStore();
    const request = {
      path: await writeAgreementFile(),
      name: 'a.pdf',
      signal: AbortSignal.abort(),
    };

    await expect(store.dispatch(importDocument(request))).rejects.toMatchObject({
      code: 'cancelled',
    });

    expect(listStoredFiles(device)).toEqual([]);
  });
});

describe('opening', () => {
  it('ends with the last of two documents that are opened at once', async () => {
    const app = await launchStore();
    const ids = [await importFile(app, 'agreement'), await importFile(app, 'vendorForm')];

    const results = await Promise.all(ids.map(id => app.store.dispatch(openDocument(id))));

    expect(results).toEqual([false, true]);
    expect(readFieldValues(app.store)).toHaveProperty('fullName');
  });

  it('is not undone by a late close of the previous document', async () => {
    const app = await launchWithDocument('agreement');
    await app.store.dispatch(openDocument(await importFile(app, 'vendorForm')));

    await app.store.dispatch(closeDocument(app.documentId));

    expect(selectOpenDocument(app.store.getState()).status).toBe('ready');
  });
});

it('removes, on closing, a source that no page uses', async () => {
  const { device, store } = await launchWithDocument('vendorForm');
  const { sourceId } = await store.dispatch(addSource({ path: await writeAgreementFile() }));
  expect(listStoredFiles(device, sourceId)).toHaveLength(1);

  await store.dispatch(closeDocument());

  expect(listStoredFiles(device, sourceId)).toEqual([]);
});

it('adds no page to a document that opens while a PDF is being added to another', async () => {
  const app = await launchWithDocument('agreement');
  const otherId = await importFile(app, 'vendorForm');
  const { copyFile } = app.services.fileSystem;
  app.services.fileSystem.copyFile = async (...args) => {
    await app.store.dispatch(openDocument(otherId));
    return copyFile(...args);
  };

  await Promise.allSettled([
    app.store.dispatch(appendPdfPages({ path: await writeAgreementFile() })),
  ]);

  expect(selectDraft(app.store.getState()).pages).toHaveLength(1);
});

it('keeps a new title after a relaunch', async () => {
  const { device, store, documentId } = await launchWithDocument('vendorForm');

  await store.dispatch(renameDocument(documentId, '../Northwind'));

  const relaunchedApp = await launchStore(device);
  expect(selectDocument(relaunchedApp.store.getState(), documentId).title).toBe('../Northwind');
});

it('makes a duplicate that has the latest entries and outlives the original', async () => {
  const { store, documentId } = await launchWithDocument('vendorForm');
  fillFields(store, { fullName: 'Ana' });

  const duplicateId = await store.dispatch(duplicateDocument(documentId));
  await store.dispatch(deleteDocument(documentId));
  await store.dispatch(openDocument(duplicateId));

  expect(readFieldValues(store).fullName).toBe('Ana');
});

it('deletes an open document with unsaved changes on a full disk', async () => {
  const { device, store, documentId } = await launchWithDocument('vendorForm');
  device.outcomes.disk = 'full';
  fillFields(store, { fullName: 'Ana' });

  await store.dispatch(deleteDocument(documentId));

  expect(selectDocuments(store.getState())).toEqual([]);
  expect(selectOpenDocument(store.getState()).saveErrorCode).toBeNull();
  expect(listStoredFiles(device, documentId)).toEqual([]);
});

it('does not list a deleted document again when its share sheet finishes late', async () => {
  const { store, documentId } = await launchWithDocument('vendorForm');
  await store.dispatch(deleteDocument(documentId));

  await store.dispatch(markDocumentExported(documentId));

  expect(selectDocuments(store.getState())).toEqual([]);
});
