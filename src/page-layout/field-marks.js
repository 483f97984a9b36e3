import round from 'lodash/round';

// Each path is an outline in a unit square. sizeRatio is its share of the widget's shorter side.
const MARKS_BY_STYLE = {
  check: {
    path: 'M0.02 0.58 L0.16 0.44 L0.37 0.65 L0.83 0.08 L0.98 0.21 L0.38 0.94 Z',
    sizeRatio: 0.85,
  },
  circle: {
    path: 'M0.5 0 C0.776 0 1 0.224 1 0.5 C1 0.776 0.776 1 0.5 1 C0.224 1 0 0.776 0 0.5 C0 0.224 0.224 0 0.5 0 Z',
    sizeRatio: 0.55,
  },
  cross: {
    path: 'M0.14 0 L0.5 0.36 L0.86 0 L1 0.14 L0.64 0.5 L1 0.86 L0.86 1 L0.5 0.64 L0.14 1 L0 0.86 L0.36 0.5 L0 0.14 Z',
    sizeRatio: 0.7,
  },
  diamond: { path: 'M0.5 0 L1 0.5 L0.5 1 L0 0.5 Z', sizeRatio: 0.7 },
  square: { path: 'M0 0 L1 0 L1 1 L0 1 Z', sizeRatio: 0.55 },
  star: {
    path: 'M0.5 0.02 L0.62 0.39 L1 0.39 L0.69 0.61 L0.81 0.98 L0.5 0.75 L0.19 0.98 L0.31 0.61 L0 0.39 L0.38 0.39 Z',
    sizeRatio: 0.8,
  },
};

/** Returns the path shape of a chosen check box or radio button, centered in its box. */
export function describeFieldMark({ width, height }, { markStyle = 'check', color }) {
  const mark = MARKS_BY_STYLE[markStyle];
  const size = Math.min(width, height) * mark.sizeRatio;
  const centerCoordinate = (unitValue, length) => round((length - size) / 2 + unitValue * size, 2);
  const path = mark.path.replace(
    /([\d.]+) ([\d.]+)/g,
    (_, x, y) => `${centerCoordinate(x, width)} ${centerCoordinate(y, height)}`,
  );
  return { type: 'path', path, scaleX: 1, scaleY: 1, color };
}
