import { Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import { transformPoint } from '../page-layout/matrix';
import { getBoxToPageMatrix } from '../page-layout/page-geometry';
import { FIXED_COLORS } from '../theme/palettes';

const FOCUS_BORDER_POINTS = 1;

function getWidgetPath({ rect }) {
  const matrix = getBoxToPageMatrix(rect);
  const formatCorner = (x, y) => Object.values(transformPoint(matrix, { x, y })).join(' ');
  const { width, height } = rect;
  return `M${formatCorner(0, 0)}L${formatCorner(width, 0)}L${formatCorner(width, height)}L${formatCorner(0, height)}Z`;
}

/** Marks where a page takes input, in page space. inputWidgets lists `{ widget }`. */
export const FieldTints = memo(({ inputWidgets = [], focusedWidget }) => {
  const widgets = inputWidgets
    .map(({ widget }) => widget)
    .filter(widget => widget !== focusedWidget);
  const focusPath = focusedWidget && getWidgetPath(focusedWidget);
  return (
    <>
      {widgets.length > 0 && (
        <Path path={widgets.map(getWidgetPath).join('')} color={FIXED_COLORS.paperFieldTint} />
      )}
      {focusedWidget && (
        <>
          <Path path={focusPath} color={FIXED_COLORS.paperFocusTint} />
          <Path
            path={focusPath}
            color={FIXED_COLORS.paperAccent}
            style="stroke"
            strokeWidth={FOCUS_BORDER_POINTS}
          />
        </>
      )}
    </>
  );
});
