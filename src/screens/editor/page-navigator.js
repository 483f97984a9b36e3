import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PageThumbnail } from '../../canvas/page-preview';
import { useViewport } from '../../canvas/viewport-context';
import { AppText } from '../../components/app-text';
import { FadeInView } from '../../components/fade-in-view';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { useBackHandler } from '../../components/use-back-handler';
import { selectPages } from '../../state/editor-selectors';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SHADOWS, SPACING } from '../../theme/tokens';

const THUMBNAIL_SIZE = { width: 60, height: 78 };
const ITEM_WIDTH = 76;

const getItemLayout = (_pages, index) => ({
  index,
  length: ITEM_WIDTH,
  offset: index * ITEM_WIDTH,
});

function ThumbnailStrip({ pages }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentPageIndex, revealRect, bounds } = useViewport();
  const listRef = useRef(null);

  // A list that starts beyond its scrollable range never renders the items before that index.
  const visibleCount = Math.ceil(bounds.width / ITEM_WIDTH);
  const [initialIndex] = useState(
    Math.max(0, Math.min(currentPageIndex, pages.length - visibleCount)),
  );

  useEffect(() => {
    const offset = Math.max(0, (currentPageIndex + 0.5) * ITEM_WIDTH - bounds.width / 2);
    listRef.current.scrollToOffset({ offset });
  }, [currentPageIndex, bounds.width]);

  function renderPage({ item: page, index }) {
    const isCurrent = index === currentPageIndex;
    return (
      <Touchable
        aria-label={t('common.pageNumber', { number: index + 1 })}
        aria-selected={isCurrent}
        onPress={() => revealRect({ pageId: page.id })}
        style={styles.item}
      >
        <View style={styles.thumbnailSlot}>
          <View style={[styles.thumbnail, isCurrent && styles.currentThumbnail]}>
            <PageThumbnail page={page} {...THUMBNAIL_SIZE} />
          </View>
        </View>
        <AppText
          variant="label"
          weight={isCurrent ? 'bold' : 'medium'}
          color={isCurrent ? 'accent' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {index + 1}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FadeInView style={styles.strip} testID="thumbnail-strip">
      <FlatList
        ref={listRef}
        horizontal
        data={pages}
        extraData={currentPageIndex}
        getItemLayout={getItemLayout}
        initialScrollIndex={initialIndex}
        initialNumToRender={visibleCount}
        windowSize={3}
        renderItem={renderPage}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
      />
    </FadeInView>
  );
}

/** The page counter, which opens the thumbnail strip above it. children share the counter's row. */
export function PageNavigator({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pages = useSelector(selectPages);
  const position = { current: useViewport().currentPageIndex + 1, total: pages.length };
  const [isStripOpen, setIsStripOpen] = useState(false);
  const isScreenFocused = useIsFocused();
  useBackHandler(isStripOpen && isScreenFocused, () => setIsStripOpen(false));

  return (
    <>
      {isStripOpen && pages.length > 1 && <ThumbnailStrip pages={pages} />}
      <View style={styles.row}>
        {pages.length > 1 && (
          <Touchable
            aria-label={t('common.pageProgress', position)}
            aria-expanded={isStripOpen}
            onPress={() => setIsStripOpen(!isStripOpen)}
            style={styles.counter}
            testID="page-counter"
          >
            <AppText variant="detail" weight="semibold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {position.current} / {position.total}
            </AppText>
            {isStripOpen && <Icon name="chevron-down" size={20} color="accent" />}
          </Touchable>
        )}
        <View style={styles.trailing}>{children}</View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, pointerEvents: 'box-none' },
  trailing: { flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
  counter: {
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  strip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  list: { flexGrow: 0 },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  thumbnailSlot: { height: THUMBNAIL_SIZE.height + SPACING.sm, justifyContent: 'center' },
  thumbnail: { overflow: 'hidden', borderRadius: 4, borderWidth: 1, borderColor: colors.border },
  currentThumbnail: { borderWidth: 3, borderColor: colors.indicator },
}));
