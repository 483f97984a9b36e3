import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Touchable } from '../../components/touchable';
import { useContentWidth } from '../../components/use-content-width';
import { useServices } from '../../services/services-context';
import { createThemedStyles } from '../../theme/theme-context';
import { MIN_TOUCH_TARGET, RADIUS, SHADOWS, SPACING } from '../../theme/tokens';

const THUMBNAIL_BOUNDS = { width: 68, height: 86 };
const MIN_WIDE_ROW_WIDTH = 320;

/** Returns the index to which each available accessibility action moves a page. */
function getMoveTargets(index, pageCount) {
  return {
    ...(index > 0 && { moveUp: index - 1, moveToStart: 0 }),
    ...(index < pageCount - 1 && { moveDown: index + 1, moveToEnd: pageCount - 1 }),
  };
}

/** Thumbnail takes page, width and height. onMove takes (page, toIndex); the others take page. */
export function PageRow({
  page,
  index,
  pageCount,
  height,
  Thumbnail,
  describePage,
  onOpen,
  onMove,
  onRotate,
  onDelete,
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const dragRow = useReorderableDrag();
  const isDragging = useIsActive();
  const isNarrow = useContentWidth() < MIN_WIDE_ROW_WIDTH * useWindowDimensions().fontScale;
  const number = index + 1;
  const moveTargets = getMoveTargets(index, pageCount);

  function startDrag() {
    haptics.triggerFeedback('select');
    dragRow();
  }

  return (
    <View style={[styles.row, { height }]}>
      <View style={[styles.card, isDragging && styles.draggedCard]}>
        <Pressable testID="drag-handle" aria-hidden onPressIn={startDrag} style={styles.handle}>
          <Icon name="drag-horizontal-variant" color="textSecondary" />
        </Pressable>
        <Touchable
          testID="page-row"
          accessibilityActions={Object.keys(moveTargets).map(name => ({
            name,
            label: t(`pages.${name}`),
          }))}
          onAccessibilityAction={event => onMove(page, moveTargets[event.nativeEvent.actionName])}
          onPress={() => onOpen(page)}
          onLongPress={startDrag}
          style={styles.content}
        >
          <View style={styles.thumbnailSlot}>
            <View style={styles.thumbnail}>
              <Thumbnail page={page} {...THUMBNAIL_BOUNDS} />
            </View>
          </View>
          <View style={styles.text}>
            <AppText variant="heading" numberOfLines={2}>
              {t('common.pageNumber', { number })}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {describePage(page)}
            </AppText>
          </View>
        </Touchable>
        <View style={isNarrow ? styles.stackedButtons : styles.buttons}>
          <IconButton
            icon="rotate-right"
            label={t('pages.rotatePage', { number })}
            onPress={() => onRotate(page)}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('pages.deletePage', { number })}
            isDisabled={pageCount === 1}
            onPress={() => onDelete(page)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingBottom: SPACING.sm },
  card: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  draggedCard: { borderColor: colors.accent, boxShadow: SHADOWS.floating },
  handle: { width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnailSlot: { width: THUMBNAIL_BOUNDS.width + 2, alignItems: 'center' },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  stackedButtons: { justifyContent: 'center' },
}));
