import fontkit from '@pdf-lib/fontkit';
import fc from 'fast-check';
import { degrees, PDFDocument } from 'pdf-lib';
import { PAGE_FONT_NAME } from '../../../src/fonts/font-files';
import { toName } from '../../../src/pdf/objects/pdf-values';
import { createTask } from '../../../src/pdf/task';
import { readPageWords } from '../../../src/pdf/text/read-page-words';
import { createPdfWorkspace } from '../../../test-utils/pdf-workspace';
import { readPdfPages } from '../../../test-utils/pdfjs';
import { createTemporaryDirectory } from '../../../test-utils/temporary-directory';

const HELVETICA = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
const workspace = createPdfWorkspace(createTemporaryDirectory());

const showAt = operations => `BT /F1 10 Tf 100 700 Td ${operations} ET`;

/** The page has the font /F1, and the form XObject /X1 with formContent. */
async function buildPdf(content, { font, unicodeMap, formContent = '', changePage } = {}) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const addStream = (text, dict) => context.register(context.flateStream(text, dict));
  const formDict = { Subtype: 'Form', BBox: [0, 0, 612, 792], Matrix: [0.5, 0, 0, 0.5, 20, 30] };
  const resources = {
    Font: { F1: { ...HELVETICA, ...font, ToUnicode: unicodeMap && addStream(unicodeMap) } },
    XObject: { X1: addStream(formContent, formDict) },
  };
  const page = pdf.addPage([612, 792]);
  page.node.set(toName('Resources'), context.obj(resources));
  page.node.set(toName('Contents'), addStream(content));
  changePage?.(page);
  return pdf.save();
}

async function readWords(bytes, { rotation, signal } = {}) {
  const pdf = await workspace.openBytes(bytes);
  return readPageWords(pdf, { pageIndex: 0, rotation }, createTask({ signal }));
}

async function readTexts(content, options) {
  return (await readWords(await buildPdf(content, options), options)).map(word => word.text);
}

/** Each text item in the file must be one word. */
async function expectAgreementWithPdfjs(bytes) {
  const [{ textItems }] = await readPdfPages(bytes);
  const expectedWords = textItems.map(({ text, x, y, width, height }) => ({
    text,
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    width: expect.closeTo(width),
    fontSize: expect.closeTo(height),
  }));

  expect(expectedWords).not.toEqual([]);
  expect(await readWords(bytes)).toEqual(expectedWords);
}

describe('positions agree with pdf.js', () => {
  it.each([
    ['a text matrix', 'BT /F1 1 Tf 14 0 0 12 80 500 Tm (Name) Tj ET'],
    ['line operators', showAt("(One) Tj 5 -14 TD (Two) Tj T* (Three) Tj 20 TL (Four) '")],
    ['kerning', showAt('[(Wa) 40 (ter) -9000 (Far)] TJ')],
    ['character spacing and scaling', showAt('0.2 Tc 80 Tz (Narrow) Tj')],
    [
      'a saved graphics state',
      `q 0.5 0 0 0.5 10 10 cm ${showAt('(In) Tj')} Q ${showAt('(Out) Tj')}`,
    ],
  ])('for %s', async (_, content) => {
    await expectAgreementWithPdfjs(await buildPdf(content));
  });

  it('for a form XObject', async () => {
    const formContent = showAt('(Inside) Tj');

    await expectAgreementWithPdfjs(await buildPdf('1 0 0 1 7 9 cm /X1 Do', { formContent }));
  });

  it('for a font with its own widths', async () => {
    const font = { FirstChar: 65, LastChar: 66, Widths: [300, 900] };

    await expectAgreementWithPdfjs(await buildPdf(showAt('(ABBA) Tj'), { font }));
  });

  it('for a cropped and rotated page', async () => {
    function changePage(page) {
      page.setCropBox(30, 40, 500, 700);
      page.setRotation(degrees(90));
    }

    await expectAgreementWithPdfjs(
      await buildPdf('BT /F1 10 Tf 0 1 -1 0 200 300 Tm (Upright) Tj ET', { changePage }),
    );
  });

  it('for an embedded composite font', async () => {
    const pdf = await PDFDocument.create();
    pdf.registerFontkit(fontkit);
    const fontBase64 = await workspace.services.assetReader.readAssetBase64(
      `fonts/${PAGE_FONT_NAME}.ttf`,
    );
    const font = await pdf.embedFont(fontBase64, { subset: true });
    pdf.addPage().drawText('Łukasz\nNguyễn\nИван', { font, x: 50, y: 500 });

    await expectAgreementWithPdfjs(await pdf.save());
  });
});

