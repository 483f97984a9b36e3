import mapKeys from 'lodash/mapKeys';
import { planOneTapFill } from '../../src/tax-forms/one-tap-fill';
import { buildDetails } from '../../test-utils/builders';
import { buildFormDraft, getShortName } from '../../test-utils/tax-forms';

const EIN = '01-2345678';
const ABROAD = {
  address1: 'Av. Juárez 10',
  city: 'Puebla',
  state: 'PUE',
  zip: '72000',
  country: 'Mexico',
};
const W_9_ADDRESS = { 'f1_07[0]': '418 Pecan Street', 'f1_08[0]': 'Austin, TX 78701' };
const W_9_SSN = { 'f1_11[0]': '123', 'f1_12[0]': '45', 'f1_13[0]': '6789' };
const W_9_EIN = { 'f1_14[0]': '01', 'f1_15[0]': '2345678' };

function planFill(formId, detailOverrides, formValues, filerAnswers) {
  const { draft, formSource } = buildFormDraft(formId, formValues);
  const plan = planOneTapFill(draft, formSource, {
    details: buildDetails(detailOverrides),
    filerAnswers,
  });
  const values = mapKeys(plan.values, (_, name) => getShortName(name));
  return {
    values,
    fieldNames: Object.keys(values),
    obstacles: plan.obstacles,
    filerOptions: plan.filerChoice?.options.map(option => option.value),
  };
}

describe('W-9', () => {
  it('gives a sole proprietor’s own name and SSN, although an EIN is saved', () => {
    expect(planFill('w-9', { ein: EIN }).values).toEqual({
      'f1_01[0]': 'Ana Rivera',
      'f1_02[0]': 'Rivera Studio LLC',
      'c1_1[0]': '1',
      ...W_9_ADDRESS,
      ...W_9_SSN,
    });
  });

  it('gives a company’s name and EIN, although an SSN is saved', () => {
    expect(planFill('w-9', { ein: EIN, taxClassification: 'llc-s' }).values).toEqual({
      'f1_01[0]': 'Rivera Studio LLC',
      'c1_1[5]': '6',
      'f1_03[0]': 'S',
      ...W_9_ADDRESS,
      ...W_9_EIN,
    });
  });

  it('does not give the owner’s SSN for a company with no saved EIN', () => {
    expect(planFill('w-9', { taxClassification: 'c-corporation' }).fieldNames).not.toContain(
      'f1_11[0]',
    );
  });

  it('does not give a disregarded LLC’s EIN for its owner', () => {
    expect(planFill('w-9', { ssn: '', ein: EIN }).fieldNames).not.toContain('f1_14[0]');
  });

  it('takes a person with no business to be an individual', () => {
    expect(planFill('w-9', { businessName: '', taxClassification: '' }).values['c1_1[0]']).toBe(
      '1',
    );
  });

  it('asks for the classification when a person and a business are saved without one', () => {
    const { values, filerOptions } = planFill('w-9', { taxClassification: '' });

    expect(values).toEqual({});
    expect(filerOptions).toHaveLength(7);
  });

  it('follows the box checked on the form when no classification is saved', () => {
    const { values } = planFill('w-9', { taxClassification: '' }, { 'c1_1[2]': '3' });

    expect(values['f1_01[0]']).toBe('Rivera Studio LLC');
  });

  it('asks to confirm a checked box that contradicts the saved classification', () => {
    expect(planFill('w-9', { ein: EIN }, { 'c1_1[5]': '6' }).filerOptions).toEqual(['llc']);
  });

  it.each(['Sam Ortiz', 'Ana Rivera Jr', 'Ana Rivera LLC'])(
    'fills nothing on a form that names %s',
    name => {
      const { values, obstacles } = planFill('w-9', {}, { 'f1_01[0]': name });

      expect({ values, obstacles }).toEqual({ values: {}, obstacles: ['otherFiler'] });
    },
  );

  it('keeps the sender’s spelling of the name and fills the rest', () => {
    const { fieldNames } = planFill('w-9', {}, { 'f1_01[0]': 'RIVERA, Ana M.' });

    expect(fieldNames).not.toContain('f1_01[0]');
    expect(fieldNames).toContain('f1_11[0]');
  });

  it('does not add the saved city to another street', () => {
    const { fieldNames, obstacles } = planFill('w-9', {}, { 'f1_07[0]': '9 Dock Road' });

    expect(fieldNames).not.toContain('f1_08[0]');
    expect(obstacles).toEqual(['conflict']);
  });

  it('does not add an SSN beside an EIN', () => {
    expect(planFill('w-9', {}, W_9_EIN).fieldNames).not.toContain('f1_11[0]');
  });

  it.each([
    ['the owner’s SSN for an S corporation', 's-corporation', W_9_SSN],
    ['a disregarded LLC’s own EIN', 'individual', W_9_EIN],
    ['another company’s EIN', 's-corporation', { ...W_9_EIN, 'f1_14[0]': '98' }],
  ])('fills nothing beside %s', (_, taxClassification, formValues) => {
    const { values, obstacles } = planFill('w-9', { ein: EIN, taxClassification }, formValues);

    expect({ values, obstacles }).toEqual({ values: {}, obstacles: ['otherTin'] });
  });

  it('fills a sole proprietor’s name beside their own EIN', () => {
    const { values } = planFill('w-9', { businessName: 'Pecan Press', ein: EIN }, W_9_EIN);

    expect(values['f1_01[0]']).toBe('Ana Rivera');
  });

  it('reports an LLC letter that contradicts the saved classification', () => {
    const formValues = { 'c1_1[5]': '6', 'f1_03[0]': 'C' };

    expect(planFill('w-9', { taxClassification: 'llc-s' }, formValues).obstacles).toEqual([
      'conflict',
    ]);
  });

  it('takes a name with another middle initial to be someone else’s', () => {
    const { obstacles } = planFill(
      'w-9',
      { name: 'Ana M. Rivera' },
      { 'f1_01[0]': 'Ana L. Rivera' },
    );

    expect(obstacles).toEqual(['otherFiler']);
  });

  it.each([
    ['a dual citizen', { citizenship: 'México y EE. UU.' }],
    [
      'a foreign citizen’s corporation',
      { citizenship: 'Mexico', taxClassification: 'c-corporation' },
    ],
  ])('gives the foreign address of %s', (_, details) => {
    expect(planFill('w-9', { ...ABROAD, ...details }).values['f1_08[0]']).toBe(
      'Puebla, PUE 72000, Mexico',
    );
  });

  it('does not complete a partly typed SSN', () => {
    expect(planFill('w-9', {}, { 'f1_11[0]': '123' }).fieldNames).not.toContain('f1_13[0]');
  });
});

