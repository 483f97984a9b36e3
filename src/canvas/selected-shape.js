// dragResult is a shared value: null, or a result of page-layout/placement-drag.js and its placementId.
import { Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { getPageToScreenMatrix, getScreenBox } from '../page-layout/camera';
import { composeMatrices, transformPoint } from '../page-layout/matrix';
import { getBoxToPageMatrix } from '../page-layout/page-geometry';
import { describePlacement } from '../page-layout/placement-shapes';
import { FIXED_COLORS } from '../theme/palettes';
import { Shape, toSkiaMatrix } from './shape';

const EMPTY_PATH = 'M0 0';
const GUIDE_WIDTH = 1.5;

/** Returns a shared value with the placement's box on the screen, which follows a drag. */
export function useScreenBox({ camera, frame, placement, dragResult }) {
  return useDerivedValue(() => {
    const result = dragResult.get();
    return result?.placementId === placement.id
      ? getScreenBox(camera.get(), result.frame, result.box)
      : getScreenBox(camera.get(), frame, placement);
  });
}

function getGuidePath({ axis, position, start, end }, pageToScreen) {
  'worklet';
  const [from, to] = [start, end].map(along =>
    transformPoint(
      pageToScreen,
      axis === 'x' ? { x: position, y: along } : { x: along, y: position },
    ),
  );
  return `M${from.x} ${from.y}L${to.x} ${to.y}`;
}

function SnapGuides({ camera, dragResult }) {
  const path = useDerivedValue(() => {
    const result = dragResult.get();
    if (result === null) {
      return EMPTY_PATH;
    }
    const pageToScreen = getPageToScreenMatrix(camera.get(), result.frame);
    return EMPTY_PATH + result.guides.map(guide => getGuidePath(guide, pageToScreen)).join('');
  });
  return (
    <Path path={path} color={FIXED_COLORS.highlight} style="stroke" strokeWidth={GUIDE_WIDTH} />
  );
}

/** Draws the selected placement in screen space, inside a Skia Canvas. */
export function SelectedShape({ camera, frame, placement, dragResult, signatures, resources }) {
  const screenBox = useScreenBox({ camera, frame, placement, dragResult });

  // The shape is drawn in a unit square, so the render that follows a resize changes no pixel.
  const unitToScreen = useDerivedValue(() => {
    const box = screenBox.get();
    return toSkiaMatrix(
      composeMatrices([box.width, 0, 0, box.height, 0, 0], getBoxToPageMatrix(box)),
    );
  });
  const { width, height } = placement;
  return (
    <>
      <SnapGuides camera={camera} dragResult={dragResult} />
      <Group matrix={unitToScreen}>
        <Group transform={[{ scaleX: 1 / width }, { scaleY: 1 / height }]}>
          <Shape
            shape={describePlacement(placement, signatures)}
            box={{ x: 0, y: 0, width, height, rotationDeg: 0 }}
            resources={resources}
          />
        </Group>
      </Group>
    </>
  );
}
