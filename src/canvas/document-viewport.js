import keyBy from 'lodash/keyBy';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { useSelector } from 'react-redux';
import { toDocumentPoint } from '../page-layout/camera';
import { computeRevealCamera } from '../page-layout/camera-reveal';
import { findFrame, layoutDocument, toPagePoint } from '../page-layout/document-layout';
import { selectPages } from '../state/editor-selectors';
import { PageStack } from './page-stack';
import { useCamera } from './use-camera';
import { useViewportGesture } from './use-viewport-gesture';
import { useVisiblePages } from './use-visible-pages';
import { ViewportContext } from './viewport-context';

/**
 * The open draft's pages, continuous and zoomable. children lie over them and can call useViewport.
 * - onTap and onLongPress receive `{ pageId, x, y, scale }`: a point in page space, and the screen
 *   points per page point. Each returns whether it used the touch; two unused taps zoom.
 * - onSettle receives the viewport's center as `{ pageId, x, y }` when scrolling comes to rest.
 * - Each new revealRequest, a `{ pageId, rect }` whose rect is optional, scrolls there.
 * - topInset and bottomInset are the heights of whatever lies over those edges.
 */
export function DocumentViewport({ style, testID, ...contentProps }) {
  const pages = useSelector(selectPages);
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={[styles.viewport, style]} onLayout={handleLayout} testID={testID}>
      {size && pages.length > 0 && <ViewportContent pages={pages} {...size} {...contentProps} />}
    </View>
  );
}

function useRevealRect({ animateCamera, getDestination }, framesByPageId, bounds) {
  return useCallback(
    ({ pageId, rect, scaleRange }) => {
      const target = { frame: framesByPageId[pageId], rect, scaleRange };
      if (target.frame) {
        scheduleOnUI(() => animateCamera(computeRevealCamera(getDestination(), target, bounds)));
      }
    },
    [animateCamera, getDestination, framesByPageId, bounds],
  );
}

function ViewportContent({
  pages,
  width,
  height,
  topInset = 0,
  bottomInset = 0,
  revealRequest,
  onTap,
  onLongPress,
  onSettle,
  children,
}) {
  const { frames, height: documentHeight } = useMemo(() => layoutDocument(pages), [pages]);
  const framesByPageId = useMemo(() => keyBy(frames, frame => frame.page.id), [frames]);
  const bounds = useMemo(
    () => ({ width, height, documentHeight, topInset, bottomInset }),
    [width, height, documentHeight, topInset, bottomInset],
  );
  const controls = useCamera(bounds);
  const gesture = useViewportGesture({ controls, bounds, frames, onTap, onLongPress });
  const { range, settledCamera } = useVisiblePages({ camera: controls.camera, frames, bounds });
  const revealRect = useRevealRect(controls, framesByPageId, bounds);

  const handleRevealRequest = useEffectEvent(revealRect);
  useEffect(() => {
    if (revealRequest) {
      handleRevealRequest(revealRequest);
    }
  }, [revealRequest]);

  const reportCenter = useEffectEvent(center => onSettle?.(center));
  useEffect(() => {
    if (settledCamera) {
      const center = toDocumentPoint(settledCamera, { x: width / 2, y: (topInset + height) / 2 });
      const frame = findFrame(frames, center.y);
      reportCenter({ pageId: frame.page.id, ...toPagePoint(frame, center) });
    }
  }, [settledCamera, frames, width, height, topInset]);

  const viewport = useMemo(
    () => ({
      ...controls,
      bounds,
      framesByPageId,
      mountedFrames: frames.slice(range.firstIndex, range.lastIndex + 1),
      currentPageIndex: Math.min(range.currentIndex, frames.length - 1),
      revealRect,
    }),
    [controls, bounds, frames, framesByPageId, range, revealRect],
  );

  return (
    <ViewportContext value={viewport}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} testID="viewport-pages">
          <PageStack frames={frames} settledCamera={settledCamera} />
        </View>
      </GestureDetector>
      {children}
    </ViewportContext>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
