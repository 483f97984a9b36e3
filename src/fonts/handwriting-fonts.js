import { parseFont } from './parse-font';
import fontCatalog from './font-catalog.json';
import { readFontBytes } from './font-files';

/** Returns `{ id, font }` for each handwriting font, where font is a fontkit font. */
export function loadHandwritingFonts(assetReader) {
  return Promise.all(
    Object.entries(fontCatalog.handwriting).map(async ([id, { name }]) => ({
      id,
      font: parseFont(await readFontBytes(assetReader, name)),
    })),
  );
}

/** Returns the distinct characters of text for which font has no glyph. */
export function findMissingCharacters(font, text) {
  return [...new Set(text)].filter(
    character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

const PATH_COMMANDS = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

function formatGlyphPath(glyph, origin) {
  // A glyph's y axis points up, and its arguments alternate between x and y.
  const convertCoordinate = (value, index) =>
    Math.round(index % 2 === 0 ? origin.x + value : origin.y - value);
  return glyph.path.commands
    .map(({ command, args }) => PATH_COMMANDS[command] + args.map(convertCoordinate).join(' '))
    .join('');
}

/**
 * Returns the outline of text, with the font's ligatures and kerning, as
 * `{ path, width, height, baselineY }` in font units. Returns null if text has no visible glyph.
 */
export function traceText(font, text) {
  const { glyphs, positions, bbox } = font.layout(text);
  if (!(bbox.width > 0)) {
    return null;
  }
  let path = '';
  let penX = -bbox.minX;
  glyphs.forEach((glyph, index) => {
    const { xOffset, yOffset, xAdvance } = positions[index];
    path += formatGlyphPath(glyph, { x: penX + xOffset, y: bbox.maxY - yOffset });
    penX += xAdvance;
  });
  return {
    path,
    width: Math.ceil(bbox.width),
    height: Math.ceil(bbox.height),
    baselineY: Math.round(bbox.maxY),
  };
}
