// Document space stacks the pages at one width. It does not depend on the size of the screen, so
// turning the phone keeps the scroll position.
import { composeMatrices, invertMatrix, transformPoint } from './matrix';
import { getDisplaySize, getPageToDisplayMatrix } from './page-geometry';

export const DOCUMENT_WIDTH = 400;
export const PAGE_MARGIN = 8;

/**
 * Returns `{ frames, height }`. A frame is a page's rectangle in document space, with the `page`,
 * its `index`, and the `matrix` and `scale` from page space.
 */
export function layoutDocument(pages) {
  const width = DOCUMENT_WIDTH - 2 * PAGE_MARGIN;
  const frames = [];
  let y = PAGE_MARGIN;
  for (const page of pages) {
    const displaySize = getDisplaySize(page);
    const scale = width / displaySize.width;
    const height = displaySize.height * scale;
    const displayToDocument = [scale, 0, 0, scale, PAGE_MARGIN, y];
    const matrix = composeMatrices(getPageToDisplayMatrix(page), displayToDocument);
    frames.push({ page, index: frames.length, x: PAGE_MARGIN, y, width, height, scale, matrix });
    y += height + PAGE_MARGIN;
  }
  return { frames, height: y };
}

/** Returns the frame at or nearest to y in document space, by binary search. */
export function findFrame(frames, y) {
  'worklet';
  let low = 0;
  let high = frames.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (frames[middle].y - PAGE_MARGIN / 2 <= y) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return frames[low];
}

export function toPagePoint(frame, documentPoint) {
  'worklet';
  return transformPoint(invertMatrix(frame.matrix), documentPoint);
}
