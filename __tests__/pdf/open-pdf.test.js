import { truncateSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import range from 'lodash/range';
import sum from 'lodash/sum';
import { openPdf } from '../../src/pdf/open-pdf';
import {
  buildFormPdf,
  buildPdf,
  buildTextFieldPdf,
  formatStream,
  formatWidget,
  PAGE_SIZE,
  replaceInPdf,
  updatePdf,
} from '../../test-utils/pdf-fixtures';
import { loadWithPdfLib } from '../../test-utils/pdf-inspection';
import { createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const { openBytes, services, storeBytes, writeDisplayBytes } = createPdfWorkspace(
  createTemporaryDirectory(),
);
const readFirstField = async bytes => (await openBytes(bytes)).fields[0];

describe('signed state', () => {
  it.each([
    ['a signature field with a value', { widgets: ['/FT /Sig /T (s) /V << /Type /Sig >>'] }, true],
    ['an empty signature field', { widgets: ['/FT /Sig /T (s)'] }, false],
    ['usage rights', { widgets: [], catalog: '/Perms << /UR3 << /Type /Sig >> >>' }, false],
  ])('of a file with %s', async (_, form, expected) => {
    expect((await openBytes(buildFormPdf(form))).isSigned).toBe(expected);
  });
});

describe('file structure', () => {
  const form = buildTextFieldPdf('/V (old)');
  const updatedForm = updatePdf(form, { 10: formatWidget('/FT /Tx /T (name) /V (new)') });
  const breakStartOffset = bytes => replaceInPdf(bytes, /startxref\n\d+/g, 'startxref\n7');
  const compressPdf = async bytes => Buffer.from(await (await loadWithPdfLib(bytes)).save());

  it.each([
    ['an incremental update', () => updatedForm],
    ['object streams', () => compressPdf(updatedForm)],
    [
      'bytes before the header',
      () => Buffer.concat([Buffer.from('HTTP/1.1 200\n\n'), updatedForm]),
    ],
    ['bytes after the end', () => Buffer.concat([updatedForm, Buffer.alloc(3000, 'x')])],
    ['a wrong startxref', () => breakStartOffset(updatedForm)],
    ['object streams and a wrong startxref', () => compressPdf(updatedForm).then(breakStartOffset)],
    ['shifted offsets', () => replaceInPdf(updatedForm, '1 0 obj', '% inserted comment\n1 0 obj')],
    ['no cross-reference table', () => replaceInPdf(updatedForm, /\nxref[^%]*/g, '\n')],
  ])('reads the newest value from a file with %s', async (_, buildBytes) => {
    expect((await readFirstField(await buildBytes())).value).toBe('new');
  });

  it.each([
    ['a stray parenthesis', '/A 1 )'],
    ['a space in a name', '/A /Arial Unicode /B 1'],
    ['a key with no value', '/A'],
    ['a malformed number', '/A [1 - 2] /B --3'],
  ])('reads a page whose dictionary has %s', async (_, entries) => {
    expect((await openBytes(buildPdf({ pages: [{ entries }] }))).pageSizes).toEqual([PAGE_SIZE]);
  });

  it('ignores a wrong page count', async () => {
    expect((await openBytes(buildPdf({ pageTree: '/Count 999999' }))).pageSizes).toHaveLength(1);
  });

  it('reads a cross-reference table with a comment of a million digits', async () => {
    const bytes = replaceInPdf(buildPdf(), 'trailer', `%${'1'.repeat(1_000_000)}\ntrailer`);

    expect((await openBytes(bytes)).pageSizes).toEqual([PAGE_SIZE]);
  });

  it('sizes a page by its inherited rotation and its crop box', async () => {
    const bytes = buildPdf({
      pageTree: '/Rotate -90',
      pages: [{ entries: '/CropBox [400 150 20 10]' }],
    });

    expect((await openBytes(bytes)).pageSizes).toEqual([{ width: 140, height: 280 }]);
  });

  it('reads all pages of a file with thousands of objects in streams', async () => {
    const pages = range(1200).map(index => ({ entries: `/MediaBox [0 0 ${index + 1} 9]` }));

    const { pageSizes } = await openBytes(await compressPdf(buildPdf({ pages })));

    expect(pageSizes.map(({ width }) => width)).toEqual(range(1, 1201));
  });

  it('recovers from object numbers beyond the safe integers', async () => {
    const compressedForm = await compressPdf(updatedForm);
    const bytes = replaceInPdf(compressedForm, /\/Index \[ .*/, `/Index [${2 ** 53} 4]`);

    expect((await readFirstField(bytes)).value).toBe('new');
  });
});

describe('file access', () => {
  /** Opens bytes, and returns the length of the base64 that each read gave. */
  async function listReadSizes(bytes) {
    const readSizes = [];
    async function readBase64(...args) {
      const base64 = await services.fileSystem.readBase64(...args);
      readSizes.push(base64.length);
      return base64;
    }
    await openPdf({ ...services.fileSystem, readBase64 }, storeBytes(bytes));
    return readSizes;
  }

  it('reads a small file in one call', async () => {
    expect(await listReadSizes(buildTextFieldPdf())).toHaveLength(1);
  });

  it('leaves the data of a large stream on disk', async () => {
    const bytes = buildPdf({ pages: [{ content: ' '.repeat(2_000_000) }] });

    expect(sum(await listReadSizes(bytes))).toBeLessThan(20_000);
  });
});

describe('refusals', () => {
  const plain = buildPdf();
  const buildPageWith = entries => buildPdf({ pages: [{ entries }] });

  it.each([
    ['an empty file', 'not-pdf', () => Buffer.alloc(0)],
    ['a text file', 'not-pdf', () => Buffer.from('Dear Dana')],
    ['a header alone', 'damaged-pdf', () => Buffer.from('%PDF-1.7\n')],
    ['a truncated file', 'damaged-pdf', () => plain.subarray(0, plain.indexOf('endstream'))],
    ['an encrypted file', 'encrypted', () => buildPdf({ trailer: '/Encrypt << /V 1 >>' })],
    [
      'a dynamic XFA form',
      'dynamic-xfa',
      () => buildFormPdf({ widgets: [], acroForm: '/XFA []', catalog: '/NeedsRendering true' }),
    ],
    ['a file with no pages', 'damaged-pdf', () => buildPdf({ pages: [] })],
    ['a missing page', 'damaged-pdf', () => buildPdf({ pageTree: '/Kids [100 0 R 77 0 R]' })],
    ['a cyclic page tree', 'damaged-pdf', () => buildPdf({ pageTree: '/Kids [2 0 R]' })],
    [
      'a cyclic field tree',
      'damaged-pdf',
      () => buildTextFieldPdf('/Parent 20 0 R', { objects: { 20: '<< /Parent 10 0 R >>' } }),
    ],
    [
      'a cyclic cross-reference chain',
      'damaged-pdf',
      () => buildPdf({ trailer: `/Prev ${plain.indexOf('xref')}` }),
    ],
    [
      'arrays nested 101 deep',
      'damaged-pdf',
      () => buildPageWith(`/A ${'['.repeat(101)}${']'.repeat(101)}`),
    ],
    [
      '5,001 pages',
      'pdf-too-large',
      () => buildPdf({ pages: range(5001).map(() => ({})), pageTree: '/Count 1' }),
    ],
    [
      '20,001 widgets',
      'pdf-too-large',
      () => buildPageWith(`/Annots [${'<< /Subtype /Widget >>'.repeat(20_001)}]`),
    ],
  ])('refuses %s with %s', async (_, code, buildBytes) => {
    await expect(openBytes(buildBytes())).rejects.toMatchObject({ code });
  });

  it('refuses a page tree that overlaps the next object in its object stream', async () => {
    const stream = formatStream('2 0 9 8 << /Kids [100 0 R] >>', '/Type /ObjStm /N 2 /First 8');
    const bytes = replaceInPdf(buildPdf({ objects: { 10: stream } }), 'startxref', '');

    await expect(openBytes(bytes)).rejects.toMatchObject({ code: 'damaged-pdf' });
  });

  it('refuses a file over 150 MB', async () => {
    const path = storeBytes(plain);
    truncateSync(path, 150 * 2 ** 20 + 1);

    await expect(openPdf(services.fileSystem, path)).rejects.toMatchObject({
      code: 'pdf-too-large',
    });
  });

  it('stops at a stream that inflates past 200 MB', async () => {
    const data = deflateSync(Buffer.alloc(201 * 2 ** 20), { level: 1 }).toString('latin1');
    const pdf = await openBytes(
      buildTextFieldPdf('/MK << /BC [0] >>', {
        objects: { 101: formatStream(data, '/Filter /FlateDecode') },
      }),
    );

    await expect(writeDisplayBytes(pdf)).rejects.toMatchObject({ code: 'pdf-too-large' });
  });

  it('stops when the signal is aborted', async () => {
    await expect(openBytes(plain, { signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});
