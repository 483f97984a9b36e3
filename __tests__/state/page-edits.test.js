import { decodePDFRawStream, PDFDocument, PDFRawStream } from 'pdf-lib';
import { setFieldValues } from '../../src/model/field-values';
import { appendBlankPage, movePage, removePage, rotatePage } from '../../src/model/pages';
import { addPlacements, createTextPlacement } from '../../src/model/placements';
import { readFileBytes, writeFileBytes } from '../../src/services/file-bytes';
import { appendPdfPages } from '../../src/state/append-pdf-pages';
import { editDraft, selectDraft, undoEdit } from '../../src/state/draft-slice';
import { selectHasSignedSource, stageExport } from '../../src/state/export-document';
import { launchWithDocument } from '../../test-utils/launch-store';
import { readPdfPages } from '../../test-utils/pdfjs';
import { resolveSampleFile } from '../../test-utils/sample-files';

let store;
let fileSystem;

beforeEach(async () => {
  const app = await launchWithDocument('agreement');
  store = app.store;
  fileSystem = app.services.fileSystem;
});

const getPages = () => selectDraft(store.getState()).pages;
const applyEdit = (edit, ...args) => store.dispatch(editDraft(draft => edit(draft, ...args)));

async function exportBytes(mode) {
  return readFileBytes(fileSystem, (await store.dispatch(stageExport({ mode }))).path);
}

async function appendSample(key) {
  const path = `${fileSystem.cacheDirectory}/appended`;
  await writeFileBytes(fileSystem, path, (await resolveSampleFile(key)).bytes);
  await store.dispatch(appendPdfPages({ path }));
}

/** Returns the strings in every stream of the file, whether or not a page refers to the stream. */
async function readStreamStrings(bytes) {
  const { context } = await PDFDocument.load(Uint8Array.from(bytes));
  return context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFRawStream)
    .map(([, stream]) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'))
    .flatMap(content => [...content.matchAll(/<([0-9a-f]+)>/gi)])
    .map(([, hex]) => Buffer.from(hex, 'hex').toString('latin1'));
}

it.each(['flat', 'editable'])(
  "leaves a deleted page's text out of the bytes of the %s export",
  async mode => {
    applyEdit(removePage, getPages()[1].id);

    const strings = await readStreamStrings(await exportBytes(mode));

    expect(strings.filter(text => text.startsWith('Part')).sort()).toEqual([
      'Part 1 of 3',
      'Part 3 of 3',
    ]);
  },
);

it('moves and turns a placement with its page', async () => {
  const pageId = getPages()[2].id;
  applyEdit(addPlacements, [createTextPlacement({ pageId, content: 'Paid', x: 10, y: 10 })]);

  applyEdit(movePage, { pageId, toIndex: 0 });
  applyEdit(rotatePage, pageId);

  const [{ width, textItems }] = await readPdfPages(await exportBytes('flat'));
  const { x, y } = textItems.find(item => item.text === 'Paid');
  expect(Math.hypot(width - x, y)).toBeLessThan(30);
});

it('exports a blank page', async () => {
  applyEdit(appendBlankPage);

  const pages = await readPdfPages(await exportBytes('flat'));

  expect(pages[3]).toMatchObject({ width: 612, height: 792, text: '' });
});

it('keeps the fields of an added form fillable', async () => {
  await appendSample('vendorForm');

  applyEdit(setFieldValues, getPages()[3].sourceId, { fullName: 'Ana Rivera' });

  const pages = await readPdfPages(await exportBytes('editable'));
  expect(pages[3].widgets[0]).toMatchObject({ fieldValue: 'Ana Rivera', readOnly: false });
});

it('counts the document as signed once it has a page of a signed PDF', async () => {
  await appendSample('signed');

  expect(selectHasSignedSource(store.getState())).toBe(true);
});

it('removes all pages of an added PDF with one undo', async () => {
  await appendSample('lease');

  store.dispatch(undoEdit());

  expect(getPages()).toHaveLength(3);
});
