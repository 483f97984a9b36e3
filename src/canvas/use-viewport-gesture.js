import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { clampCamera, getFittedScale, toDocumentPoint, zoomCamera } from '../page-layout/camera';
import { findFrame, toPagePoint } from '../page-layout/document-layout';
import { useStableCallback } from './use-stable-callback';

const DOUBLE_TAP_ZOOM = 2.5;
const MAX_FITTED_ZOOM = 1.2;
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 40;
const MAX_TAP_DISTANCE = 10;

// A touch is not a tap if the pages moved this far in one frame, this recently: it stops a scroll.
const MIN_SCROLL_DISTANCE = 2;
const SCROLL_TIMEOUT_MS = 50;

function createScrollGesture({ getCamera, moveCamera, startMomentum, stopMomentum }, bounds) {
  const pan = Gesture.Pan()
    .withTestId('viewport-pan')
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

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    if (Number.isFinite(scaleChange + focalX + focalY)) {
      const camera = getCamera();
      const zoom = { scale: camera.scale * scaleChange, focalPoint: { x: focalX, y: focalY } };
      moveCamera(zoomCamera(camera, zoom, bounds));
    }
  });

  return Gesture.Simultaneous(pan, pinch);
}

function createTapGesture({ getCamera, lastScrollTime, isStoppingScroll, onTap }) {
  return Gesture.Tap()
    .withTestId('viewport-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin(() => isStoppingScroll.set(Date.now() - lastScrollTime.get() < SCROLL_TIMEOUT_MS))
    .onStart(({ x, y }) => {
      if (!isStoppingScroll.get()) {
        scheduleOnRN(onTap, getCamera(), { x, y }, Date.now());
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
  const isStoppingScroll = useSharedValue(false);
  const unhandledTapRef = useRef(null);

  function locateTouch(camera, screenPoint) {
    const point = toDocumentPoint(camera, screenPoint);
    const frame = findFrame(frames, point.y);
    return {
      pageId: frame.page.id,
      ...toPagePoint(frame, point),
      scale: camera.scale * frame.scale,
    };
  }

  function toggleZoom(camera, focalPoint) {
    const fittedScale = getFittedScale(bounds);
    const isFitted = camera.scale < fittedScale * MAX_FITTED_ZOOM;
    const scale = isFitted ? fittedScale * DOUBLE_TAP_ZOOM : fittedScale;
    scheduleOnUI(controls.animateCamera, zoomCamera(camera, { scale, focalPoint }, bounds));
  }

  // A tap acts at once instead of waiting for a second one, so only taps on bare paper zoom.
  const handleTap = useStableCallback((camera, point, time) => {
    const tap = { ...point, time };
    if (isDoubleTap(unhandledTapRef.current, tap)) {
      unhandledTapRef.current = null;
      toggleZoom(camera, point);
    } else {
      unhandledTapRef.current = onTap?.(locateTouch(camera, point)) ? null : tap;
    }
  });
  const handleLongPress = useStableCallback((camera, point) =>
    onLongPress?.(locateTouch(camera, point)),
  );

  return useMemo(() => {
    const { getCamera } = controls;
    const longPress = Gesture.LongPress().onStart(({ x, y }) =>
      scheduleOnRN(handleLongPress, getCamera(), { x, y }),
    );
    const tap = createTapGesture({ getCamera, lastScrollTime, isStoppingScroll, onTap: handleTap });
    // The long press is simultaneous so that a finger which rests first can still scroll.
    return Gesture.Simultaneous(
      longPress,
      Gesture.Race(createScrollGesture(controls, bounds), tap),
    );
  }, [controls, bounds, lastScrollTime, isStoppingScroll, handleTap, handleLongPress]);
}
