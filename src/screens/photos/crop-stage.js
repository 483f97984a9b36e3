import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { getDisplayPath } from '../../imaging/photo-files';
import { createRectQuad, getBoundingRect } from '../../imaging/quad';
import { invertMatrix, transformPoint, transformRect } from '../../page-layout/matrix';
import { useServices } from '../../services/services-context';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { CornerHandle } from './corner-handle';
import { CropCanvas } from './crop-canvas';

/** Fits the photo, and any corner that lies outside it, into size with room for the handles. */
function layOutStage({ displaySize, detectedQuad }, size) {
  const bounds = getBoundingRect([...createRectQuad(displaySize), ...(detectedQuad ?? [])]);
  const scale = Math.min(
    (size.width - MIN_TOUCH_TARGET) / bounds.width,
    (size.height - MIN_TOUCH_TARGET) / bounds.height,
  );
  const x = size.width / 2 - (bounds.x + bounds.width / 2) * scale;
  const y = size.height / 2 - (bounds.y + bounds.height / 2) * scale;
  const photoToStage = [scale, 0, 0, scale, x, y];
  return {
    photoToStage,
    imageRect: transformRect(photoToStage, { x: 0, y: 0, ...displaySize }),
    dragRect: transformRect(photoToStage, bounds),
  };
}

/** quad is in the photo's pixels. onChange(quad) is called when a drag ends. */
export function CropStage({ photo, quad, size, onChange }) {
  const { fileSystem } = useServices();
  const { photoToStage, imageRect, dragRect } = useMemo(
    () => layOutStage(photo, size),
    [photo, size],
  );
  const stageQuad = useMemo(
    () => quad.map(corner => transformPoint(photoToStage, corner)),
    [photoToStage, quad],
  );
  const corners = useSharedValue(stageQuad);
  const activeIndex = useSharedValue(null);

  useEffect(() => {
    corners.set(stageQuad);
  }, [corners, stageQuad]);

  function commitCorners(movedCorners) {
    onChange(movedCorners.map(corner => transformPoint(invertMatrix(photoToStage), corner)));
  }

  return (
    <View style={size}>
      <CropCanvas
        uri={fileSystem.getFileUri(getDisplayPath(photo))}
        size={size}
        imageRect={imageRect}
        corners={corners}
        activeIndex={activeIndex}
      />
      {quad.map((_, index) => (
        <CornerHandle
          key={index}
          index={index}
          corners={corners}
          activeIndex={activeIndex}
          dragRect={dragRect}
          onMoved={commitCorners}
        />
      ))}
    </View>
  );
}
