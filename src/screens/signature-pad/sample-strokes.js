import range from 'lodash/range';
import { extendStroke } from '../../model/ink-strokes';

const SAMPLES_PER_LOOP = 28;
const SAMPLE_INTERVAL_MS = 12;
const SLANT = 0.3;

/** Returns one stroke of slanted cursive loops, centered in pad space, to show an ink style. */
export function buildSampleStrokes({ loopCount, loopWidth, loopHeight }) {
  const touches = range(loopCount * SAMPLES_PER_LOOP + 1).map(index => {
    const turnCount = index / SAMPLES_PER_LOOP;
    const angle = 2 * Math.PI * turnCount;
    const y = (loopHeight / 2) * Math.cos(angle);
    const x = loopWidth * (turnCount - loopCount / 2 + 0.42 * Math.sin(angle)) - SLANT * y;
    return { x, y, timeMs: index * SAMPLE_INTERVAL_MS };
  });
  return [touches.reduce(extendStroke, [])];
}