it.each([
  ['w-9', 'foreignPerson', { ...ABROAD, citizenship: 'Mexico' }],
  ['w-8ben', 'usCitizen', { ...ABROAD, citizenship: 'USA' }],
  ['w-7', 'ssnHolder', { ssn: '123-45-6789' }],
])('fills nothing on %s for the ineligible filer %s', (formId, expectedObstacle, details) => {
  const { values, obstacles } = planFill(formId, details);

  expect({ values, obstacles }).toEqual({ values: {}, obstacles: [expectedObstacle] });
});

it('fills a W-7 for an ITIN holder', () => {
  expect(planFill('w-7', { ssn: '912-70-3456' }).values['f1_09[0]']).toBe('Rivera');
});

it('puts a foreign address on a W-8BEN', () => {
  expect(planFill('w-8ben', ABROAD).values).toMatchObject({
    'f_3[0]': 'Av. Juárez 10',
    'f_4[0]': 'Puebla, PUE 72000',
    'f_5[0]': 'Mexico',
  });
});

it('does not give a US address as a W-8BEN residence', () => {
  expect(planFill('w-8ben').fieldNames).toEqual(['f_1[0]', 'f_9[0]', 'f_21[0]']);
});

it('claims no treaty on a W-8BEN', () => {
  expect(planFill('w-8ben', ABROAD).fieldNames).not.toContain('f_13[0]');
});

it('does not split a name of three words for a W-7', () => {
  expect(planFill('w-7', { name: 'Ana Rivera López', ssn: '' }).fieldNames).not.toContain(
    'f1_09[0]',
  );
});

it('names an LLC as the SS-4 applicant and its owner as the responsible party', () => {
  expect(planFill('ss-4', { ein: EIN }).values).toMatchObject({
    'f1_2[0]': 'Rivera Studio LLC',
    'f1_10[0]': 'Ana Rivera',
    'f1_11[0]': '123-45-6789',
  });
});

it.each(['8821', '2848'])('asks who files %s when a person and a business are saved', formId => {
  const { values, filerOptions } = planFill(formId, { ein: EIN });

  expect({ values, filerOptions }).toEqual({
    values: {},
    filerOptions: ['individual', 'business'],
  });
});

it.each([
  ['individual', 'Ana Rivera', '123-45-6789'],
  ['business', 'Rivera Studio LLC', EIN],
])('fills an 8821 for the %s that the user chose', (taxpayerType, expectedName, expectedTin) => {
  expect(planFill('8821', { ein: EIN }, {}, { taxpayerType }).values).toMatchObject({
    'f1_6[0]': `${expectedName}\n418 Pecan Street\nAustin, TX 78701`,
    'f1_7[0]': expectedTin,
  });
});

it('fills nothing on a W-7 for another applicant, even if the saved name cannot be split', () => {
  const formValues = { 'f1_07[0]': 'Luis', 'f1_09[0]': 'Rivera López' };

  expect(planFill('w-7', { name: 'Ana Rivera López' }, formValues).obstacles).toEqual([
    'otherFiler',
  ]);
});

it('puts an ITIN in the ITIN field of a 2848', () => {
  expect(
    planFill('2848', { businessName: '', ssn: '912-70-3456' }).values['TaxpayerIDITIN[0]'],
  ).toBe('912-70-3456');
});

it.each(['8822', '8822-b'])('leaves both addresses of %s empty', formId => {
  const { values, obstacles } = planFill(formId);

  expect(Object.values(values).join()).not.toContain('Pecan');
  expect(obstacles).toEqual(['ambiguousAddress']);
});
