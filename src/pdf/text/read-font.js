import { getName, getStream } from '../objects/pdf-values';
import { readStreamBytes } from '../objects/stream-decoding';
import { readEncoding } from './font-encoding';
import { readCompositeWidths, readSimpleWidths } from './font-widths';
import { parseUnicodeMap } from './unicode-map';

// White space, underscores, an ellipsis, zero-width marks, arrows, shapes, dingbats, private use.
const NON_WORD_PATTERN = /[\0-\x20\s_\u2026\u200b-\u200f\u2190-\u2bff\ue000-\uf8ff\ufffd]/g;

const fontsByDict = new WeakMap();

async function parseFont(dict) {
  const isComposite = getName(dict, 'Subtype') === 'Type0';
  const unicodeStream = getStream(dict, 'ToUnicode');
  const getMappedText = unicodeStream && parseUnicodeMap(await readStreamBytes(unicodeStream));
  const getEncodedText = isComposite ? () => '' : readEncoding(dict);
  const getAdvance = isComposite
    ? readCompositeWidths(dict)
    : readSimpleWidths(dict, getEncodedText);
  const glyphsByCode = [];

  function createGlyph(code) {
    const text = getMappedText?.(code) ?? getEncodedText(code);
    return {
      text: text.replace(NON_WORD_PATTERN, '').normalize('NFKC'),
      advance: getAdvance(code),
    };
  }

  return { isComposite, getGlyph: code => (glyphsByCode[code] ??= createGlyph(code)) };
}

/**
 * Returns `{ isComposite, getGlyph(code) }`. A glyph is `{ text, advance }`; its text is '' if it is
 * unknown or no part of a word. A composite font is read as Identity-H, with two bytes a code.
 */
export async function readFont(dict) {
  if (!fontsByDict.has(dict)) {
    fontsByDict.set(dict, await parseFont(dict));
  }
  return fontsByDict.get(dict);
}
