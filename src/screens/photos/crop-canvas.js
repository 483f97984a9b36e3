import {
  Canvas,
  Circle,
  Fill,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Path,
  useImage,
} from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { useTheme } from '../../theme/theme-context';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
const OUTLINE_WIDTH = 2;
const MAGNIFICATION = 3;
const LENS_RADIUS = 54;
const LENS_INSET = LENS_RADIUS + 4;
const LENS_CLIP = {
  rect: { x: -LENS_RADIUS, y: -LENS_RADIUS, width: 2 * LENS_RADIUS, height: 2 * LENS_RADIUS },
  rx: LENS_RADIUS,
  ry: LENS_RADIUS,
};

// A Canvas does not pass React contexts to its children, so these components take colors.
function CroppedPhoto({ image, imageRect, outline, colors, outlineWidth }) {
  return (
    <>
      <Image image={image} rect={imageRect} fit="fill" sampling={SAMPLING} />
      <Group clip={imageRect}>
        <Group clip={outline} invertClip>
          <Fill color={colors.backdrop} />
        </Group>
      </Group>
      <Path path={outline} style="stroke" strokeWidth={outlineWidth} color={colors.indicator} />
    </>
  );
}

/** Shows children enlarged around the active corner, on the side away from the finger. */
function Magnifier({ corners, activeIndex, stageWidth, colors, children }) {
  const lensTransform = useDerivedValue(() => {
    if (activeIndex.get() === null) {
      return [{ translateX: -LENS_INSET }];
    }
    const isFingerOnLeft = corners.get()[activeIndex.get()].x < stageWidth / 2;
    return [
      { translateX: isFingerOnLeft ? stageWidth - LENS_INSET : LENS_INSET },
      { translateY: LENS_INSET },
    ];
  });
  const contentTransform = useDerivedValue(() => {
    const { x, y } = corners.get()[activeIndex.get() ?? 0];
    return [{ scale: MAGNIFICATION }, { translateX: -x }, { translateY: -y }];
  });
  return (
    <Group transform={lensTransform}>
      <Circle cx={0} cy={0} r={LENS_RADIUS + 3} color={colors.paperAccent} />
      <Group clip={LENS_CLIP}>
        <Fill color={colors.background} />
        <Group transform={contentTransform}>{children}</Group>
      </Group>
      <Circle cx={0} cy={0} r={3} color={colors.highlight} />
    </Group>
  );
}

/** The photo, dimmed outside corners. corners and activeIndex are shared values. */
export function CropCanvas({ uri, size, imageRect, corners, activeIndex }) {
  const { colors } = useTheme();
  const image = useImage(uri);
  const outline = useDerivedValue(() => {
    const points = corners.get().map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    return `M${points.join(' L')} Z`;
  });
  const photoProps = { image, imageRect, outline, colors };
  return (
    <Canvas style={size}>
      <CroppedPhoto {...photoProps} outlineWidth={OUTLINE_WIDTH} />
      <Magnifier
        corners={corners}
        activeIndex={activeIndex}
        stageWidth={size.width}
        colors={colors}
      >
        <CroppedPhoto {...photoProps} outlineWidth={OUTLINE_WIDTH / MAGNIFICATION} />
      </Magnifier>
    </Canvas>
  );
}