describe('text', () => {
  it.each([
    ['escapes and nested parentheses', '(a\\)b(c)\\101) Tj', ['a)b(c)A']],
    ['a hexadecimal string with an odd digit count', '<54 6f7> Tj', ['Top']],
    ['words separated only by position', '[(Full) -280 (name)] TJ', ['Full', 'name']],
    ['underscores', '(Signature:______Date:___) Tj', ['Signature:', 'Date:']],
    ['a dot leader', '(Name:.......Age) Tj', ['Name:.', 'Age']],
    ['marked content and comments', '/P <</Lang (en)>> BDC % (No) Tj\n(Yes) Tj EMC', ['Yes']],
    ['an inline image', 'BI /W 2 /H 1 ID ((\nEI (After) Tj', ['After']],
  ])('is read through %s', async (_, operations, expectedTexts) => {
    expect(await readTexts(showAt(operations))).toEqual(expectedTexts);
  });

  it.each([
    ['WinAnsiEncoding', '(a\\361o)', 'año'],
    ['MacRomanEncoding', '(a\\226o)', 'año'],
    [{ Differences: [1, 'fi', 'oacute', 'uni0141'] }, '(\\001rm\\002\\003)', 'firmóŁ'],
  ])('follows the encoding %j', async (Encoding, string, expectedText) => {
    expect(await readTexts(showAt(`${string} Tj`), { font: { Encoding } })).toEqual([expectedText]);
  });

  it('outside the page is left out', async () => {
    expect(await readTexts(showAt('(On) Tj 9000 0 Td (Off) Tj'))).toEqual(['On']);
  });

  it('follows the characters and ranges of /ToUnicode', async () => {
    const unicodeMap = `1 beginbfchar <01> <0053> endbfchar
      2 beginbfrange <02> <04> <0067> <05> <06> [<006E> <00650064>] endbfrange`;

    expect(await readTexts(showAt('<0104020506> Tj'), { unicodeMap })).toEqual(['Signed']);
  });
});

describe('sideways text', () => {
  const content = 'BT /F1 10 Tf 0 1 -1 0 200 300 Tm (Margin) Tj ET';

  it('is left out', async () => {
    expect(await readTexts(content)).toEqual([]);
  });

  it('is read once the user has turned it upright', async () => {
    expect(await readTexts(content, { rotation: 90 })).toEqual(['Margin']);
  });
});

describe('damaged content', () => {
  it('gives the words before the damage', async () => {
    expect(await readTexts(`${showAt('(Kept) Tj')} Tf Do (unclosed`)).toEqual(['Kept']);
  });

  it('ends when a form draws itself', async () => {
    const content = `/X1 Do ${showAt('(After) Tj')}`;

    expect(await readTexts(content, { formContent: '/X1 Do' })).toEqual(['After']);
  });

  it('never rejects', async () => {
    const token = fc.constantFrom(
      ...'q Q cm BT Tf Tj TJ Td Tm " Do ID /F1 /X1 [ ] ( ) (a) <4 1 -'.split(' '),
    );
    const property = fc.asyncProperty(fc.array(token, { maxLength: 30 }), async tokens => {
      expect(await readTexts(showAt(`(Kept ) Tj ${tokens.join(' ')}`))).toContain('Kept');
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

it('stops when it is cancelled', async () => {
  const reading = readTexts('q Q '.repeat(200), { signal: AbortSignal.abort() });

  await expect(reading).rejects.toMatchObject({ code: 'cancelled' });
});
