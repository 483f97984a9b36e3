import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { grayscale } from 'pdf-lib';
import { buildAgreement } from '../../dev/samples/agreement';
import { buildPrintedForm, drawBox } from '../../dev/samples/printed-form';
import { detectFields } from '../../test-utils/corpus-detection';
import { buildPrintedPage, buildScan } from '../../test-utils/printed-pages';
import { addUnevenLight, skewBitmap } from '../../test-utils/simulate-photo';

async function detectLabels(drawPage) {
  return (await detectFields(await buildPrintedPage(drawPage))).map(field => field.label);
}

describe('a printed form', () => {
  let fields;
  const findField = label => fields.find(field => field.label === label);

  beforeAll(async () => {
    fields = await detectFields(await buildPrintedForm());
  });

  it('has one field for each blank', () => {
    expect(countBy(fields, 'type')).toEqual({ text: 15, checkbox: 5, signature: 1 });
  });

  it.each([
    ['a rule', 'Full name', 'text'],
    ['underscores', 'Email', 'text'],
    ['a dot leader', 'Phone', 'text'],
    ['a box with a caption', 'ZIP code', 'text'],
    ['an empty table cell', 'Relationship', 'text'],
    ['a square', 'Weekends', 'checkbox'],
    ['a circle', 'Once a month', 'checkbox'],
    ['a signature line', 'Signature', 'signature'],
  ])('has a labelled field on %s', (_, label, type) => {
    expect(findField(label)).toMatchObject({ type });
  });

  it('lists its fields in reading order', () => {
    expect(fields.slice(0, 4).map(field => field.label)).toEqual([
      'Full name',
      'Email',
      'Phone',
      'Street address',
    ]);
  });

  it('has one field for all the cells of a comb', () => {
    expect(findField('Member number').combCellCount).toBe(8);
  });

  it('has a field that rests on its rule from end to end', () => {
    const { x, y, width, height } = findField('Full name');
    const offsets = [x - 106, x + width - 558, y + height - 164];

    expect(Math.max(...offsets.map(Math.abs))).toBeLessThan(1);
  });
});

it.each([
  ['a straight scan', bitmap => bitmap],
  ['a scan skewed by -3°', bitmap => skewBitmap(bitmap, -3)],
  ['a skewed, unevenly lit photo', bitmap => addUnevenLight(skewBitmap(bitmap, 1.5))],
])('finds the same blanks in %s of the form', async (_, alterBitmap) => {
  const fields = await detectFields(await buildScan(await buildPrintedForm(), { alterBitmap }));

  expect(countBy(fields, 'type')).toEqual({ text: 16, checkbox: 5 });
});

describe('prose', () => {
  const buildProse = () => buildAgreement({ pageCount: 1, signaturePageCount: 0 });

  it('has no fields', async () => {
    expect(await detectFields(await buildProse())).toEqual([]);
  });

  it('has no fields when it is scanned', async () => {
    const alterBitmap = bitmap => skewBitmap(bitmap, 1);

    expect(await detectFields(await buildScan(await buildProse(), { alterBitmap }))).toEqual([]);
  });

  it('has no field on a separator or an underline', async () => {
    const labels = await detectLabels(({ drawText, drawRule }) => {
      drawText('Read this first', { y: 100 });
      drawRule({ x: 54, y: 102, width: 62 });
      drawRule({ x: 54, y: 200, width: 504 });
    });

    expect(labels).toEqual([]);
  });

  it('has no field on the rule above a footnote', async () => {
    const labels = await detectLabels(({ drawText, drawRule }) => {
      drawRule({ x: 54, y: 700, width: 144 });
      drawText('1', { y: 710, size: 6 });
      drawText('An estimate', { x: 60, y: 714 });
    });

    expect(labels).toEqual([]);
  });

  it('has no field after a colon that introduces a list', async () => {
    const labels = await detectLabels(({ drawText }) =>
      drawText('Please bring:\nGloves and a hat', { y: 100 }),
    );

    expect(labels).toEqual([]);
  });
});

it('finds the gap after a label that has no line', async () => {
  const labels = await detectLabels(({ drawText }) =>
    drawText('Job title:\n\nEmployer:', { y: 100 }),
  );

  expect(labels).toEqual(['Job title', 'Employer']);
});

it('finds a shaded cell that has no border', async () => {
  const labels = await detectLabels(sheet => {
    sheet.drawText('Employer', { y: 114 });
    drawBox(sheet, {
      x: 110,
      y: 100,
      width: 200,
      height: 20,
      color: grayscale(0.9),
      borderOpacity: 0,
    });
  });

  expect(labels).toEqual(['Employer']);
});

it('splits one line among the captions under it', async () => {
  const labels = await detectLabels(({ drawText, drawRule }) => {
    drawRule({ x: 54, y: 100, width: 504 });
    ['City', 'State', 'ZIP'].forEach((text, index) =>
      drawText(text, { x: 54 + index * 190, y: 111, size: 8 }),
    );
  });

  expect(labels).toEqual(['City', 'State', 'ZIP']);
});

it('finds the box that dots lead to, and not the dots', async () => {
  const bytes = await buildPrintedPage(sheet => {
    sheet.drawText(`Total ${'.'.repeat(110)}`, { y: 114 });
    drawBox(sheet, { x: 400, y: 100, width: 100, height: 18 });
  });

  expect(await detectFields(bytes)).toMatchObject([{ label: 'Total', x: expect.closeTo(400, -1) }]);
});

it('finds no check boxes in graph paper', async () => {
  const labels = await detectLabels(sheet => {
    for (const offset of range(100, 400, 12)) {
      const style = { borderColor: grayscale(0.6) };
      drawBox(sheet, { x: offset, y: 100, width: 6, height: 294, ...style });
      drawBox(sheet, { x: 100, y: offset, width: 294, height: 6, ...style });
    }
  });

  expect(labels).toEqual([]);
});

it('leaves out a frame that is for office use', async () => {
  const labels = await detectLabels(sheet => {
    sheet.drawText('Name: ______________', { y: 60 });
    drawBox(sheet, { x: 50, y: 100, width: 300, height: 60 });
    sheet.drawText('For office use only\n\nReceived: ______________', { y: 114 });
  });

  expect(labels).toEqual(['Name']);
});

it.each([
  [1, 1],
  [14400, 3],
  [612, 792],
])('finds nothing on an empty page of %d by %d points', async (width, height) => {
  expect(await detectLabels(({ page }) => page.setSize(width, height))).toEqual([]);
});
