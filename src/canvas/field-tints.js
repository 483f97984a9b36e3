import { Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import { transformPoint } from '../page-layout/matrix';
import { getBoxToPageMatrix } from '../page-layout/page-geometry';
import { FIXED_COLORS } from '../theme/palettes';

const BORDER_WIDTH_POINTS = 1;

function getBoxPath(box) {
  const matrix = getBoxToPageMatrix(box);
  const formatCorner = (x, y) => Object.values(transformPoint(matrix, { x, y })).join(' ');
  const { width, height } = box;
  return `M${formatCorner(0, 0)}L${formatCorner(width, 0)}L${formatCorner(width, height)}L${formatCorner(0, height)}Z`;
}

function TintedBoxes({ boxes, color, borderColor }) {
  if (boxes.length === 0) {
    return null;
  }
  const path = boxes.map(getBoxPath).join('');
  return (
    <>
      <Path path={path} color={color} />
      {borderColor && (
        <Path path={path} color={borderColor} style="stroke" strokeWidth={BORDER_WIDTH_POINTS} />
      )}
    </>
  );
}

/** Marks where a page takes input, in page space. inputWidgets lists `{ widget }`. */
export const FieldTints = memo(({ inputWidgets = [], focusedWidget }) => (
  <>
    <TintedBoxes
      boxes={inputWidgets.flatMap(({ widget }) => (widget === focusedWidget ? [] : widget.rect))}
      color={FIXED_COLORS.paperFieldTint}
    />
    <TintedBoxes
      boxes={focusedWidget ? [focusedWidget.rect] : []}
      color={FIXED_COLORS.paperFocusTint}
      borderColor={FIXED_COLORS.paperAccent}
    />
  </>
));

/** Marks those of entries (model/page-entries.js) that are on pageId as problems, in page space. */
export const ProblemTints = memo(({ entries, pageId }) => (
  <TintedBoxes
    boxes={entries.filter(entry => entry.pageId === pageId).map(entry => entry.box)}
    color={FIXED_COLORS.paperProblemTint}
    borderColor={FIXED_COLORS.paperProblem}
  />
));
