import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Icon } from '../components/icon';
import { Touchable } from '../components/touchable';
import {
  getFormatBarPosition,
  getHandleCenter,
  getOutlineBox,
  HANDLE_CORNERS,
  HANDLE_SIZE,
} from '../page-layout/selection-layout';
import { createThemedStyles } from '../theme/theme-context';
import { MIN_TOUCH_TARGET, RADIUS, SHADOWS } from '../theme/tokens';
import { useScreenBox } from './selected-shape';
import { usePlacementDrag } from './use-placement-drag';
import { useStableCallback } from './use-stable-callback';
import { useViewport } from './viewport-context';

/** A round control at a corner of the outline. It is dragged if it has a gesture, or else pressed. */
function Handle({ name, icon, outline, gesture, label, onPress }) {
  const styles = useStyles();
  const { bounds } = useViewport();
  const corner = HANDLE_CORNERS[name];
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getHandleCenter(outline.get(), corner, bounds);
    return {
      transform: [
        { translateX: x - MIN_TOUCH_TARGET / 2 },
        { translateY: y - MIN_TOUCH_TARGET / 2 },
      ],
    };
  });
  const knob = (
    <View style={styles.knob}>
      <Icon name={icon} size={18} color="paperAccent" />
    </View>
  );
  return (
    <Animated.View style={[styles.floating, positionStyle]} testID={`${name}-handle`}>
      {gesture ? (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.target}>
            {knob}
          </View>
        </GestureDetector>
      ) : (
        <Touchable aria-label={label} onPress={onPress} style={styles.target}>
          {knob}
        </Touchable>
      )}
    </Animated.View>
  );
}

function FloatingBar({ outline, dragResult, children }) {
  const styles = useStyles();
  const { bounds } = useViewport();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getFormatBarPosition(outline.get(), size, bounds);
    const isShown = size.width > 0 && dragResult.get() === null;
    return { opacity: isShown ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[styles.floating, styles.bar, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * The dashed outline and handles of the selected placement, with children in a floating bar. If
 * editAction (`{ icon, label, onPress }`) is given, it has a handle, and a tap on the item runs it.
 */
export function SelectionFrame({ placement, dragResult, editAction, onRemove, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, framesByPageId } = useViewport();
  const frame = framesByPageId[placement.pageId];
  const screenBox = useScreenBox({ camera, frame, placement, dragResult });
  const outline = useDerivedValue(() => getOutlineBox(screenBox.get()));
  const { move, resize, rotate } = usePlacementDrag({ placement, frame, dragResult });

  const handleTap = useStableCallback(() => editAction?.onPress());
  const outlineGesture = useMemo(
    () => Gesture.Race(move, Gesture.Tap().runOnJS(true).onStart(handleTap)),
    [move, handleTap],
  );
  const outlineStyle = useAnimatedStyle(() => {
    const { x, y, width, height, rotationDeg } = outline.get();
    return {
      width,
      height,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotationDeg}deg` }],
    };
  });

  return (
    <>
      <Handle
        name="remove"
        icon="trash-can-outline"
        outline={outline}
        label={t('common.delete')}
        onPress={onRemove}
      />
      {editAction && <Handle name="edit" outline={outline} {...editAction} />}
      {placement.kind !== 'detected' && (
        <Handle name="rotate" icon="rotate-right" outline={outline} gesture={rotate} />
      )}
      <Handle name="resize" icon="arrow-top-left-bottom-right" outline={outline} gesture={resize} />
      <GestureDetector gesture={outlineGesture}>
        <Animated.View
          style={[styles.floating, styles.outline, outlineStyle]}
          testID="selection-outline"
        />
      </GestureDetector>
      {children && (
        <FloatingBar outline={outline} dragResult={dragResult}>
          {children}
        </FloatingBar>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  floating: { position: 'absolute', left: 0, top: 0 },
  outline: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.paperAccent },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    // On Android a view stops the gestures below it only if it has a background, as a radius gives it.
    borderRadius: RADIUS.pill,
  },
  knob: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.paperRule,
    backgroundColor: colors.paper,
    boxShadow: SHADOWS.floating,
  },
  bar: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
