const CHECKED_STATE = 'Yes';
const MIN_MULTILINE_HEIGHT_POINTS = 36;

/** Describes a 'detected' placement as a form field with one widget, so that it behaves as one. */
export function toDetectedField(placement) {
  const { x, y, width, height, rotationDeg, color, combCellCount } = placement;
  // Unlike a real widget's, this rectangle turns with the skew of a scan.
  const rect = { x, y, width, height, rotationDeg };
  return {
    name: '',
    type: placement.fieldType,
    tooltip: placement.label,
    isMultiline: !combCellCount && height >= MIN_MULTILINE_HEIGHT_POINTS,
    isComb: Boolean(combCellCount),
    maxLength: combCellCount ?? null,
    widgets: [{ rect, rotationDeg: 0, onState: CHECKED_STATE, fontSize: 0, color }],
  };
}
