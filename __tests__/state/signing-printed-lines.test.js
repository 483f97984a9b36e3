import { degrees, PDFName, PDFString } from 'pdf-lib';
import { PAGE_HEIGHT } from '../../dev/samples/sample-page';
import { signLines } from '../../src/model/signing';
import { getBoxBounds } from '../../src/page-layout/box-geometry';
import { editDraft, selectDraft } from '../../src/state/draft-slice';
import { selectOpenDocument } from '../../src/state/open-document-slice';
import { analyzeAllPages } from '../../src/state/page-analysis';
import { selectSignatureLines } from '../../src/state/signature-lines';
import { launchWithDocument } from '../../test-utils/launch-store';
import { buildPrintedPage } from '../../test-utils/printed-pages';
import { DATE_CONTEXT, SIGNATURE } from '../../test-utils/signing';

async function launchWithAnalyzedPage(drawPage) {
  const bytes = await buildPrintedPage(drawPage);
  const { store } = await launchWithDocument({ name: 'Form.pdf', bytes });
  await store.dispatch(analyzeAllPages());
  return store;
}

function signAllLines(store) {
  const state = store.getState();
  return signLines(selectDraft(state), {
    signature: SIGNATURE,
    lines: selectSignatureLines(state),
    sources: selectOpenDocument(state).sources,
    dateContext: DATE_CONTEXT,
  });
}

const signPage = async drawPage => signAllLines(await launchWithAnalyzedPage(drawPage));
const listDateTexts = ({ draft }) =>
  draft.placements.filter(({ kind }) => kind === 'date').map(date => date.content);

describe('the date of 4 March 2027', () => {
  it.each([
    ['Date (mm/dd/yy): ______________', '', ['03/04/27']],
    ['Date (YYYY-MM-DD): ______________', '', ['2027-03-04']],
    ['Fecha (mes/día/año): ______________', '', ['03/04/2027']],
    ['Date (mm/dd/yyyy): ______/______/______', '', ['03', '04', '2027']],
    ['Date: ______/______/______', 'Write dates as mm/dd/yyyy', ['03', '04', '2027']],
    ['Date: _________/_________/_________', '', []],
    ['Date: ______________', 'Arrival (mm/dd/yyyy)\nDeparture (dd/mm/yyyy)', []],
  ])('in %j on a page that says %j is %j', async (dateLine, otherText, expectedTexts) => {
    const result = await signPage(({ drawText }) => {
      drawText(otherText, { y: 100 });
      drawText(`Signature: ${'_'.repeat(30)}`, { y: 300 });
      drawText(dateLine, { x: 320, y: 300 });
    });

    expect(listDateTexts(result)).toEqual(expectedTexts);
  });

  it('is written beside a signature field', async () => {
    const result = await signPage(({ page, drawSignatureLine }) => {
      drawSignatureLine(300);
      const { context } = page.doc;
      const widget = context.obj({ Subtype: 'Widget', FT: 'Sig', Rect: [108, 490, 360, 510] });
      widget.set(PDFName.of('T'), PDFString.of('buyer'));
      const reference = context.register(widget);
      page.node.addAnnot(reference);
      page.doc.getForm().acroForm.addField(reference);
    });

    expect(result.draft.placements.map(({ kind }) => kind)).toEqual(['date', 'signature']);
  });

  it('is not written in a field for a birth date', async () => {
    const result = await signPage(({ page, drawSignatureLine }) => {
      drawSignatureLine(300);
      const field = page.doc.getForm().createTextField('birthDate');
      field.addToPage(page, { x: 414, y: 491, width: 144, height: 14, borderWidth: 0 });
    });

    expect(result).toMatchObject({ placements: [{ kind: 'signature' }], isDated: false });
  });
});

it('keeps a signature under the printed blank above its line', async () => {
  const { placements } = await signPage(({ drawText, drawRule, drawSignatureLine }) => {
    drawText('Name', { y: 280 });
    drawRule({ x: 108, y: 282, width: 252 });
    drawSignatureLine(300);
  });

  expect(placements[0].y).toBeCloseTo(282, -0.5);
});

describe('a page that the user has turned', () => {
  async function turnAndSignPage(sourceRotation, rotation) {
    const store = await launchWithAnalyzedPage(({ page, drawSignatureLine }) => {
      drawSignatureLine(300);
      page.setRotation(degrees(sourceRotation));
    });
    store.dispatch(editDraft(draft => ({ ...draft, pages: [{ ...draft.pages[0], rotation }] })));
    await store.dispatch(analyzeAllPages());
    return signAllLines(store).draft.placements;
  }

  it('upright is signed and dated along its lines', async () => {
    const placements = await turnAndSignPage(90, 270);

    const x = expect.closeTo(PAGE_HEIGHT - 302, -1);
    expect(placements.map(box => ({ ...box, ...getBoxBounds(box) }))).toMatchObject([
      { kind: 'date', rotationDeg: 90, x, y: expect.closeTo(417, -1) },
      { kind: 'signature', rotationDeg: 90, x, y: expect.closeTo(111, -1) },
    ]);
  });

  it('sideways keeps its lines', async () => {
    expect(await turnAndSignPage(0, 90)).toMatchObject([{ rotationDeg: 0 }, { rotationDeg: 0 }]);
  });
});

it.each([
  ['Official use only', 680, true],
  ['Official use only', 100, false],
  ['Use only black ink', 680, false],
])(
  'under "%s" at y %d, initials are for another party: %s',
  async (heading, y, isForOtherParty) => {
    const store = await launchWithAnalyzedPage(({ drawText }) => {
      drawText(heading, { y });
      drawText('Initials: __________', { y: y + 24 });
    });

    expect(selectSignatureLines(store.getState())).toMatchObject([{ isForOtherParty }]);
  },
);
