import { getCameraLimits } from './camera';
import { findFrame } from './document-layout';

// Pages within this many viewport heights of the viewport are mounted.
const OVERSCAN_RATIO = 0.5;

/**
 * Returns the indexes of the first and last pages to mount, and of the page being read: the one a
 * third of the way down the viewport, except at either end of the document.
 */
export function getPageRange(camera, frames, bounds) {
  const { height, topInset } = bounds;
  const findIndex = screenY => findFrame(frames, camera.y + screenY / camera.scale).index;
  const [minY, maxY] = getCameraLimits(camera.scale, bounds).y;
  const isAtStart = camera.y < minY + 1;
  const isAtEnd = camera.y > maxY - 1;
  const scrolledIndex = isAtEnd ? frames.length - 1 : findIndex(topInset + (height - topInset) / 3);
  return {
    firstIndex: findIndex(-OVERSCAN_RATIO * height),
    lastIndex: findIndex((1 + OVERSCAN_RATIO) * height),
    currentIndex: isAtStart ? 0 : scrolledIndex,
  };
}
