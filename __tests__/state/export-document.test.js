import { selectDocument } from '../../src/state/documents-slice';
import { deliverExport, selectHasSignedSource, stageExport } from '../../src/state/export-document';
import { closeDocument } from '../../src/state/open-document';
import { buildSignature } from '../../test-utils/builders';
import { launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { fillFields, readFieldValues, signFirstPage } from '../../test-utils/open-draft';
import { readPdfPages } from '../../test-utils/pdfjs';
import { listStoredFiles, readStoredText } from '../../test-utils/stored-data';

const SSN = '529417306';

let app;

beforeEach(async () => {
  app = await launchWithDocument('vendorForm');
  fillFields(app.store, { fullName: 'Ana Rivera' });
});

async function sendDocument(channel, options = { mode: 'flat' }) {
  const stagedExport = await app.store.dispatch(stageExport(options));
  await app.store.dispatch(deliverExport(stagedExport, { channel, fileName: 'Vendor.pdf' }));
  return app.device.deliveredFiles.at(-1);
}

const getStatus = () => selectDocument(app.store.getState(), app.documentId).status;
const listStagedFiles = () => listStoredFiles(app.device, 'exports/');

it.each(['share', 'save', 'print'])(
  'delivers the filled PDF under its name by %s',
  async channel => {
    const file = await sendDocument(channel);

    const [page] = await readPdfPages(file.bytes);
    expect(file).toMatchObject({ channel, name: 'Vendor.pdf' });
    expect(page.text).toContain('Ana Rivera');
  },
);

it('marks the document as exported', async () => {
  await sendDocument('save');

  expect(getStatus()).toBe('exported');
});

it('leaves the status at draft when saving is cancelled', async () => {
  app.device.outcomes.saveShareAndPrint = 'cancelled';

  await sendDocument('save');

  expect(getStatus()).toBe('draft');
});

it.each(['success', 'cancelled', 'failing'])(
  'removes the staged file after the save outcome %s',
  async outcome => {
    app.device.outcomes.saveShareAndPrint = outcome;

    await Promise.allSettled([sendDocument('save')]);

    expect(listStagedFiles()).toEqual([]);
  },
);

it('keeps a shared file for the receiving app until the next launch', async () => {
  await sendDocument('share');
  expect(listStagedFiles()).toHaveLength(1);

  await launchStore(app.device);

  expect(listStagedFiles()).toEqual([]);
});

it('keeps the draft when the disk is full', async () => {
  app.device.outcomes.disk = 'full';

  await expect(sendDocument('save')).rejects.toMatchObject({ code: 'storage-full' });

  expect(readFieldValues(app.store).fullName).toBe('Ana Rivera');
});

it.each([
  [false, true],
  [true, false],
])(
  'with withoutSignatures %s, makes a PDF whose signed state is %s',
  async (withoutSignatures, isSigned) => {
    signFirstPage(app.store);

    const { store } = await launchWithDocument(
      await sendDocument('print', { mode: 'flat', withoutSignatures }),
    );

    expect(selectHasSignedSource(store.getState())).toBe(isSigned);
  },
);

it('stores neither a typed TIN nor a signature path in plain text after a relaunch', async () => {
  fillFields(app.store, { ssn: SSN });
  signFirstPage(app.store);
  await sendDocument('share', { mode: 'editable' });
  await app.store.dispatch(closeDocument());
  // The shared file proves that the scan finds what it looks for.
  expect(await readStoredText(app.device)).toContain(SSN);

  await launchStore(app.device);

  const storedText = await readStoredText(app.device);
  expect(storedText).not.toContain(SSN);
  expect(storedText).not.toContain(buildSignature().path);
});
