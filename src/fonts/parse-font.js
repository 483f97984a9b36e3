import fontkit from '@pdf-lib/fontkit';

export function parseFont(fontBytes) {
  // fontkit copies a Uint8Array a byte at a time, but uses an ArrayBuffer as it is.
  return fontkit.create(new Uint8Array(fontBytes).buffer);
}
