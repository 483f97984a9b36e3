import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { renderPdfPage } from './pdfjs';

const PIXELS_PER_POINT = 2;
const MAX_INK_GRAY = 140;
const MIN_INK_PIXEL_COUNT = 100;

/** Returns whether something is written in rect, given in whole points from the page's top left. */
export async function hasInkInRect(bytes, pageIndex, rect) {
  const image = await renderPdfPage(bytes, { pageIndex, pixelsPerPoint: PIXELS_PER_POINT });
  const [x, y, width, height] = [rect.x, rect.y, rect.width, rect.height].map(
    points => points * PIXELS_PER_POINT,
  );
  const inkPixelCount = sumBy(range(y, y + height), row => {
    const start = row * image.width + x;
    return image.pixels.subarray(start, start + width).filter(gray => gray < MAX_INK_GRAY).length;
  });
  return inkPixelCount >= MIN_INK_PIXEL_COUNT;
}
