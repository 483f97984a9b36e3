// Each reader returns a function from a character code to its advance, as a fraction of the font size.
import { PDFArray, PDFNumber, StandardFontEmbedder, StandardFonts } from 'pdf-lib';
import {
  getDict,
  getName,
  getNodes,
  getNumber,
  getNumbers,
  getValues,
} from '../objects/pdf-values';

const GLYPH_SPACE_SCALE = 0.001;
const DEFAULT_COMPOSITE_WIDTH = 1000;
const UNKNOWN_GLYPH_ADVANCE = 0.5;

export function readCompositeWidths(fontDict) {
  const descendantDict = getNodes(fontDict, 'DescendantFonts')[0]?.dict;
  const defaultWidth = getNumber(descendantDict, 'DW') ?? DEFAULT_COMPOSITE_WIDTH;
  const values = getValues(descendantDict, 'W');

  // /W is a sequence of `firstCode [width ...]` and `firstCode lastCode width`.
  function findWidth(code) {
    let index = 0;
    while (index + 1 < values.length) {
      const offset = code - values[index].asNumber();
      const second = values[index + 1];
      const isList = second instanceof PDFArray;
      if (offset >= 0 && (isList ? offset < second.size() : code <= second.asNumber())) {
        return fontDict.context.lookup(isList ? second.get(offset) : values[index + 2]);
      }
      index += isList ? 2 : 3;
    }
    return undefined;
  }

  return code => {
    const width = findWidth(code);
    return (width instanceof PDFNumber ? width.asNumber() : defaultWidth) * GLYPH_SPACE_SCALE;
  };
}

function readStandardWidths(fontDict, getText) {
  const baseFont = getName(fontDict, 'BaseFont');
  const isStandard = Object.values(StandardFonts).includes(baseFont);
  const font = StandardFontEmbedder.for(isStandard ? baseFont : StandardFonts.Helvetica);
  return code => {
    const text = getText(code);
    return text.length === 1 && font.encoding.canEncodeUnicodeCodePoint(text.charCodeAt(0))
      ? font.widthOfTextAtSize(text, 1)
      : UNKNOWN_GLYPH_ADVANCE;
  };
}

export function readSimpleWidths(fontDict, getText) {
  const widths = getNumbers(fontDict, 'Widths');
  if (widths.length === 0) {
    return readStandardWidths(fontDict, getText);
  }
  const firstCode = getNumber(fontDict, 'FirstChar') ?? 0;
  const missingWidth = getNumber(getDict(fontDict, 'FontDescriptor'), 'MissingWidth') ?? 0;
  const scale = getNumbers(fontDict, 'FontMatrix')[0] ?? GLYPH_SPACE_SCALE;
  return code => (widths[code - firstCode] ?? missingWidth) * scale;
}
