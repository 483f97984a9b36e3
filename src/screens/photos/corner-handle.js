import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { moveCorner } from '../../imaging/quad';
import { createThemedStyles } from '../../theme/theme-context';
import { MIN_TOUCH_TARGET, RADIUS, SHADOWS } from '../../theme/tokens';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];
const STEP_POINTS = 8;
const OFFSETS_BY_ACTION = {
  moveLeft: { x: -STEP_POINTS, y: 0 },
  moveRight: { x: STEP_POINTS, y: 0 },
  moveUp: { x: 0, y: -STEP_POINTS },
  moveDown: { x: 0, y: STEP_POINTS },
};

/** corners and activeIndex are shared values. onMoved(corners) is called when a move has ended. */
export function CornerHandle({ index, corners, activeIndex, dragRect, onMoved }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const grabOffset = useSharedValue({ x: 0, y: 0 });

  const panGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      const { x, y } = corners.get()[index];
      grabOffset.set({ x: x - absoluteX, y: y - absoluteY });
      activeIndex.set(index);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const point = { x: absoluteX + grabOffset.get().x, y: absoluteY + grabOffset.get().y };
      corners.set(moveCorner(corners.get(), { index, point, bounds: dragRect }));
    })
    .onFinalize(() => {
      activeIndex.set(null);
      scheduleOnRN(onMoved, corners.get());
    });

  function moveByAction({ nativeEvent: { actionName } }) {
    const { x, y } = corners.get()[index];
    const offset = OFFSETS_BY_ACTION[actionName];
    const point = { x: x + offset.x, y: y + offset.y };
    onMoved(moveCorner(corners.get(), { index, point, bounds: dragRect }));
  }

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = corners.get()[index];
    return {
      // The magnifier can lie under any of the other handles.
      opacity: (activeIndex.get() ?? index) === index ? 1 : 0,
      transform: [
        { translateX: x - MIN_TOUCH_TARGET / 2 },
        { translateY: y - MIN_TOUCH_TARGET / 2 },
      ],
    };
  });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={t(`photos.corners.${CORNER_NAMES[index]}`)}
        accessibilityActions={Object.keys(OFFSETS_BY_ACTION).map(name => ({
          name,
          label: t(`photos.corners.${name}`),
        }))}
        onAccessibilityAction={moveByAction}
        style={[styles.handle, animatedStyle]}
      >
        <View style={styles.ring} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.paper,
    backgroundColor: colors.paperAccent,
    boxShadow: SHADOWS.floating,
  },
}));
