import throttle from 'lodash.throttle';
import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getInitialCamera } from '../page-layout/camera';
import { getPageRange } from '../page-layout/page-range';
import { useStableCallback } from './use-stable-callback';

const UPDATE_INTERVAL_MS = 100;
const SETTLE_DELAY_MS = 150;

/**
 * Follows the camera from JavaScript. Returns `range` (see getPageRange), which changes only when
 * its pages do, and `settledCamera`, the last camera that came to rest, or null.
 */
export function useVisiblePages({ camera, frames, bounds }) {
  const [range, setRange] = useState(() => getPageRange(getInitialCamera(bounds), frames, bounds));
  const [settledCamera, setSettledCamera] = useState(null);

  const updateRange = useStableCallback(currentCamera => {
    const nextRange = getPageRange(currentCamera, frames, bounds);
    if (!isEqual(nextRange, range)) {
      setRange(nextRange);
    }
  });
  const listeners = useMemo(
    () => [throttle(updateRange, UPDATE_INTERVAL_MS), debounce(setSettledCamera, SETTLE_DELAY_MS)],
    [updateRange],
  );
  const reportCamera = useStableCallback(currentCamera =>
    listeners.forEach(listener => listener(currentCamera)),
  );

  useAnimatedReaction(
    () => camera.get(),
    currentCamera => scheduleOnRN(reportCamera, currentCamera),
  );
  useEffect(() => updateRange(camera.get()), [updateRange, camera, frames, bounds]);
  useEffect(() => () => listeners.forEach(listener => listener.cancel()), [listeners]);

  return { range, settledCamera };
}
