import { getMaxCameraOffset } from './camera';
import { findFrame } from './document-layout';

// Pages within this many viewport heights of the viewport are mounted.
const OVERSCAN_RATIO = 0.5;

/**
 * Returns the indexes of the first and last pages to mount, and of the page being read: the one a
 * third of the way down the viewport, except at either end of the document.
 */
export function getPageRange(camera, frames, bounds) {
  const visibleHeight = bounds.height / camera.scale;
  const findIndex = ratio => findFrame(frames, camera.y + ratio * visibleHeight).index;
  const isAtStart = camera.y < 1;
  const isAtEnd = camera.y > getMaxCameraOffset(camera.scale, bounds).y - 1;
  const scrolledIndex = isAtEnd ? frames.length - 1 : findIndex(1 / 3);
  return {
    firstIndex: findIndex(-OVERSCAN_RATIO),
    lastIndex: findIndex(1 + OVERSCAN_RATIO),
    currentIndex: isAtStart ? 0 : scrolledIndex,
  };
}
