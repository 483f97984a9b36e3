import fc from 'fast-check';
import { CAP_HEIGHT, measureText } from '../../src/fonts/page-font-metrics';
import {
  describeWidgetOverlay,
  describeWidgetValue,
  getWidgetBox,
} from '../../src/page-layout/field-shapes';
import { transformRect } from '../../src/page-layout/matrix';
import { getBoxToPageMatrix } from '../../src/page-layout/page-geometry';

function describeValue(value, { field, width = 100, height = 20, ...widget } = {}) {
  return describeWidgetValue(
    { type: 'text', ...field },
    {
      rect: { x: 0, y: 0, width, height },
      rotationDeg: 0,
      fontSize: 10,
      color: '#000000',
      ...widget,
    },
    value,
  );
}

const listTexts = shape => shape.runs.map(run => run.text);

it.each([0, 90, 180, 270])(
  'gives a widget turned by %d° a box that covers its rect',
  rotationDeg => {
    const rect = { x: 10, y: 20, width: 100, height: 30 };

    const box = getWidgetBox({ rect, rotationDeg });

    const bounds = transformRect(getBoxToPageMatrix(box), { ...box, x: 0, y: 0 });
    expect(Object.values(bounds).map(Math.round)).toEqual(Object.values(rect));
  },
);

it('draws nothing for blank text', () => {
  expect(describeValue(' ')).toBeNull();
});

it('uses 12 pt for font size 0 in a tall field', () => {
  expect(describeValue('Dana', { fontSize: 0, height: 80 }).fontSize).toBe(12);
});

it.each([
  ['left', 2],
  ['center', 50 - 2.78],
  ['right', 98 - 5.56],
])('aligns text %s', (alignment, x) => {
  expect(describeValue('1', { alignment }).runs[0].x).toBeCloseTo(x);
});

it('reports text that overflows at the minimum size', () => {
  expect(describeValue('W'.repeat(40))).toMatchObject({ fontSize: 5, isOverflowing: true });
});

it('centers each character of a comb in its cell', () => {
  const { runs } = describeValue('123', { field: { isComb: true, maxLength: 5 } });

  expect(runs.map(run => Math.round(run.x + measureText(run.text, 10) / 2))).toEqual([10, 30, 50]);
});

it('drops no character of a value longer than its comb', () => {
  expect(listTexts(describeValue('12345', { field: { isComb: true, maxLength: 3 } }))).toEqual([
    '12345',
  ]);
});

it('wraps multiline text between words', () => {
  const shape = describeValue('1200 North Harbor Boulevard', {
    field: { isMultiline: true },
    height: 60,
  });

  expect(listTexts(shape)).toEqual(['1200 North Harbor', 'Boulevard']);
});

it('masks a password', () => {
  expect(listTexts(describeValue('abc', { field: { isPassword: true } }))).toEqual(['•••']);
});

it('marks only the widget whose on-state is the value', () => {
  const shapes = ['1', '2'].map(onState =>
    describeValue('2', { field: { type: 'radio' }, onState }),
  );

  expect(shapes).toMatchObject([null, { type: 'path' }]);
});

describe('any text in any box', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'Wil0ễИ.  \n'), maxLength: 120 })
    .filter(value => value.trim() !== '');
  const options = fc.record({
    field: fc.constantFrom({}, { isMultiline: true }, { isComb: true, maxLength: 4 }),
    width: fc.integer({ min: 24, max: 400 }),
    height: fc.integer({ min: 6, max: 120 }),
    fontSize: fc.integer({ min: 0, max: 72 }),
    alignment: fc.constantFrom('left', 'center', 'right'),
  });
  const SAMPLING = { seed: 4, numRuns: 500 };

  it('keeps every character, in order', () => {
    const removeSpaces = value => value.replace(/\s/g, '');
    const property = fc.property(text, options, (value, box) => {
      expect(removeSpaces(listTexts(describeValue(value, box)).join(''))).toBe(removeSpaces(value));
    });
    fc.assert(property, SAMPLING);
  });

  it('stays inside the box unless it reports an overflow', () => {
    const property = fc.property(text, options, (value, box) => {
      const { runs, fontSize, isOverflowing } = describeValue(value, box);
      const isOutside = run =>
        run.x < -0.01 ||
        run.x + measureText(run.text, fontSize) > box.width + 0.01 ||
        run.y - CAP_HEIGHT * fontSize < 0 ||
        run.y > box.height;

      expect(isOverflowing ? [] : runs.filter(isOutside)).toEqual([]);
    });
    fc.assert(property, SAMPLING);
  });
});

describe('the overlay of a field that keeps its own appearance', () => {
  const field = { type: 'text', value: '王', keepsOwnAppearance: true };
  const widget = {
    rect: { x: 0, y: 0, width: 100, height: 20 },
    rotationDeg: 0,
    backgroundColor: '#eeeeee',
  };

  it('is empty while the value is unchanged', () => {
    expect(describeWidgetOverlay(field, widget, '王')).toEqual([]);
  });

  it('hides the old value under a new one', () => {
    expect(describeWidgetOverlay(field, widget, 'Wang')).toMatchObject([
      { type: 'path', color: '#eeeeee' },
      { type: 'text', runs: [{ text: 'Wang' }] },
    ]);
  });
});
