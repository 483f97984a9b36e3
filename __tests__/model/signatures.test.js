import fc from 'fast-check';
import range from 'lodash/range';
import { extendStroke } from '../../src/model/ink-strokes';
import {
  PATH_UNITS_PER_PAD_UNIT,
  formatOutlines,
  outlineStrokes,
} from '../../src/model/ink-outline';
import { DEFAULT_INK, INK_STYLES } from '../../src/model/ink-styles';
import { createSignature, listInitials, traceStrokes } from '../../src/model/signatures';

const { createCanvas, Path2D } = process.getBuiltinModule('module').createRequire(__filename)(
  '@napi-rs/canvas',
);

function recordStroke(points, intervalMs = 16) {
  return points
    .map((point, index) => ({ ...point, timeMs: index * intervalMs }))
    .reduce(extendStroke, []);
}

function recordLine({ stepX = 0, stepY = 0, intervalMs }) {
  return recordStroke(
    range(20).map(index => ({ x: index * stepX, y: index * stepY })),
    intervalMs,
  );
}

/** Returns a function that tells whether a point in pad units is inked, by the nonzero rule. */
function createInkTest(stroke, inkOverrides) {
  const outlines = outlineStrokes([stroke], { ...DEFAULT_INK, ...inkOverrides });
  const path = new Path2D(formatOutlines(outlines, { x: 0, y: 0 }));
  const context = createCanvas(1, 1).getContext('2d');
  return ({ x, y }) =>
    context.isPointInPath(
      path,
      x * PATH_UNITS_PER_PAD_UNIT,
      y * PATH_UNITS_PER_PAD_UNIT,
      'nonzero',
    );
}

/** Returns the width of the ink across the middle of a straight stroke, in pad units. */
function measureLineWidth({ stepX = 0, stepY = 0, intervalMs = 100, ...inkOverrides }) {
  const isInked = createInkTest(recordLine({ stepX, stepY, intervalMs }), inkOverrides);
  const step = Math.hypot(stepX, stepY);
  const inkedOffsets = range(-15, 15, 0.1).filter(offset =>
    isInked({ x: 10 * stepX - (offset * stepY) / step, y: 10 * stepY + (offset * stepX) / step }),
  );
  return inkedOffsets.length * 0.1;
}

describe('ink', () => {
  it('is thinner where a pen moves fast', () => {
    const fastWidth = measureLineWidth({ stepX: 20, intervalMs: 10 });

    expect(fastWidth).toBeLessThan(0.6 * measureLineWidth({ stepX: 20, intervalMs: 200 }));
  });

  it('follows the chosen width', () => {
    const widthRatio =
      measureLineWidth({ stepX: 20, width: 6 }) / measureLineWidth({ stepX: 20, width: 3 });

    expect(widthRatio).toBeCloseTo(2, 0);
  });

  it('keeps its width at any speed with a felt tip', () => {
    const line = { stepX: 20, styleId: 'felt-tip' };

    expect(measureLineWidth({ ...line, intervalMs: 10 })).toBe(measureLineWidth(line));
  });

  it("is a hairline along a fountain pen's nib", () => {
    const line = { stepX: 15, styleId: 'fountain' };

    expect(measureLineWidth({ ...line, stepY: -13 })).toBeLessThan(
      0.3 * measureLineWidth({ ...line, stepY: 18 }),
    );
  });

  it("is heavy on a brush's downstroke", () => {
    const upstrokeWidth = measureLineWidth({ stepY: -20, styleId: 'brush' });

    expect(measureLineWidth({ stepY: 20, styleId: 'brush' })).toBeGreaterThan(4 * upstrokeWidth);
  });

  it.each(Object.keys(INK_STYLES))('draws a tap as a dot with the style %s', styleId => {
    const point = { x: 5, y: 5 };

    expect(createInkTest(recordStroke([point]), { styleId })(point)).toBe(true);
  });

  it('leaves no hole where a stroke doubles back on itself', () => {
    const stroke = recordStroke([0, 20, 40, 60, 40, 20].map(x => ({ x, y: 0 })));

    expect(
      range(1, 60)
        .map(x => ({ x, y: 0 }))
        .every(createInkTest(stroke)),
    ).toBe(true);
  });
});

describe('traceStrokes', () => {
  it('gives any strokes a path of integers inside its box', () => {
    const coordinate = fc.integer({ min: -200, max: 200 });
    const points = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
    const property = fc.property(
      points,
      fc.constantFrom(...Object.keys(INK_STYLES)),
      (touches, styleId) => {
        const { path, width, height } = traceStrokes([recordStroke(touches)], {
          ...DEFAULT_INK,
          styleId,
        });
        const numbers = path.match(/\d+/g).map(Number);

        expect(path).toMatch(/^[MQZ\d ]+$/);
        expect(numbers.every((value, index) => value <= (index % 2 ? height : width))).toBe(true);
      },
    );

    fc.assert(property, { seed: 1 });
  });

  it('stores three seconds of writing at 120 Hz in less than 10 KB', () => {
    const points = range(360).map(index => ({
      x: 0.8 * index + 14 * Math.sin(index / 6),
      y: 30 * Math.cos(index / 6),
    }));

    expect(traceStrokes([recordStroke(points, 8)], DEFAULT_INK).path.length).toBeLessThan(10_000);
  });
});

it('gives a typed signature no Pro ink style', () => {
  const ink = { ...DEFAULT_INK, styleId: 'brush' };

  expect(createSignature({ kind: 'signature', source: 'typed', outline: {}, ink }).inkStyleId).toBe(
    'pen',
  );
});

it.each([
  ['Ana Rivera', 'AR'],
  ['  jean-luc  picard ', 'JLP'],
  ['A\u0301ngel "Nacho" Ñúñez', 'ÁNÑ'],
  ['', ''],
])('takes the initials of "%s"', (name, expectedInitials) => {
  expect(listInitials(name).join('')).toBe(expectedInitials);
});
