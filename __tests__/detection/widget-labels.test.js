import { toBox } from '../../src/detection/box';
import { findWidgetLabels } from '../../src/detection/widget-labels';
import { measureText } from '../../src/fonts/page-font-metrics';
import { createTask } from '../../src/pdf/task';

const buildWord = (text, x, y) => ({ text, x, y, width: measureText(text, 8), fontSize: 8 });
const buildTextBox = (fieldName, x, y) => ({
  ...toBox({ x, y, width: 150, height: 16 }),
  type: 'text',
  fieldName,
});
const buildRadioBox = (onState, x, y) => ({
  ...toBox({ x, y, width: 8, height: 8 }),
  type: 'checkbox',
  fieldName: 'answer',
  onState,
});

async function findFieldLabels(boxes, words) {
  return (await findWidgetLabels(boxes, words, createTask())).fieldLabels;
}

async function findOptionLabels(boxes, words) {
  const { widgetLabels } = await findWidgetLabels(boxes, words, createTask());
  return widgetLabels.map(({ onState, label }) => [onState, label]);
}

describe('stacked text fields', () => {
  const boxes = [buildTextBox('upper', 100, 100), buildTextBox('lower', 100, 128)];

  it.each([
    ['before', [buildWord('Name:', 70, 112), buildWord('City:', 70, 140)]],
    ['above', [buildWord('Name', 100, 97), buildWord('City', 100, 125)]],
    ['under', [buildWord('Name', 100, 125), buildWord('City', 100, 153)]],
  ])('take the captions %s them', async (_, words) => {
    expect(await findFieldLabels(boxes, words)).toEqual({ upper: 'Name', lower: 'City' });
  });

  it('have no label when all text is far away', async () => {
    expect(await findFieldLabels(boxes, [buildWord('Title', 100, 40)])).toEqual({});
  });
});

describe('stacked combs', () => {
  const buildComb = (...values) => ({ ...buildTextBox(...values), isComb: true });

  it('take the captions above them, although the next caption is nearer', async () => {
    const boxes = [buildComb('upper', 100, 100), buildComb('lower', 100, 142)];
    const words = [buildWord('Name', 100, 84), buildWord('Number', 100, 126)];

    expect(await findFieldLabels(boxes, words)).toEqual({ upper: 'Name', lower: 'Number' });
  });

  it('take the captions under them when the first has none above', async () => {
    const boxes = [buildComb('upper', 100, 100), buildComb('lower', 100, 142)];
    const words = [buildWord('Name', 100, 126), buildWord('Number', 100, 168)];

    expect(await findFieldLabels(boxes, words)).toEqual({ upper: 'Name', lower: 'Number' });
  });
});

it('gives each cell of a column its heading', async () => {
  const boxes = [buildTextBox('first', 100, 100), buildTextBox('second', 100, 117)];

  const labels = await findFieldLabels(boxes, [buildWord('Amount', 150, 96)]);

  expect(labels).toEqual({ first: 'Amount', second: 'Amount' });
});

it.each([
  ['follow', [buildWord('Yes', 112, 107), buildWord('No', 146, 107)]],
  ['precede', [buildWord('Yes', 80, 107), buildWord('No', 117, 107)]],
])('labels radio buttons with the words that %s them', async (_, words) => {
  const boxes = [buildRadioBox('1', 100, 100), buildRadioBox('2', 134, 100)];

  const labels = await findOptionLabels(boxes, [buildWord('Married?', 40, 107), ...words]);

  expect(labels).toEqual([
    ['1', 'Yes'],
    ['2', 'No'],
  ]);
});
