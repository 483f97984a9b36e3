import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { buildPlacement, SOURCE_ID } from '../../test-utils/builders';
import {
  buildFormPdf,
  buildPdf,
  buildPrefilledPdf,
  formatStream,
  formatText,
  updatePdf,
} from '../../test-utils/pdf-fixtures';
import { loadWithPdfLib, readPageTexts } from '../../test-utils/pdf-inspection';
import { buildSourceDraft, createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const { exportBytes, exportDraft, openBytes } = createPdfWorkspace(createTemporaryDirectory());
const largeData = randomBytes(1_000_000).toString('latin1');
const largePdf = buildPdf({
  catalog: '/Metadata 10 0 R',
  objects: { 10: formatStream(largeData) },
});

describe('copying', () => {
  const content = formatText('Lease');

  it('copies a stream larger than one chunk byte for byte', async () => {
    expect((await exportBytes(largePdf)).includes(largeData, 'latin1')).toBe(true);
  });

  it.each([
    ['indirect', '10 0 R'],
    ['too short', '3'],
    ['too long', '9999'],
    ['its own object', '101 0 R'],
  ])('writes the true length of a stream whose /Length is %s', async (_, length) => {
    const objects = {
      10: content.length,
      101: `<< /Length ${length} >>\nstream\n${content}\nendstream`,
    };

    const output = await exportBytes(buildPdf({ objects }));

    expect(output.includes(`/Length ${content.length} >>\nstream\n${content}\nendstream`)).toBe(
      true,
    );
  });

  it('keeps a stream that has a comment after its dictionary', async () => {
    const objects = { 101: formatStream(content).replace('>>', '>> % generated') };

    expect(await readPageTexts(await exportBytes(buildPdf({ objects })))).toEqual(['Lease']);
  });

  it('does not renumber what looks like a reference in a string', async () => {
    const title = 'see 101 0 R endobj';
    const source = buildPdf({
      catalog: '/Extra 10 0 R',
      objects: { 10: `<< /Title (${title}) >>` },
    });

    expect((await exportBytes(source)).includes(title)).toBe(true);
  });

  it('copies all of an object that has endobj in a name', async () => {
    const source = buildPdf({ catalog: '/Extra 10 0 R', objects: { 10: '[/endobj /LastItem]' } });

    expect((await exportBytes(source)).includes('/LastItem')).toBe(true);
  });

  it('keeps the document information', async () => {
    const source = buildPdf({ trailer: '/Info 10 0 R', objects: { 10: '<< /Title (Lease) >>' } });

    expect((await loadWithPdfLib(await exportBytes(source))).getTitle()).toBe('Lease');
  });

  it('leaves out what an incremental update replaced', async () => {
    const original = buildPdf({ pages: [{ content: formatText('Superseded') }] });

    const output = await exportBytes(updatePdf(original, { 101: formatStream(content) }));

    expect(await readPageTexts(output)).toEqual(['Lease']);
    expect(output.includes('Superseded')).toBe(false);
  });
});

it('gives the same bytes from a handle that other exports have used', async () => {
  const pdf = await openBytes(buildPrefilledPdf('Dana'));
  const exportWith = (mode, edits) =>
    exportDraft({
      draft: buildSourceDraft(pdf, edits),
      pdfsBySourceId: { [SOURCE_ID]: pdf },
      mode,
    });
  const edits = { fieldValues: { name: 'Иван' }, placements: [buildPlacement()] };
  const expected = await exportWith('editable');

  const outputs = await Promise.all([
    exportWith('flat', edits),
    exportWith('editable', edits),
    exportWith('editable'),
  ]);

  expect(outputs[2]).toEqual(expected);
});

it('reads back any values from an editable export', async () => {
  const source = buildFormPdf({
    widgets: [
      '/FT /Tx /T (notes) /Ff 4096',
      '/FT /Btn /T (agrees)',
      '/FT /Ch /T (days) /Ff 2097152 /Opt [(Mo) (Tu) (We)]',
    ],
  });
  const values = fc.record({
    notes: fc.string({ unit: fc.constantFrom(...'aZ09 ()\\<>/%#\néñŁễИΩ€😀') }),
    agrees: fc.constantFrom('Yes', 'Off'),
    days: fc.subarray(['Mo', 'Tu', 'We']),
  });
  const property = fc.asyncProperty(values, async fieldValues => {
    const { fields } = await openBytes(
      await exportBytes(source, { mode: 'editable', fieldValues }),
    );

    expect(Object.fromEntries(fields.map(field => [field.name, field.value]))).toEqual(fieldValues);
  });
  await fc.assert(property, { seed: 3, numRuns: 40 });
});

it('reports progress up to the last page', async () => {
  const reports = [];

  await exportBytes(buildPdf({ pages: [{}, {}, {}] }), {
    onProgress: report => reports.push(report),
  });

  expect(reports[0].current).toBeLessThan(3);
  expect(reports.at(-1)).toEqual({ current: 3, total: 3 });
});

describe('an export that stops while writing', () => {
  async function interruptExport(interrupt) {
    const outcomes = {};
    const controller = new AbortController();
    const workspace = createPdfWorkspace(createTemporaryDirectory(), outcomes);
    const { fileSystem } = workspace.services;
    const options = {
      signal: controller.signal,
      onProgress: () => interrupt({ controller, outcomes }),
    };
    const { code } = await workspace.exportBytes(largePdf, options).catch(error => error);
    return { code, fileNames: await fileSystem.listDirectory(fileSystem.cacheDirectory) };
  }

  it('leaves no file when it is cancelled', async () => {
    const result = await interruptExport(({ controller }) => controller.abort());

    expect(result).toEqual({ code: 'cancelled', fileNames: [] });
  });

  it('leaves no file when the disk fills up', async () => {
    const result = await interruptExport(({ outcomes }) =>
      Object.assign(outcomes, { disk: 'full' }),
    );

    expect(result).toEqual({ code: 'storage-full', fileNames: [] });
  });
});
