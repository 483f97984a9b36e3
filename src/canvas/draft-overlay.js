import { Canvas, Group } from '@shopify/react-native-skia';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { getPageToScreenMatrix } from '../page-layout/camera';
import { selectDraft } from '../state/draft-slice';
import { selectPlacements, selectWidgetsByPageId } from '../state/editor-selectors';
import { PageDrawing } from './page-drawing';
import { toSkiaMatrix } from './shape';
import { useShapeResources } from './use-shape-resources';
import { useViewport } from './viewport-context';

function PageGroup({ camera, frame, children }) {
  const matrix = useDerivedValue(() => toSkiaMatrix(getPageToScreenMatrix(camera.get(), frame)));
  const { width, height } = frame.page;
  return (
    <Group matrix={matrix}>
      <Group clip={{ x: 0, y: 0, width, height }}>{children}</Group>
    </Group>
  );
}

/**
 * A child of DocumentViewport that draws the draft's values and placements. It is one screen-sized
 * canvas that the camera redraws on the UI thread, so it is sharp at every zoom.
 * - renderUnderlay(page) returns Skia elements to draw first, in page space.
 * - renderOverlay(resources) returns Skia elements to draw last, in screen space.
 * - omitted is a widget or placement to leave out.
 */
export function DraftOverlay({ omitted, renderUnderlay, renderOverlay }) {
  const { camera, mountedFrames } = useViewport();
  const draft = useSelector(selectDraft);
  const widgetsByPageId = useSelector(selectWidgetsByPageId);
  const resources = useShapeResources(useSelector(selectPlacements));
  // The window's size, unlike the viewport's, does not change when the keyboard opens.
  const { width, height } = useWindowDimensions();

  const renderPage = frame => (
    <PageGroup key={frame.page.id} camera={camera} frame={frame}>
      {renderUnderlay?.(frame.page)}
      <PageDrawing
        page={frame.page}
        draft={draft}
        widgets={widgetsByPageId[frame.page.id]}
        resources={resources}
        omitted={omitted}
      />
    </PageGroup>
  );

  return (
    <View aria-hidden style={styles.overlay}>
      {resources && (
        <Canvas style={{ width, height }}>
          {mountedFrames.map(renderPage)}
          {renderOverlay?.(resources)}
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
