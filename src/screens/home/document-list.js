import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/empty-state';
import { SaveErrorNotice } from '../../components/save-error-notice';
import { useContentStyle } from '../../components/screen';
import { useContentWidth } from '../../components/use-content-width';
import { searchSummaries, sortSummaries } from '../../model/summaries';
import { selectSettings } from '../../state/settings-slice';
import { SPACING } from '../../theme/tokens';
import { DocumentRow, DocumentTile } from './document-cards';
import { ListControls } from './list-controls';
import { UnfinishedPhotosNotice } from './unfinished-photos-notice';

const CARD_GAP = 10;
const MIN_TILE_WIDTH = 136;

function useGrid(layout) {
  const contentWidth = useContentWidth();
  const minTileWidth = MIN_TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const tileCount = Math.floor((contentWidth + CARD_GAP) / (minTileWidth + CARD_GAP));
  const columnCount = layout === 'tiles' ? Math.max(1, tileCount) : 1;
  return { columnCount, cardWidth: (contentWidth + CARD_GAP) / columnCount - CARD_GAP };
}

export function DocumentList({ summaries, onOpen, onOpenMenu }) {
  const { t } = useTranslation();
  const { documentSort, documentLayout } = useSelector(selectSettings);
  const { columnCount, cardWidth } = useGrid(documentLayout);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sortedSummaries = useMemo(
    () => sortSummaries(summaries, documentSort),
    [summaries, documentSort],
  );
  const matches = useMemo(
    () => searchSummaries(sortedSummaries, deferredQuery),
    [sortedSummaries, deferredQuery],
  );

  const DocumentCard = documentLayout === 'tiles' ? DocumentTile : DocumentRow;
  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      data={matches}
      numColumns={columnCount}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), styles.content]}
      columnWrapperStyle={columnCount > 1 ? styles.spaced : undefined}
      ListHeaderComponentStyle={styles.spaced}
      ListHeaderComponent={
        <>
          <SaveErrorNotice />
          <UnfinishedPhotosNotice />
          <ListControls query={query} onChangeQuery={setQuery} />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="file-search-outline"
          title={t('home.noResults.title')}
          message={t('home.noResults.message', { query: deferredQuery.trim() })}
        />
      }
      renderItem={({ item }) => (
        <DocumentCard summary={item} width={cardWidth} onOpen={onOpen} onOpenMenu={onOpenMenu} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: SPACING.md },
  spaced: { gap: CARD_GAP },
});
