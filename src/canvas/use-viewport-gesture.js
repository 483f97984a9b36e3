import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { clampCamera, getFittedScale, toDocumentPoint, zoomCamera } from '../page-layout/camera';
import { findFrame, toPagePoint } from '../page-layout/document-layout';
import { useStableCallback } from './use-stable-callback';

const DOUBLE_TAP_ZOOM = 2.5;
const MAX_FITTED_ZOOM = 1.2;
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 40;
const MAX_TAP_DISTANCE = 10;

// A slow tap still counts, unless it has already acted as a long press.
const MAX_TAP_DURATION_MS = 3000;

// A touch is not a tap if the pages moved this far in one frame, this recently: it stops a scroll.
const MIN_SCROLL_DISTANCE = 2;
const SCROLL_TIMEOUT_MS = 50;

function createPanGesture({ getCamera, moveCamera, startMomentum, stopMomentum }, bounds) {
  return Gesture.Pan()
    .minDistance(MAX_TAP_DISTANCE)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => stopMomentum())
    .onChange(({ changeX, changeY }) => {
      const camera = getCamera();
      const offset = toDocumentPoint(camera, { x: -changeX, y: -changeY });
      moveCamera(clampCamera({ x: offset.x, y: offset.y, scale: camera.scale }, bounds));
    })
    .onEnd(({ velocityX, velocityY }) => startMomentum({ x: -velocityX, y: -velocityY }));
}

function createPinchGesture({ getCamera, moveCamera }, bounds, focalPoint) {
  return Gesture.Pinch()
    .onTouchesMove(({ allTouches: [first, second] }) => {
      // The pinch's own focal point jumps to the remaining finger when the other lifts.
      if (second) {
        focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      }
    })
    .onChange(({ scaleChange }) => {
      if (Number.isFinite(scaleChange)) {
        const camera = getCamera();
        const zoom = { scale: camera.scale * scaleChange, focalPoint: focalPoint.get() };
        moveCamera(zoomCamera(camera, zoom, bounds));
      }
    });
}

function createTapGesture({ getCamera, lastScrollTime, tapStart, onTap }) {
  return Gesture.Tap()
    .withTestId('viewport-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(() => {
      const time = Date.now();
      tapStart.set({ time, stopsScroll: time - lastScrollTime.get() < SCROLL_TIMEOUT_MS });
    })
    .onStart(({ x, y }) => {
      const { time, stopsScroll } = tapStart.get();
      if (!stopsScroll) {
        scheduleOnRN(onTap, getCamera(), { x, y, time });
      }
    });
}

function useLastScrollTime(camera) {
  const lastScrollTime = useSharedValue(0);
  useAnimatedReaction(
    () => camera.get(),
    ({ x, y, scale }, previous) => {
      if (previous && Math.hypot(x - previous.x, y - previous.y) * scale > MIN_SCROLL_DISTANCE) {
        lastScrollTime.set(Date.now());
      }
    },
  );
  return lastScrollTime;
}

function isDoubleTap(first, second) {
  return (
    first !== null &&
    second.time - first.time < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DISTANCE
  );
}

/** Returns the gesture of a DocumentViewport, which documents onTap and onLongPress. */
export function useViewportGesture({ controls, bounds, frames, onTap, onLongPress }) {
  const lastScrollTime = useLastScrollTime(controls.camera);
  const tapStart = useSharedValue({ time: 0, stopsScroll: false });
  const focalPoint = useSharedValue({ x: bounds.width / 2, y: bounds.height / 2 });
  const unhandledTapRef = useRef(null);
  const longPressTimeRef = useRef(0);

  function locateTouch(camera, screenPoint) {
    const point = toDocumentPoint(camera, screenPoint);
    const frame = findFrame(frames, point.y);
    return {
      pageId: frame.page.id,
      ...toPagePoint(frame, point),
      scale: camera.scale * frame.scale,
    };
  }

  function toggleZoom(camera, point) {
    const fittedScale = getFittedScale(bounds);
    const isFitted = camera.scale < fittedScale * MAX_FITTED_ZOOM;
    const scale = isFitted ? fittedScale * DOUBLE_TAP_ZOOM : fittedScale;
    scheduleOnUI(controls.animateCamera, zoomCamera(camera, { scale, focalPoint: point }, bounds));
  }

  // A tap acts at once instead of waiting for a second one, so only taps on bare paper zoom.
  const handleTap = useStableCallback((camera, tap) => {
    if (isDoubleTap(unhandledTapRef.current, tap)) {
      unhandledTapRef.current = null;
      toggleZoom(camera, tap);
    } else if (tap.time > longPressTimeRef.current) {
      unhandledTapRef.current = onTap?.(locateTouch(camera, tap)) ? null : tap;
    }
  });
  const handleLongPress = useStableCallback((camera, point) => {
    if (onLongPress?.(locateTouch(camera, point))) {
      longPressTimeRef.current = Date.now();
    }
  });

  return useMemo(() => {
    const { getCamera } = controls;
    const longPress = Gesture.LongPress().onStart(({ x, y }) =>
      scheduleOnRN(handleLongPress, getCamera(), { x, y }),
    );
    const tap = createTapGesture({ getCamera, lastScrollTime, tapStart, onTap: handleTap });
    const scroll = Gesture.Simultaneous(
      createPanGesture(controls, bounds),
      createPinchGesture(controls, bounds, focalPoint),
    );
    // The long press is simultaneous so that a finger which rests first can still scroll.
    return Gesture.Simultaneous(longPress, Gesture.Race(scroll, tap));
  }, [controls, bounds, focalPoint, lastScrollTime, tapStart, handleTap, handleLongPress]);
}
