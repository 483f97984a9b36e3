// Describes the text being typed on a page, for a field and for placed text alike:
// `{ pageId, text, box, shape, isMultiline, isOverflowing, preferredFontSize }`.
import { LINE_HEIGHT, measureText } from '../fonts/page-font-metrics';
import { isBoxOnPage, resizeBox } from '../page-layout/box-geometry';
import { describeWidgetValue, getWidgetBox } from '../page-layout/field-shapes';
import { transformRect } from '../page-layout/matrix';
import { getBoxToPageMatrix } from '../page-layout/page-geometry';
import { describePlacement } from '../page-layout/placement-shapes';
import { getInputValue } from './input-values';
import { findPlacement } from './placements';

// An empty field draws nothing, so its font size and caret come from this text.
const SAMPLE_TEXT = '1';

// Room after placed text, so that the next word never wraps before the box has grown.
const SPARE_WIDTH_EMS = 6;

export function describeInputEditing(draft, input, { pageId, widget }) {
  const text = getInputValue(draft, input);
  const placement = findPlacement(draft, input.placementId);
  const sampleShape = describeWidgetValue(input.field, widget, SAMPLE_TEXT);
  const shape = describeWidgetValue(input.field, widget, text) ?? sampleShape;
  return {
    input,
    widget,
    placement,
    pageId,
    text,
    box: placement ? widget.rect : getWidgetBox(widget),
    shape,
    isMultiline: input.field.isMultiline,
    isOverflowing: shape.isOverflowing,
    preferredFontSize: sampleShape.fontSize,
  };
}

/** emptyPlacement stands in while the placement has no text and so is not in the draft. */
export function describePlacementEditing(draft, emptyPlacement) {
  const placement = findPlacement(draft, emptyPlacement.id) ?? emptyPlacement;
  const { pageId, content, width, height, fontSize } = placement;
  const page = draft.pages.find(({ id }) => id === pageId);
  if (!page) {
    return null;
  }
  return {
    placement,
    pageId,
    text: content,
    box: resizeBox(placement, { width: width + SPARE_WIDTH_EMS * fontSize, height }),
    shape: describePlacement(placement),
    isMultiline: true,
    isOverflowing: !isBoxOnPage(placement, page),
    preferredFontSize: fontSize,
  };
}

/** Returns the rectangle in page space where the next character goes. */
export function getTextEndRect({ box, shape: { runs, fontSize } }) {
  const { text, x, y } = runs.at(-1);
  return transformRect(getBoxToPageMatrix(box), {
    x: Math.min(x + measureText(text, fontSize), box.width),
    y: Math.min(y, box.height) - fontSize,
    width: fontSize,
    height: LINE_HEIGHT * fontSize,
  });
}
