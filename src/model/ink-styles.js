import { INK_COLORS } from './placements';

export const FREE_INK_STYLE_ID = 'pen';

/** An ink is `{ styleId, color, width }`, with width in pad units. */
export const DEFAULT_INK = { styleId: FREE_INK_STYLE_ID, color: INK_COLORS.blue, width: 3.5 };
export const MIN_INK_WIDTH = 1.5;
export const MAX_INK_WIDTH = 6.5;

const ROUND_NIB = {
  widthFactor: 1,
  // The nib's thickness as a fraction of its width.
  nibAspect: 1,
  // The fractions of the width that a fast stroke and an upward stroke lose.
  speedThinning: 0,
  upstrokeThinning: 0,
  // The length of the taper at each end of a stroke, in pad units.
  taperLength: 0,
};

/** Styles differ only in their outline, so the pad, the editor and the export draw them alike. */
export const INK_STYLES = {
  pen: { ...ROUND_NIB, speedThinning: 0.55, taperLength: 6 },
  fountain: { ...ROUND_NIB, widthFactor: 2, nibAspect: 0.2, speedThinning: 0.15 },
  'felt-tip': { ...ROUND_NIB, widthFactor: 1.7 },
  brush: {
    ...ROUND_NIB,
    widthFactor: 3,
    speedThinning: 0.2,
    upstrokeThinning: 0.85,
    taperLength: 36,
  },
};
