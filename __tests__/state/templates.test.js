import { readFileSync } from 'node:fs';
import { buildVendorForm } from '../../dev/samples/vendor-form';
import { AppError } from '../../src/services/app-error';
import { deleteDocument } from '../../src/state/document-actions';
import { editDraft } from '../../src/state/draft-slice';
import { selectHasSignedSource, stageExport } from '../../src/state/export-document';
import { openDocument } from '../../src/state/open-document';
import { createTemplate, startDocumentFromTemplate } from '../../src/state/templates';
import { launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { fillFields, readFieldValues, signFirstPage } from '../../test-utils/open-draft';
import { readPdfPages, renderPdfPage } from '../../test-utils/pdfjs';
import { buildPrintedPage } from '../../test-utils/printed-pages';
import { listStoredFiles, readStoredText } from '../../test-utils/stored-data';

const SSN = '529417306';

/** Saves a template, deletes its document, relaunches, and opens a document from the template. */
async function reuseAsTemplate({ device, store, documentId }) {
  const templateId = await store.dispatch(createTemplate({ documentId, title: 'Template' }));
  await store.dispatch(deleteDocument(documentId));
  const app = await launchStore(device);
  const newDocumentId = await app.store.dispatch(startDocumentFromTemplate(templateId));
  await app.store.dispatch(openDocument(newDocumentId));
  return app;
}

async function exportBytes(store, mode = 'flat') {
  return readFileSync((await store.dispatch(stageExport({ mode }))).path);
}

it('keeps the entries of its document, without the TIN', async () => {
  const app = await launchWithDocument('vendorForm');
  const keptValues = { fullName: 'Ana Rivera', paymentTerms: 'Net 30', certification: 'Yes' };
  fillFields(app.store, { ...keptValues, ssn: SSN });

  const { store } = await reuseAsTemplate(app);

  expect(readFieldValues(store)).toMatchObject({ ...keptValues, ssn: '' });
});

it('stores no byte of a TIN that the form came with', async () => {
  const bytes = await buildVendorForm({
    fullName: 'Ana Rivera',
    ssn: SSN,
    services: `Payee ${SSN}`,
  });
  const app = await launchWithDocument({ name: 'Prefilled.pdf', bytes });
  expect(await readStoredText(app.device)).toContain(SSN);

  await reuseAsTemplate(app);

  const storedText = await readStoredText(app.device);
  expect(storedText).toContain('Ana Rivera');
  expect(storedText).not.toContain(SSN);
});

it('drops a TIN that only its printed label identifies, on a page that cannot be rendered', async () => {
  const bytes = await buildPrintedPage(({ page, drawText, drawSignatureLine }) => {
    drawText('Foreign tax ID:', { y: 100 });
    const field = page.doc.getForm().createTextField('f1');
    field.addToPage(page, { x: 130, y: 688, width: 200, height: 16 });
    drawSignatureLine(300);
  });
  const app = await launchWithDocument({ name: 'Form.pdf', bytes });
  fillFields(app.store, { f1: 'RIVA850101AB1' });
  jest
    .spyOn(app.services.pageRasterizer, 'renderGrayPixels')
    .mockRejectedValue(new AppError('render-error', 'out of memory'));

  const { store } = await reuseAsTemplate(app);

  expect(readFieldValues(store)).toEqual({ f1: '' });
});

it.each(['flat', 'editable'])('drops the signature of an earlier %s export', async mode => {
  const { store: signedStore } = await launchWithDocument('agreement');
  const unsignedPage = await renderPdfPage(await exportBytes(signedStore));
  signFirstPage(signedStore);
  const signedFile = { name: 'Signed.pdf', bytes: await exportBytes(signedStore, mode) };

  const { store } = await reuseAsTemplate(await launchWithDocument(signedFile));

  const page = await renderPdfPage(await exportBytes(store));
  expect(Buffer.from(page.pixels).equals(unsignedPage.pixels)).toBe(true);
});

it('drops a certificate signature', async () => {
  const { store } = await reuseAsTemplate(await launchWithDocument('signed'));

  expect(selectHasSignedSource(store.getState())).toBe(false);
});

describe('with pages reordered, rotated and deleted', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithDocument('agreement');
    app.store.dispatch(
      editDraft(draft => ({
        ...draft,
        pages: [{ ...draft.pages[2], rotation: 90 }, draft.pages[0]],
      })),
    );
  });

  it('exports the same pages as its document', async () => {
    const expectedPages = await readPdfPages(await exportBytes(app.store));

    const { store } = await reuseAsTemplate(app);

    expect(await readPdfPages(await exportBytes(store))).toEqual(expectedPages);
  });

  it('stores a PDF without the deleted page', async () => {
    const { device } = await reuseAsTemplate(app);

    const name = listStoredFiles(device, 'templates/').find(path => path.endsWith('.pdf'));
    expect(await readPdfPages(readFileSync(`${device.rootDirectory}/${name}`))).toHaveLength(2);
  });
});
