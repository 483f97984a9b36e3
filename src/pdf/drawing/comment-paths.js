// Paints a drawn comment or text markup from its dictionary, in user space.
import chunk from 'lodash/chunk';
import { PDFArray, PDFNumber } from 'pdf-lib';
import { getName, getNumbers, getValues } from '../objects/pdf-values';
import { insetRect } from '../objects/rectangles';
import { formatBorderStyle, getBorderWidth } from './border-style';
import {
  formatEllipse,
  formatFillColor,
  formatPolyline,
  formatRectangle,
  formatStrokeColor,
} from './operators';

const UNDERLINE_HEIGHT_RATIO = 0.1;
const STRIKE_OUT_HEIGHT_RATIO = 0.5;

const listGroups = (items, size) => chunk(items, size).filter(group => group.length === size);
const getPoints = (dict, key) => listGroups(getNumbers(dict, key), 2);

/** Each is the corners of a run of text: top left, top right, bottom left and bottom right. */
const getQuadrilaterals = dict => listGroups(getPoints(dict, 'QuadPoints'), 4);

function formatInk(dict) {
  return getValues(dict, 'InkList')
    .filter(stroke => stroke instanceof PDFArray)
    .map(stroke => stroke.asArray().filter(item => item instanceof PDFNumber))
    .map(items =>
      formatPolyline(
        listGroups(
          items.map(item => item.asNumber()),
          2,
        ),
      ),
    )
    .join(' ');
}

function formatTextLines(dict, heightRatio) {
  const interpolate = (bottom, top) =>
    bottom.map((value, axis) => value + (top[axis] - value) * heightRatio);
  return getQuadrilaterals(dict)
    .map(([topLeft, topRight, bottomLeft, bottomRight]) =>
      formatPolyline([interpolate(bottomLeft, topLeft), interpolate(bottomRight, topRight)]),
    )
    .join(' ');
}

const PATH_FORMATTERS_BY_SUBTYPE = new Map([
  ['Square', (dict, rect) => formatRectangle(insetRect(rect, getBorderWidth(dict) / 2))],
  ['Circle', (dict, rect) => formatEllipse(insetRect(rect, getBorderWidth(dict) / 2))],
  ['Line', dict => formatPolyline(getPoints(dict, 'L'))],
  ['PolyLine', dict => formatPolyline(getPoints(dict, 'Vertices'))],
  ['Polygon', dict => `${formatPolyline(getPoints(dict, 'Vertices'))} h`],
  ['Ink', formatInk],
  ['Underline', dict => formatTextLines(dict, UNDERLINE_HEIGHT_RATIO)],
  ['Squiggly', dict => formatTextLines(dict, UNDERLINE_HEIGHT_RATIO)],
  ['StrikeOut', dict => formatTextLines(dict, STRIKE_OUT_HEIGHT_RATIO)],
]);
const CLOSED_SUBTYPES = ['Square', 'Circle', 'Polygon'];

function formatHighlight(dict) {
  const color = formatFillColor(getNumbers(dict, 'C'));
  const paths = getQuadrilaterals(dict).map(([topLeft, topRight, bottomLeft, bottomRight]) =>
    formatPolyline([topLeft, topRight, bottomRight, bottomLeft]),
  );
  return color && `${color} ${paths.join(' ')} f`;
}

/** Returns operators, or undefined for a subtype that has no path. rect is the annotation's. */
export function formatCommentPath(dict, rect) {
  const subtype = getName(dict, 'Subtype');
  if (subtype === 'Highlight') {
    return formatHighlight(dict);
  }
  const path = PATH_FORMATTERS_BY_SUBTYPE.get(subtype)?.(dict, rect);
  if (!path) {
    return undefined;
  }
  const fillColor = CLOSED_SUBTYPES.includes(subtype) && formatFillColor(getNumbers(dict, 'IC'));
  const strokeColor = formatStrokeColor(getNumbers(dict, 'C')) ?? '';
  const fill = fillColor ? `${fillColor} ${path} f\n` : '';
  const stroke =
    getBorderWidth(dict) > 0 ? `${strokeColor} ${formatBorderStyle(dict)} ${path} S` : '';
  return fill + stroke;
}
