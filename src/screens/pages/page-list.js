import clamp from 'lodash/clamp';
import differenceBy from 'lodash/differenceBy';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useContentStyle } from '../../components/screen';
import { SPACING } from '../../theme/tokens';
import { PageRow } from './page-row';

const ROW_HEIGHT = 116;
const DRAG_ANIMATIONS = { opacity: 1 };

const getPageId = page => page.id;

/**
 * Pages to drag into order. A page is anything with an id. The list starts at initialIndex, and
 * scrolls to pages that are added. rowProps are those of PageRow.
 */
export function PageList({ pages, initialIndex = 0, ...rowProps }) {
  const contentStyle = useContentStyle();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const listRef = useRef(null);
  const measuredPagesRef = useRef(pages);
  // The screen's margins stay free for the swipe that goes back.
  const [panGesture] = useState(() => Gesture.Pan().hitSlop({ horizontal: -SPACING.lg }));

  // Rows of one height let the list jump to any of thousands of pages without measuring them.
  const rowHeight = Math.round(ROW_HEIGHT * clamp(fontScale, 1, 1.6));
  const rowsPerScreen = Math.floor(windowHeight / rowHeight);
  const [initialScrollIndex] = useState(() =>
    Math.max(0, Math.min(initialIndex - 1, pages.length - rowsPerScreen)),
  );

  function revealAddedPages() {
    const [addedPage] = differenceBy(pages, measuredPagesRef.current, getPageId);
    measuredPagesRef.current = pages;
    if (addedPage) {
      listRef.current.scrollToItem({ item: addedPage, viewPosition: 0.5 });
    }
  }

  return (
    <ReorderableList
      ref={listRef}
      testID="page-list"
      data={pages}
      keyExtractor={getPageId}
      renderItem={({ item, index }) => (
        <PageRow
          page={item}
          index={index}
          pageCount={pages.length}
          height={rowHeight}
          {...rowProps}
        />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: contentStyle.paddingTop + index * rowHeight,
      })}
      initialScrollIndex={initialScrollIndex}
      initialNumToRender={rowsPerScreen}
      windowSize={3}
      onReorder={({ from, to }) => rowProps.onMove(pages[from], to)}
      onContentSizeChange={revealAddedPages}
      panGesture={panGesture}
      cellAnimations={DRAG_ANIMATIONS}
      shouldUpdateActiveItem
      contentContainerStyle={contentStyle}
    />
  );
}
