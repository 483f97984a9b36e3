import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';
import once from 'lodash/once';
import { PDFName, PDFNumber, StandardFontEmbedder, StandardFonts } from 'pdf-lib';
import { decodeName, getDict, getName, getValues } from '../objects/pdf-values';

const PICTURE_FONT_PATTERN = /dingbats|wingdings|webdings|symbol/i;
const UNICODE_GLYPH_NAME_PATTERN = /^uni([\dA-F]{4})$/;
const LIGATURE_GLYPH_NAME_PATTERN = /^f[_fil]+$/;

const getCharactersByGlyphName = once(() => {
  const { encoding } = StandardFontEmbedder.for(StandardFonts.Courier);
  // Reversed, so that a name with two code points, such as "hyphen", gets the lower one.
  return new Map(
    encoding.supportedCodePoints
      .map(codePoint => [
        encoding.encodeUnicodeCodePoint(codePoint).name,
        String.fromCodePoint(codePoint),
      ])
      .reverse(),
  );
});

function getGlyphText(glyphName) {
  const [baseName] = glyphName.split('.');
  const unicodeMatch = UNICODE_GLYPH_NAME_PATTERN.exec(baseName);
  if (unicodeMatch) {
    return String.fromCharCode(parseInt(unicodeMatch[1], 16));
  }
  return LIGATURE_GLYPH_NAME_PATTERN.test(baseName)
    ? baseName.replace(/_/g, '')
    : (getCharactersByGlyphName().get(baseName) ?? '');
}

function readDifferences(encodingDict) {
  const glyphNamesByCode = new Map();
  let code = 0;
  for (const value of getValues(encodingDict, 'Differences')) {
    if (value instanceof PDFNumber) {
      code = value.asNumber();
    } else if (value instanceof PDFName) {
      glyphNamesByCode.set(code++, decodeName(value));
    }
  }
  return glyphNamesByCode;
}

/** Returns a function from a simple font's character code to its text, which is '' if unknown. */
export function readEncoding(fontDict) {
  if (PICTURE_FONT_PATTERN.test(getName(fontDict, 'BaseFont') ?? '')) {
    return () => '';
  }
  const encodingDict = getDict(fontDict, 'Encoding');
  const baseName = getName(encodingDict, 'BaseEncoding') ?? getName(fontDict, 'Encoding');
  const decodeBytes = createSinglebyteDecoder(
    baseName === 'MacRomanEncoding' ? 'macintosh' : 'windows-1252',
  );
  const glyphNamesByCode = readDifferences(encodingDict);
  return code =>
    glyphNamesByCode.has(code)
      ? getGlyphText(glyphNamesByCode.get(code))
      : decodeBytes(Uint8Array.of(code));
}
