// The tools that add a placement where the user taps.
import { centerBox, keepBoxOnPage, normalizeDegrees } from '../page-layout/box-geometry';
import {
  createPlacement,
  createTextPlacement,
  DEFAULT_FONT_SIZE_POINTS,
  INK_COLORS,
} from './placements';

const LINE_LENGTH_POINTS = 120;

// A size is a font size for text and dates, and the height of the box for the others.
const DEFAULT_SIZES = {
  text: DEFAULT_FONT_SIZE_POINTS,
  date: DEFAULT_FONT_SIZE_POINTS,
  check: 12,
  cross: 12,
  line: 10,
};

export const PLACEMENT_TOOLS = Object.keys(DEFAULT_SIZES);

/** Returns the `{ size, color }` of tool. toolStyles is what the settings remember. */
export function getToolStyle(toolStyles, tool) {
  return { size: DEFAULT_SIZES[tool], color: INK_COLORS.black, ...toolStyles[tool] };
}

export function getPlacementStyle({ fontSize, height, color }) {
  return { size: fontSize ?? height, color };
}

export function isTextKind(kind) {
  return kind === 'text' || kind === 'date';
}

/**
 * Creates a placement centered on point, upright as the user sees page. properties holds content,
 * and for a date also date and dateFormat.
 */
export function createToolPlacement({ tool, style: { size, color }, page, point, ...properties }) {
  const common = {
    kind: tool,
    pageId: page.id,
    rotationDeg: normalizeDegrees(-page.rotation),
    color,
  };
  const placement = isTextKind(tool)
    ? createTextPlacement({ ...common, content: '', fontSize: size, ...properties })
    : createPlacement({
        ...common,
        width: tool === 'line' ? LINE_LENGTH_POINTS : size,
        height: size,
      });
  return { ...placement, ...keepBoxOnPage(centerBox(placement, point), page) };
}
