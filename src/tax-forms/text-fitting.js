import { measureText } from '../fonts/page-font-metrics';
import { layoutMultiline, layoutSingleLine } from '../page-layout/field-text-layout';
import { getLayoutField } from './catalog';

/** The size that the IRS gives its text fields. */
const FIELD_FONT_SIZE_POINTS = 8;
const HORIZONTAL_PADDING_POINTS = 4;
const MAX_PART_LENGTH = 100;
const MAX_TEXT_LENGTH = 1000;

/** Distributes text's words over the fields of consecutive printed lines. The last takes the rest. */
export function wrapAcrossFields(form, fieldNames, text) {
  const words = text.split(' ');
  return fieldNames.map((fieldName, index) => {
    const maxWidth = getLayoutField(form, fieldName).rect.width - HORIZONTAL_PADDING_POINTS;
    const overflowIndex = words.findIndex(
      (_, wordIndex) =>
        measureText(words.slice(0, wordIndex + 1).join(' '), FIELD_FONT_SIZE_POINTS) > maxWidth,
    );
    const takesAllWords = overflowIndex === -1 || index === fieldNames.length - 1;
    return words.splice(0, takesAllWords ? words.length : overflowIndex).join(' ');
  });
}

function canFitField({ rect, isMultiline, maxLength = Infinity }, text) {
  const layoutText = isMultiline ? layoutMultiline : layoutSingleLine;
  const box = { ...rect, fontSize: FIELD_FONT_SIZE_POINTS };
  return text.length <= maxLength && !layoutText(text, box).isOverflowing;
}

/** Returns whether the form has room for text, a clean answer to input. */
export function canFitText(form, input, text) {
  if (input.segments || input.type === 'date') {
    return true;
  }
  if (text.length > MAX_TEXT_LENGTH) {
    return false;
  }
  if (input.lines) {
    const lastLine = wrapAcrossFields(form, input.lines, text).at(-1);
    return canFitField(getLayoutField(form, input.lines.at(-1)), lastLine);
  }
  return input.field
    ? canFitField(getLayoutField(form, input.field), text)
    : text.length <= MAX_PART_LENGTH;
}
