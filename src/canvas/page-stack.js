import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { memo, useMemo } from 'react';
import { getFittedScale, getVisiblePageRect } from '../page-layout/camera';
import { getPageRange } from '../page-layout/page-range';
import { PageSheet } from './page-sheet';
import { useViewport } from './viewport-context';

const MAX_SETTLED_PAGE_COUNT = 3;
const MIN_CROP_ZOOM = 1.1;

/** Returns a Map from each frame in view to the crop that its zoom calls for, or to null. */
function getCropsByFrame(camera, frames, bounds) {
  const { firstIndex, lastIndex } = getPageRange(camera, frames, bounds);
  const isZoomed = camera.scale > getFittedScale(bounds) * MIN_CROP_ZOOM;
  const entries = frames.slice(firstIndex, lastIndex + 1).flatMap(frame => {
    const rect = getVisiblePageRect(camera, frame, bounds);
    return rect ? [[frame, isZoomed ? { rect, scale: camera.scale * frame.scale } : null]] : [];
  });
  return new Map(entries.slice(0, MAX_SETTLED_PAGE_COUNT));
}

/** The pages near the viewport. */
export const PageStack = memo(({ frames, settledCamera }) => {
  const { camera, bounds, mountedFrames } = useViewport();
  const cropsByFrame = useMemo(
    () => (settledCamera ? getCropsByFrame(settledCamera, frames, bounds) : new Map()),
    [settledCamera, frames, bounds],
  );

  // Settled pages stay until the next rest: Android can crash if a PDF view unmounts mid-render.
  return sortBy(union(mountedFrames, [...cropsByFrame.keys()]), 'index').map(frame => (
    <PageSheet
      key={frame.page.id}
      frame={frame}
      camera={camera}
      layoutScale={frame.scale * getFittedScale(bounds)}
      isSettled={cropsByFrame.has(frame)}
      crop={cropsByFrame.get(frame)}
    />
  ));
});
