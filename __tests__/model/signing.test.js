import { listPlacementLines } from '../../src/model/signature-lines';
import { signAtPoint, signLines } from '../../src/model/signing';
import { buildDraft, buildPlacement, SOURCE_ID } from '../../test-utils/builders';
import { buildLine, DATE_CONTEXT, SIGNATURE } from '../../test-utils/signing';

const DATE_RECT = { x: 400, y: 604, width: 120, height: 16 };

function signLine(lineOverrides, { draft = buildDraft(), fields = [] } = {}) {
  return signLines(draft, {
    signature: SIGNATURE,
    lines: [buildLine(lineOverrides)],
    sources: { [SOURCE_ID]: { fields } },
    dateContext: DATE_CONTEXT,
  });
}

function buildDateField(overrides) {
  const widgets = [{ pageIndex: 0, rect: DATE_RECT }];
  return { name: 'signedOn', type: 'text', value: '', maxLength: null, widgets, ...overrides };
}

const listDates = ({ draft }) => draft.placements.filter(({ kind }) => kind === 'date');
const listDateTexts = result => listDates(result).map(date => date.content);

describe('a signature on a line', () => {
  it('has its baseline just above the line', () => {
    const [{ y, height }] = signLine().placements;

    expect(y + (height * SIGNATURE.baselineY) / SIGNATURE.height).toBeCloseTo(618);
  });

  it('does not shrink into a 12 pt field', () => {
    const [placement] = signLine({ rect: { x: 100, y: 600, width: 250, height: 12 } }).placements;

    expect(placement.height).toBeCloseTo(28);
  });

  it('shrinks in proportion to fit a short line', () => {
    const [placement] = signLine({ rect: { x: 100, y: 600, width: 66, height: 20 } }).placements;

    expect(placement).toMatchObject({ width: 60, height: 20 });
  });

  it('stays under the field above', () => {
    const widgets = [{ pageIndex: 0, rect: { x: 100, y: 578, width: 250, height: 20 } }];

    const [placement] = signLine({}, { fields: [buildDateField({ widgets })] }).placements;

    expect(placement.y).toBeCloseTo(598);
  });

  it('stays under the entry above', () => {
    const entry = buildPlacement({ kind: 'text', x: 120, y: 584, width: 60, height: 14 });

    const [placement] = signLine({}, { draft: buildDraft({ placements: [entry] }) }).placements;

    expect(placement.y).toBeCloseTo(598);
  });

  it('stays on the page', () => {
    const [placement] = signLine({ rect: { x: 100, y: 0, width: 250, height: 10 } }).placements;

    expect(placement.y).toBe(0);
  });

  it('turns with a turned line', () => {
    const box = { x: 100, y: 300, width: 200, height: 20, rotationDeg: 90 };

    expect(signLine({ box }).placements[0].rotationDeg).toBe(90);
  });

  it("replaces a template's empty box", () => {
    const draft = buildDraft({
      placements: [buildPlacement({ kind: 'signature', signatureId: null })],
    });

    const result = signLine(listPlacementLines(draft.placements)[0], { draft });

    expect(result.draft.placements).toMatchObject([{ signatureId: SIGNATURE.id }]);
  });
});

it('is upright when placed freely on a rotated page', () => {
  const page = { ...buildDraft().pages[0], rotation: 90 };
  const point = { x: 300, y: 400 };

  const { placements } = signAtPoint(buildDraft({ pages: [page] }), {
    signature: SIGNATURE,
    page,
    point,
  });

  expect(placements[0].rotationDeg).toBe(270);
});

describe('the date', () => {
  it('is not written where no date line is known', () => {
    expect(signLine().isDated).toBe(false);
  });

  it("has the region's format", () => {
    expect(listDateTexts(signLine({ dateRect: DATE_RECT }))).toEqual(['04/03/2027']);
  });

  it('has the format that the form prescribes', () => {
    expect(listDateTexts(signLine({ dateRect: DATE_RECT, dateFormat: 'MM-dd-yyyy' }))).toEqual([
      '03-04-2027',
    ]);
  });

  it('is split between preprinted slashes', () => {
    const dateParts = ['MM', 'dd', 'yyyy'].map((dateFormat, index) => ({
      dateFormat,
      rect: { ...DATE_RECT, x: 400 + 40 * index, width: 30 },
    }));

    expect(listDateTexts(signLine({ dateParts }))).toEqual(['03', '04', '2027']);
  });

  it('shrinks to a short date line', () => {
    const [date] = listDates(signLine({ dateRect: { ...DATE_RECT, width: 40 } }));

    expect(date.width).toBeCloseTo(40);
  });

  it.each([
    ['that the line names', { dateFieldName: 'signedOn' }],
    ['that lies on the date line', { dateRect: DATE_RECT }],
  ])('goes in the field %s', (_description, line) => {
    const { draft } = signLine(line, { fields: [buildDateField()] });

    expect(draft.fieldValues[SOURCE_ID]).toEqual({ signedOn: '04/03/2027' });
  });

  it('loses its separators in a field of eight cells', () => {
    const { draft } = signLine(
      { dateRect: DATE_RECT },
      { fields: [buildDateField({ maxLength: 8 })] },
    );

    expect(draft.fieldValues[SOURCE_ID]).toEqual({ signedOn: '04032027' });
  });

  it('goes in a detected field', () => {
    const detectedField = buildPlacement({
      kind: 'detected',
      fieldType: 'text',
      content: '',
      ...DATE_RECT,
    });

    const { draft } = signLine(
      { dateRect: DATE_RECT },
      { draft: buildDraft({ placements: [detectedField] }) },
    );

    expect(draft.placements[0].content).toBe('04/03/2027');
  });

  it("does not overwrite a field's value", () => {
    const fields = [buildDateField({ value: '1/1/2027' })];

    expect(signLine({ dateRect: DATE_RECT }, { fields }).isDated).toBe(false);
  });

  it('does not cover text that the user placed', () => {
    const draft = buildDraft({
      placements: [buildPlacement({ kind: 'text', content: 'Jan 1', ...DATE_RECT })],
    });

    expect(signLine({ dateRect: DATE_RECT }, { draft }).isDated).toBe(false);
  });
});
