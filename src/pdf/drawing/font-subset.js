// fontkit is slow to initialize. Metro's inline requires load this module on the first call to
// createFontSubset, so an export whose text Helvetica can draw never loads it.
import { concatBytes } from '@noble/ciphers/utils.js';
import { parseFont } from '../../fonts/parse-font';

/** Returns a TrueType font's `bytes` with only characters in it, and their `glyphIds` there. */
export async function createFontSubset(fontBytes, characters, task) {
  const font = parseFont(fontBytes);
  const subset = font.createSubset();
  const glyphIds = [];
  await task.forEach(characters, character => {
    glyphIds.push(subset.includeGlyph(font.glyphForCodePoint(character.codePointAt(0))));
  });
  const parts = [];
  await new Promise((resolve, reject) => {
    subset
      .encodeStream()
      .on('data', part => parts.push(part))
      .on('end', resolve)
      .on('error', reject);
  });
  return { bytes: concatBytes(...parts), glyphIds };
}
