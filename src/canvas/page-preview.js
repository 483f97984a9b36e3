import { Canvas, Group } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PageImage } from '../components/page-image';
import { composeMatrices } from '../page-layout/matrix';
import { getDisplaySize, getPageToDisplayMatrix } from '../page-layout/page-geometry';
import { selectDraft } from '../state/draft-slice';
import { selectDocumentId, selectWidgetsByPageId } from '../state/editor-selectors';
import { PageDrawing } from './page-drawing';
import { toSkiaMatrix } from './shape';
import { useShapeResources } from './use-shape-resources';

function PreviewDrawing({ page, draft, scale }) {
  const widgets = useSelector(selectWidgetsByPageId)[page.id] ?? [];
  const placements = draft.placements.filter(placement => placement.pageId === page.id);
  const resources = useShapeResources(placements);

  // Each Canvas holds a GPU surface, so a page with nothing to draw has none.
  if (!resources || widgets.length + placements.length === 0) {
    return null;
  }
  const matrix = composeMatrices(getPageToDisplayMatrix(page), [scale, 0, 0, scale, 0, 0]);
  return (
    <Canvas style={styles.canvas}>
      <Group matrix={toSkiaMatrix(matrix)}>
        <PageDrawing page={page} draft={draft} widgets={widgets} resources={resources} />
      </Group>
    </Canvas>
  );
}

function getFitScale(page, width, height = Infinity) {
  const displaySize = getDisplaySize(page);
  return Math.min(width / displaySize.width, height / displaySize.height);
}

/**
 * A page of the open document without the user's entries, turned by the user's rotation and as
 * large as fits in width and height. children lie over it.
 */
export function PageThumbnail({ page, width, height, children }) {
  const documentId = useSelector(selectDocumentId);
  const scale = getFitScale(page, width, height);
  const imageSize = { width: page.width * scale, height: page.height * scale };
  const size = getDisplaySize({ ...imageSize, rotation: page.rotation });
  const imagePosition = {
    left: (size.width - imageSize.width) / 2,
    top: (size.height - imageSize.height) / 2,
    transform: [{ rotate: `${page.rotation}deg` }],
  };
  return (
    <View style={size}>
      <View style={[styles.image, imageSize, imagePosition]}>
        <PageImage documentId={documentId} page={page} {...imageSize} />
      </View>
      {children}
    </View>
  );
}

/** A PageThumbnail with the page's values and placements. draft replaces the open draft. */
export function PagePreview({ page, width, height, draft, children }) {
  const shownDraft = useSelector(state => draft ?? selectDraft(state));
  return (
    <PageThumbnail page={page} width={width} height={height}>
      {shownDraft && (
        <View style={styles.drawing}>
          <PreviewDrawing page={page} draft={shownDraft} scale={getFitScale(page, width, height)} />
        </View>
      )}
      {children}
    </PageThumbnail>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', pointerEvents: 'none' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
