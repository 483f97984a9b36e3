import { concatBytes } from '@noble/ciphers/utils.js';
import { encodeJpeg } from '../dev/samples/sample-canvas';
import { SAMPLE_PHOTOS } from '../dev/samples/sample-photos';
import * as renderer from './pdfjs';

export const EXIF_LOCATION = 'Austin, TX';

/** Resolves with `{ name, bytes }` for a key of SAMPLE_PHOTOS. */
export async function buildSamplePhoto(key, scene) {
  const { fileName, buildBytes } = SAMPLE_PHOTOS[key];
  return { name: fileName, bytes: await buildBytes(renderer, scene) };
}

/** Returns `{ name, bytes }` for a white JPEG on which draw(context) has drawn. */
export function drawPhoto({ width, height }, draw) {
  const canvas = renderer.createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'black';
  draw?.(context);
  return { name: 'photo.jpg', bytes: encodeJpeg(canvas, 0.95) };
}

/** Inserts an EXIF segment with an orientation and a GPS directory that holds EXIF_LOCATION. */
export function addExif({ name, bytes }, orientation) {
  const tiffHex = [
    '4d4d002a00000008', // Big-endian header
    '0002',
    `011200030000000100${orientation.toString(16).padStart(2, '0')}0000`, // Orientation
    '882500040000000100000026', // Offset of the GPS directory
    '00000000',
    '0001',
    '001c00070000000a00000038', // GPSAreaInformation
    '00000000',
  ].join('');
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiffHex, 'hex'),
    Buffer.from(EXIF_LOCATION),
  ]);
  const header = Uint8Array.of(0xff, 0xe1, 0, payload.length + 2);
  return {
    name,
    bytes: concatBytes(bytes.subarray(0, 2), header, Uint8Array.from(payload), bytes.subarray(2)),
  };
}
