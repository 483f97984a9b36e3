import { removeSensitiveText } from '../../src/model/sensitive-text';
import { planTemplate } from '../../src/model/template-draft';
import { buildDraft, buildPlacement, buildSignature, SOURCE_ID } from '../../test-utils/builders';

function buildTextField(name, { x = 50, y = 100, pageIndex = 0, ...overrides } = {}) {
  const widget = { pageIndex, rect: { x, y, width: 40, height: 14 }, rotationDeg: 0 };
  return { name, type: 'text', tooltip: '', value: '', widgets: [widget], ...overrides };
}

function getPlan({ fields = [], values = {}, hints, labels, foreignTin = '', ...draftOverrides }) {
  const draft = buildDraft({ fieldValues: { [SOURCE_ID]: values }, ...draftOverrides });
  const plan = planTemplate(draft, {
    sourcesById: { [SOURCE_ID]: { fields, hints, labels } },
    foreignTin,
  });
  return {
    draft: plan.templateDraft,
    draftValues: plan.templateDraft.fieldValues[SOURCE_ID],
    pdfValues: plan.pdfDraftsBySourceId[SOURCE_ID].fieldValues[SOURCE_ID],
  };
}

describe('removeSensitiveText', () => {
  it.each([
    '123-45-6789',
    '123456789',
    '123 – 45 – 6789',
    '12-3456789',
    '1  2  3   4  5   6  7  8  9',
    'XXX-XX-6789',
    '03/04/2027',
    '4.3.27',
    '2027-03-04',
    '03042027',
    'March 4th, 2027',
    '4 de marzo de 2027',
  ])('removes %s', text => {
    expect(removeSensitiveText([text])).toEqual(['']);
  });

  it.each([
    '(512) 555-0100',
    '5125550100',
    '78701-1234',
    '1200 May Street, Suite 40',
    '$1,250.00',
    'Net 30',
  ])('keeps %s', text => {
    expect(removeSensitiveText([text])).toEqual([text]);
  });

  it('keeps the text around a number', () => {
    expect(removeSensitiveText(['Rivera Studio, EIN 12-3456789'])).toEqual(['Rivera Studio, EIN']);
  });

  it('finds a split number between other numbers', () => {
    expect(removeSensitiveText(['78701', '123', '45', '6789', '7'])).toEqual([
      '78701',
      '',
      '',
      '',
      '7',
    ]);
  });
});

describe('field values', () => {
  const ROW_FIELDS = [
    buildTextField('c', { x: 200 }),
    buildTextField('a', { x: 100, y: 102 }),
    buildTextField('b', { x: 150 }),
  ];

  it('drops a TIN that is split over unnamed fields', () => {
    const fields = [...ROW_FIELDS, buildTextField('suite', { x: 120, y: 130 })];

    const { draftValues } = getPlan({
      fields,
      values: { a: '123', b: '45', c: '6789', suite: '40' },
    });

    expect(draftValues).toEqual({ a: '', b: '', c: '', suite: '40' });
  });

  it.each([
    ['a tax form map', { hints: { f1: { isTin: true } } }],
    ['a printed label', { labels: { f1: 'Foreign tax identifying number' } }],
    ['its tooltip', { fields: [buildTextField('f1', { tooltip: 'RFC' })] }],
    ['its password flag', { fields: [buildTextField('f1', { isPassword: true })] }],
  ])('drops a value that only %s marks as secret', (_description, options) => {
    const { draftValues } = getPlan({
      fields: [buildTextField('f1')],
      values: { f1: 'RIAA80X1' },
      ...options,
    });

    expect(draftValues).toEqual({ f1: '' });
  });

  it.each([
    ['EmployeeSignature', ''],
    ['Name as on Social Security card', 'Ana Rivera'],
    ['First name and middle initial', 'Ana Rivera'],
  ])('gives the field "%s" the value "%s"', (name, expectedValue) => {
    const { draftValues } = getPlan({
      fields: [buildTextField(name)],
      values: { [name]: 'Ana Rivera' },
    });

    expect(draftValues).toEqual({ [name]: expectedValue });
  });

  it('blanks in the PDF a prefilled TIN that the user typed over', () => {
    const fields = [buildTextField('f1', { value: '123-45-6789' })];

    expect(getPlan({ fields, values: { f1: 'Applied for' } })).toMatchObject({
      pdfValues: { f1: '' },
      draftValues: { f1: 'Applied for' },
    });
  });

  it('blanks in the PDF a TIN in a hidden field', () => {
    const fields = [buildTextField('f1', { value: '123456789', widgets: [] })];

    expect(getPlan({ fields }).pdfValues).toEqual({ f1: '' });
  });

  it('drops what was typed on a deleted page', () => {
    const fields = [buildTextField('notes', { pageIndex: 1 })];

    expect(getPlan({ fields, values: { notes: 'Private' } }).draftValues).toEqual({});
  });
});

describe('placements', () => {
  it('turns a signature into an empty box that belongs to no signer', () => {
    const signature = buildSignature();

    const { draft } = getPlan({
      placements: [
        buildPlacement({ kind: 'signature', signatureId: signature.id, signerId: 'ana' }),
      ],
      signatures: { [signature.id]: signature },
      signingSession: { signers: [{ id: 'ana' }] },
    });

    expect(draft).toMatchObject({
      placements: [{ signatureId: null, signerId: null }],
      signingSession: null,
    });
    expect(draft.signatures).toEqual({});
  });

  it('gives a signed box back the frame that it had when it was empty', () => {
    const emptyBox = { x: 100, y: 580, width: 250, height: 40, rotationDeg: 0 };
    const signedBox = buildPlacement({ kind: 'signature', signatureId: 'ink', emptyBox });

    const { draft } = getPlan({ placements: [signedBox] });

    expect(draft.placements).toMatchObject([emptyBox]);
  });

  it('keeps text and marks, and drops dates, stamps and a typed TIN', () => {
    const keptPlacements = [
      buildPlacement({ kind: 'text', content: 'Ana' }),
      buildPlacement({ kind: 'check' }),
    ];
    const droppedPlacements = [
      buildPlacement({ kind: 'date', content: 'Jan 4' }),
      buildPlacement({ kind: 'stamp', imageId: 'image' }),
      buildPlacement({ kind: 'text', content: '12', y: 300 }),
      buildPlacement({ kind: 'text', content: '3456789', x: 140, y: 303 }),
    ];

    const { draft } = getPlan({ placements: [...keptPlacements, ...droppedPlacements] });

    expect(draft.placements).toEqual(keptPlacements);
  });

  it.each([
    ['RFC: RIAA-800101-X1', ''],
    ['riaa 800101 x1', 'RIAA-800101-X1'],
  ])('drops the foreign TIN "%s" when My details has "%s"', (content, foreignTin) => {
    const { draft } = getPlan({
      placements: [buildPlacement({ kind: 'text', content })],
      foreignTin,
    });

    expect(draft.placements).toEqual([]);
  });

  it('empties a detected field that is labelled as a date', () => {
    const placement = buildPlacement({
      kind: 'detected',
      fieldType: 'text',
      label: 'Date',
      content: 'Jan 4',
    });

    expect(getPlan({ placements: [placement] }).draft.placements).toEqual([
      { ...placement, content: '' },
    ]);
  });
});
