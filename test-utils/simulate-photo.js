import { readGrayPixels } from '../dev/stand-ins/page-rasterizer';
import { createCanvas } from './pdfjs';

const NOISE_LEVELS = 12;
const MINSTD_MULTIPLIER = 48271;
const MINSTD_MODULUS = 2 ** 31 - 1;

/** Turns a gray bitmap clockwise about its center, on white. */
export function skewBitmap({ width, height, pixels }, degrees) {
  const source = createCanvas(width, height).getContext('2d');
  const image = source.createImageData(width, height);
  const { data } = image;
  pixels.forEach((level, index) => {
    data[4 * index + 3] = 255 - level;
  });
  source.putImageData(image, 0, 0);

  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(source.canvas, -width / 2, -height / 2);
  return readGrayPixels(context.canvas);
}

/** Adds seeded noise, and light that falls from 90% at the top to 60% at the bottom. */
export function addUnevenLight(bitmap) {
  let seed = 1;
  const pixels = bitmap.pixels.map((level, index) => {
    seed = (seed * MINSTD_MULTIPLIER) % MINSTD_MODULUS;
    return level * (0.9 - (0.3 * index) / bitmap.pixels.length) + (seed % NOISE_LEVELS);
  });
  return { ...bitmap, pixels };
}
