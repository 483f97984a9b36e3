// Each kind of placement is described once, here. The editor and the PDF writer both draw the result.
import { toDetectedField } from './detected-field';
import { describeWidgetValue } from './field-shapes';
import { layoutPlacedText } from './placed-text-layout';

// Outlines in a unit square.
const CHECK_PATH = 'M0.04 0.58 L0.15 0.47 L0.37 0.69 L0.85 0.1 L0.97 0.2 L0.38 0.92 Z';
const CROSS_PATH =
  'M0.18 0.08 L0.5 0.4 L0.82 0.08 L0.92 0.18 L0.6 0.5 L0.92 0.82 L0.82 0.92 L0.5 0.6 L0.18 0.92 L0.08 0.82 L0.4 0.5 L0.08 0.18 Z';
const LINE_PATH = 'M0 0.45 L1 0.45 L1 0.55 L0 0.55 Z';

function describeText({ content, fontSize, color }) {
  return { type: 'text', runs: layoutPlacedText(content, fontSize), fontSize, color };
}

function describeMark(path, { width, height, color }) {
  return { type: 'path', path, scaleX: width, scaleY: height, color };
}

function describeSignature({ signatureId, width, height, color }, signatures) {
  if (signatureId === null) {
    return null;
  }
  const signature = signatures[signatureId];
  return {
    type: 'path',
    path: signature.path,
    scaleX: width / signature.width,
    scaleY: height / signature.height,
    color,
  };
}

function describeDetectedField(placement) {
  const field = toDetectedField(placement);
  return describeWidgetValue(field, field.widgets[0], placement.content);
}

const DESCRIBERS_BY_KIND = {
  text: describeText,
  date: describeText,
  check: placement => describeMark(CHECK_PATH, placement),
  cross: placement => describeMark(CROSS_PATH, placement),
  line: placement => describeMark(LINE_PATH, placement),
  signature: describeSignature,
  initials: describeSignature,
  stamp: ({ imageId, width, height }) => ({ type: 'image', imageId, width, height }),
  detected: describeDetectedField,
};

/**
 * Returns the shape that placement draws in its own box (see getBoxToPageMatrix), or null for none:
 * - `{ type: 'text', runs: [{ text, x, y }], fontSize, color }`, where y is the baseline;
 * - `{ type: 'path', path, scaleX, scaleY, color }`: SVG path data with absolute M, L, Q, C and Z
 *   commands, filled by the nonzero rule;
 * - `{ type: 'image', imageId, width, height }`.
 */
export function describePlacement(placement, signatures) {
  return DESCRIBERS_BY_KIND[placement.kind](placement, signatures);
}
