import {
  buildCommentPdf,
  buildFormPdf,
  buildPdf,
  buildPrefilledPdf,
  formatForm,
  formatText,
  WIDGET_RECT,
} from '../../test-utils/pdf-fixtures';
import { measureEdgeError, measureInkBounds, readFirstPage } from '../../test-utils/pdf-inspection';
import { createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { readPdfPages } from '../../test-utils/pdfjs';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const { openBytes, writeDisplayBytes } = createPdfWorkspace(createTemporaryDirectory());
const displayPage = async (bytes, pageIndex) =>
  writeDisplayBytes(await openBytes(bytes), pageIndex);

it('holds one page, cropped and rotated as in the source', async () => {
  const page = {
    content: formatText('two', 50, 50),
    entries: '/Rotate 90 /CropBox [20 20 220 120]',
  };

  const pages = await readPdfPages(await displayPage(buildPdf({ pages: [{}, page] }), 1));

  expect(pages).toMatchObject([{ text: 'two', width: 100, height: 200 }]);
});

it("shows a writable field's border without its value", async () => {
  const output = await displayPage(buildPrefilledPdf('Dana', '/MK << /BC [0] >>'));

  expect((await readFirstPage(output)).text).toBe('');
  expect(await measureInkBounds(output)).toEqual(WIDGET_RECT);
});

it('shows a checked box as cleared', async () => {
  const source = buildFormPdf({
    widgets: ['/FT /Btn /T (agrees) /AS /On /AP << /N << /On 20 0 R >> >>'],
    objects: { 20: formatForm('0 0 9 9 re f') },
  });

  expect(await measureInkBounds(await displayPage(source))).toBeNull();
});

it.each([
  ['a read-only value', '/FT /Tx /T (a) /Ff 1 /V (Dana)', 'Dana'],
  ['a list box', '/FT /Ch /T (a) /Opt [(Dana)]', 'Dana'],
  ['a Chinese value', '/FT /Tx /T (a) /V <FEFF738B>', 'Dana'],
  ['a Hebrew value', '/FT /Tx /T (a) /V <FEFF05D305DF>', 'Dana'],
  ['a digital signature', '/FT /Sig /T (a) /V << /Type /Sig >>', 'Dana'],
  ['a stamp', '/Subtype /Stamp', 'Dana'],
  ['nothing of a hidden stamp', '/Subtype /Stamp /F 2', ''],
])('draws %s into the page', async (_, entries, text) => {
  const source = buildFormPdf({
    widgets: [`${entries} /AP << /N 20 0 R >>`],
    objects: { 20: formatForm(formatText('Dana')) },
  });

  expect(await readFirstPage(await displayPage(source))).toMatchObject({ text, annotations: [] });
});

it('leaves out the XObjects that only other pages draw', async () => {
  const source = buildPdf({
    pages: [{ content: '/A Do' }, { content: '/B Do' }],
    pageTree: '/Resources << /XObject << /A 10 0 R /B 11 0 R >> >>',
    objects: { 10: formatForm(formatText('FirstScan')), 11: formatForm(formatText('SecondScan')) },
  });

  expect((await displayPage(source, 1)).toString('latin1').match(/\w+Scan/g)).toEqual([
    'SecondScan',
  ]);
});

describe('a comment with no appearance', () => {
  it.each([
    ['Square', ''],
    ['Circle', '/IC [0] /BS << /W 0 >>'],
    ['Line', '/L [50 100 250 120]'],
    ['Polygon', '/Vertices [50 100 250 100 250 120 50 120]'],
    ['Ink', '/InkList [[50 100 90 120] [200 120 250 100]]'],
    ['Highlight', '/QuadPoints [50 120 250 120 50 100 250 100]'],
  ])('is drawn for the subtype %s', async (subtype, entries) => {
    const output = await displayPage(buildCommentPdf(`/Subtype /${subtype} /C [0] ${entries}`));

    expect(measureEdgeError(await measureInkBounds(output), WIDGET_RECT)).toBeLessThan(1);
  });

  it('is drawn through the middle of the text that it strikes out', async () => {
    const source = buildCommentPdf(
      '/Subtype /StrikeOut /QuadPoints [50 120 250 120 50 100 250 100]',
    );

    expect(await measureInkBounds(await displayPage(source))).toEqual({
      ...WIDGET_RECT,
      y: 89.5,
      height: 1,
    });
  });

  it('shows its free text', async () => {
    const output = await displayPage(buildCommentPdf('/Subtype /FreeText /Contents (No pets)'));

    expect((await readFirstPage(output)).text).toBe('No pets');
  });
});
