import { useEffect, useLayoutEffect, useMemo } from 'react';
import {
  cancelAnimation,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { getCameraLimits, getInitialCamera, refitCamera } from '../page-layout/camera';
import { DOCUMENT_WIDTH } from '../page-layout/document-layout';
import { MOTION_DURATION_MS } from '../theme/tokens';

const TIMING = { duration: MOTION_DURATION_MS };

// An animation across more screens than this would mount every page on its way.
const MAX_ANIMATED_SCREEN_COUNT = 3;

function createCameraControls({ left, top, visibleWidth, destination }, bounds) {
  function getCamera() {
    'worklet';
    return { x: left.get(), y: top.get(), scale: bounds.width / visibleWidth.get() };
  }

  /** Returns the camera at the end of the running animation, or else the current one. */
  function getDestination() {
    'worklet';
    return destination.get() ?? getCamera();
  }

  function moveCamera({ x, y, scale }) {
    'worklet';
    destination.set(null);
    left.set(x);
    top.set(y);
    visibleWidth.set(bounds.width / scale);
  }

  function animateCamera(camera) {
    'worklet';
    const screenCount = (Math.abs(camera.y - top.get()) * getCamera().scale) / bounds.height;
    if (screenCount > MAX_ANIMATED_SCREEN_COUNT) {
      moveCamera(camera);
      return;
    }
    destination.set(camera);
    left.set(withTiming(camera.x, TIMING));
    top.set(withTiming(camera.y, TIMING));
    visibleWidth.set(withTiming(bounds.width / camera.scale, TIMING));
  }

  /** velocity is in screen points a second. */
  function startMomentum(velocity) {
    'worklet';
    const { scale } = getCamera();
    const limits = getCameraLimits(scale, bounds);
    const reduceMotion = ReduceMotion.Never;
    left.set(withDecay({ velocity: velocity.x / scale, clamp: limits.x, reduceMotion }));
    top.set(withDecay({ velocity: velocity.y / scale, clamp: limits.y, reduceMotion }));
  }

  function stopMomentum() {
    'worklet';
    if (destination.get() === null) {
      cancelAnimation(left);
      cancelAnimation(top);
    }
  }

  return { getCamera, getDestination, moveCamera, animateCamera, startMomentum, stopMomentum };
}

/** Returns `camera`, a shared value (see page-layout/camera.js), and the worklets that move it. */
export function useCamera(bounds) {
  // The visible rectangle is animated rather than the scale, so that a zoom's focal point stays still.
  const left = useSharedValue(0);
  const top = useSharedValue(getInitialCamera(bounds).y);
  const visibleWidth = useSharedValue(DOCUMENT_WIDTH);
  const destination = useSharedValue(null);

  const { width } = bounds;
  const camera = useDerivedValue(() => ({
    x: left.get(),
    y: top.get(),
    scale: width / visibleWidth.get(),
  }));
  const controls = useMemo(
    () => ({ camera, ...createCameraControls({ left, top, visibleWidth, destination }, bounds) }),
    [camera, left, top, visibleWidth, destination, bounds],
  );

  // A destination's scale holds for one viewport width only.
  useLayoutEffect(() => destination.set(null), [destination, width]);

  const { animateCamera, getDestination } = controls;
  useEffect(() => {
    scheduleOnUI(() => animateCamera(refitCamera(getDestination(), bounds)));
  }, [animateCamera, getDestination, bounds]);

  return controls;
}
