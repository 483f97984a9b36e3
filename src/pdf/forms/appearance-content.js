// Judges a widget's own appearance by its content. A stream that is large enough to stay on disk is
// not read, and is taken to show what it should.
import memoize from 'lodash/memoize';
import { getDict } from '../objects/pdf-values';
import { decodeStreamText } from '../objects/stream-decoding';
import { FileStream } from '../objects/streams';
import { tryParse } from '../pdf-errors';

const TEXT_OPERATOR_PATTERN = /T[jJ]|Do\b|[)>]\s*['"]/;
const PAINT_OPERATOR_PATTERN = /T[jJ]|Do\b|\s(?:[fFbBsS]|sh|EI)(?:[\s*]|$)/;
const FONT_OPERATOR_PATTERN = /\/([^\s/]*)\s+[\d.]+\s+Tf/;
const SINGLE_CHARACTER_PATTERN = /(?:\((.)\)|<([\da-f]{2})>)\s*Tj/i;

const readContent = stream => tryParse(() => decodeStreamText(stream)) ?? '';

/** An XObject counts as text, since it may hold some. */
export function showsText({ stream }) {
  return stream instanceof FileStream || TEXT_OPERATOR_PATTERN.test(readContent(stream));
}

/** A mark is usually a ZapfDingbats character. If its font is missing, a check shows as "4". */
export function showsMark({ stream }, acroForm) {
  if (stream instanceof FileStream) {
    return true;
  }
  const content = readContent(stream);
  const fontName = FONT_OPERATOR_PATTERN.exec(content)?.[1];
  const fonts = getDict(getDict(stream.dict, 'Resources') ?? getDict(acroForm, 'DR'), 'Font');
  const isFontMissing = fontName !== undefined && !getDict(fonts, fontName);
  return PAINT_OPERATOR_PATTERN.test(content) && !isFontMissing;
}

/**
 * Returns the character code, as text, of an appearance that shows a single character. A form
 * repeats the same data for each of its boxes, so equal data is decoded once.
 */
export const findShownCharacter = memoize(
  ({ stream }) => {
    const content = stream instanceof FileStream ? '' : readContent(stream);
    const [, character, hexCode] = SINGLE_CHARACTER_PATTERN.exec(content) ?? [];
    return hexCode ? String.fromCharCode(parseInt(hexCode, 16)) : character;
  },
  ({ stream }) => stream.text,
);
