import { DashPathEffect, Group, RoundedRect } from '@shopify/react-native-skia';
import { memo, useState } from 'react';
import { DocumentViewport } from '../../canvas/document-viewport';
import { DraftOverlay } from '../../canvas/draft-overlay';
import { findTappedBox } from '../../canvas/find-tapped-box';
import { toSkiaMatrix } from '../../canvas/shape';
import { getBoxToPageMatrix } from '../../page-layout/page-geometry';
import { useTheme } from '../../theme/theme-context';
import { createFirstFieldRequest } from './first-field-request';

const CORNER_RADIUS_POINTS = 2;
const OUTLINE_WIDTH_POINTS = 1.25;
const DASH_INTERVALS = [3, 3];

// A Skia canvas has no React context, so the colors come as a prop.
const FieldBox = memo(({ placement, isRemoved, colors }) => {
  const { width, height, fieldType } = placement;
  const shape = { x: 0, y: 0, width, height, r: CORNER_RADIUS_POINTS };
  const outline = { ...shape, style: 'stroke', strokeWidth: OUTLINE_WIDTH_POINTS };
  const isSignature = fieldType === 'signature';
  return (
    <Group matrix={toSkiaMatrix(getBoxToPageMatrix(placement))}>
      {isRemoved ? (
        <RoundedRect {...outline} color={colors.paperRule}>
          <DashPathEffect intervals={DASH_INTERVALS} />
        </RoundedRect>
      ) : (
        <>
          <RoundedRect
            {...shape}
            color={isSignature ? colors.paperFocusTint : colors.paperFieldTint}
          />
          <RoundedRect {...outline} color={isSignature ? colors.highlight : colors.paperAccent} />
        </>
      )}
    </Group>
  );
});

/** Opens on the visible page, and scrolls once more when the first fields arrive. */
function useFirstFieldReveal(placements, visiblePageId) {
  const [request, setRequest] = useState({ pageId: visiblePageId });
  if (!request.rect && placements.length > 0) {
    setRequest(createFirstFieldRequest(placements, visiblePageId));
  }
  return request;
}

/** The user's pages with placements drawn over them. A tap on one calls onToggle with its id. */
export function FieldPreview({ placements, removedIds, onToggle, visiblePageId, onPageChange }) {
  const { colors } = useTheme();
  const revealRequest = useFirstFieldReveal(placements, visiblePageId);

  function handleTap(tap) {
    const placement = findTappedBox(placements, tap);
    if (placement) {
      onToggle(placement.id);
    }
    return Boolean(placement);
  }

  const renderBoxes = page =>
    placements
      .filter(placement => placement.pageId === page.id)
      .map(placement => (
        <FieldBox
          key={placement.id}
          placement={placement}
          isRemoved={removedIds.includes(placement.id)}
          colors={colors}
        />
      ));

  return (
    <DocumentViewport
      testID="detection-viewport"
      onTap={handleTap}
      revealRequest={revealRequest}
      onSettle={center => onPageChange(center.pageId)}
    >
      <DraftOverlay renderUnderlay={renderBoxes} />
    </DocumentViewport>
  );
}
