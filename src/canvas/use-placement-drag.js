import throttle from 'lodash.throttle';
import { useCallback, useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { applyBox } from '../model/placement-edits';
import { clampCamera, toDocumentPoint } from '../page-layout/camera';
import {
  computeMove,
  computeResize,
  computeRotation,
  getEdgeScrollVelocity,
} from '../page-layout/placement-drag';
import { useServices } from '../services/services-context';
import { replacePlacement, restylePlacement } from '../state/editor-placement-edits';
import { selectSnapGuides } from '../state/editor-targets';
import { selectPrintedRules } from '../state/page-analysis-slice';
import { useStableCallback } from './use-stable-callback';
import { useViewport } from './viewport-context';

const MIN_DRAG_DISTANCE = 4;
const HAPTIC_INTERVAL_MS = 80;
const MAX_FRAME_DURATION_MS = 50;

/** Returns a shared value with the mounted frames and their snapping guides. */
function useDropFrames(placement) {
  const store = useStore();
  const { mountedFrames } = useViewport();
  const printedRules = useSelector(state => selectPrintedRules(state, placement.pageId));
  const dropFrames = useSharedValue([]);
  useEffect(() => {
    const state = store.getState();
    dropFrames.set(
      mountedFrames.map(frame => ({
        ...frame,
        guides: selectSnapGuides(state, frame.page, placement),
      })),
    );
  }, [store, dropFrames, mountedFrames, placement, printedRules]);
  return dropFrames;
}

/** Returns the worklet that computes a drag's result and shows it, with a haptic tick on a snap. */
function useShowDrag(placement, dragResult) {
  const { haptics } = useServices();
  const { getCamera, bounds } = useViewport();
  const dropFrames = useDropFrames(placement);
  const triggerSnapFeedback = useMemo(
    () => throttle(() => haptics.triggerFeedback('snap'), HAPTIC_INTERVAL_MS, { trailing: false }),
    [haptics],
  );
  return useCallback(
    (computeResult, drag) => {
      'worklet';
      const result = computeResult(drag, { camera: getCamera(), frames: dropFrames.get(), bounds });
      if (result.snapKey !== '' && result.snapKey !== dragResult.get()?.snapKey) {
        scheduleOnRN(triggerSnapFeedback);
      }
      dragResult.set({ ...result, placementId: drag.placement.id });
    },
    [getCamera, dropFrames, bounds, dragResult, triggerSnapFeedback],
  );
}

/** Scrolls while a moved item is near an edge. Returns the function that turns this on and off. */
function useEdgeScroll(activeDrag, showDrag) {
  const { getCamera, moveCamera, bounds } = useViewport();
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = activeDrag.get();
    const velocity = drag ? getEdgeScrollVelocity(drag, bounds) : { x: 0, y: 0 };
    if (velocity.x !== 0 || velocity.y !== 0) {
      const seconds = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS) / 1000;
      const camera = getCamera();
      const offset = toDocumentPoint(camera, { x: velocity.x * seconds, y: velocity.y * seconds });
      moveCamera(clampCamera({ ...camera, ...offset }, bounds));
      showDrag(computeMove, drag);
    }
  }, false);
  return useStableCallback(isActive => frameCallback.setActive(isActive));
}

/**
 * Returns the `{ move, resize, rotate }` pan gestures of the selected placement. They write
 * dragResult on the UI thread, and change the draft once, on release.
 */
export function usePlacementDrag({ placement, frame, dragResult }) {
  const dispatch = useDispatch();
  const { getCamera } = useViewport();
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const activeDrag = useSharedValue(null);
  const showDrag = useShowDrag(placement, dragResult);
  const setEdgeScrollActive = useEdgeScroll(activeDrag, showDrag);

  // The dragged box stays on screen until the draft has caught up with it.
  useEffect(() => {
    dragResult.set(null);
    return () => dragResult.set(null);
  }, [dragResult, placement]);

  const commitDrag = useStableCallback((pageId, box) => {
    const changed = { ...applyBox(placement, box), pageId };
    dispatch(
      box.height === placement.height ? replacePlacement(changed) : restylePlacement(changed),
    );
  });

  return useMemo(() => {
    const createDragGesture = (computeResult, scrollsAtEdge) =>
      Gesture.Pan()
        .minDistance(MIN_DRAG_DISTANCE)
        .maxPointers(1)
        .onBegin(({ absoluteX, absoluteY }) => touchStart.set({ x: absoluteX, y: absoluteY }))
        .onStart(() => scheduleOnRN(setEdgeScrollActive, scrollsAtEdge))
        .onUpdate(({ absoluteX, absoluteY }) => {
          // A pan's own translation omits its activation distance and turns with a rotated view.
          const translation = {
            x: absoluteX - touchStart.get().x,
            y: absoluteY - touchStart.get().y,
          };
          const startCamera = activeDrag.get()?.startCamera ?? getCamera();
          activeDrag.set({ placement, frame, startCamera, translation });
          showDrag(computeResult, activeDrag.get());
        })
        .onEnd(() => {
          const result = dragResult.get();
          activeDrag.set(null);
          scheduleOnRN(setEdgeScrollActive, false);
          if (result !== null) {
            scheduleOnRN(commitDrag, result.frame.page.id, result.box);
          }
        });
    return {
      move: createDragGesture(computeMove, true),
      resize: createDragGesture(computeResize, false),
      rotate: createDragGesture(computeRotation, false),
    };
  }, [
    placement,
    frame,
    getCamera,
    touchStart,
    activeDrag,
    dragResult,
    showDrag,
    setEdgeScrollActive,
    commitDrag,
  ]);
}
