import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getBoxBounds, getCenter } from '../page-layout/box-geometry';
import { getScreenBox } from '../page-layout/camera';
import { useViewport } from './viewport-context';

/**
 * A view that covers box on the frame's page. It is laid out once, at layoutScale screen points per
 * page point, and then zooms and turns with the page.
 */
export function ScaledBox({ camera, frame, box, layoutScale, style, ...viewProps }) {
  const width = box.width * layoutScale;
  const height = box.height * layoutScale;
  const animatedStyle = useAnimatedStyle(() => {
    const screenBox = getScreenBox(camera.get(), frame, box);
    const center = getCenter(screenBox);
    return {
      transform: [
        { translateX: center.x - width / 2 },
        { translateY: center.y - height / 2 },
        { rotate: `${screenBox.rotationDeg}deg` },
        { scale: (camera.get().scale * frame.scale) / layoutScale },
      ],
    };
  });
  return (
    <Animated.View style={[styles.box, { width, height }, style, animatedStyle]} {...viewProps} />
  );
}

function AnchoredView({ camera, frame, box, style, ...viewProps }) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = getBoxBounds(getScreenBox(camera.get(), frame, box));
    return { width, height, transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.box, style, animatedStyle]} {...viewProps} />;
}

/**
 * A child of DocumentViewport that follows the bounds of a box or rectangle in page space. Its own
 * children stay upright and keep their size. It renders nothing while the page is not mounted.
 */
export function PageAnchor({ pageId, ...viewProps }) {
  const { camera, mountedFrames } = useViewport();
  const frame = mountedFrames.find(({ page }) => page.id === pageId);
  return frame ? <AnchoredView camera={camera} frame={frame} {...viewProps} /> : null;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', left: 0, top: 0, pointerEvents: 'box-none' },
});
