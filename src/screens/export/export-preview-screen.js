import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PagePreview } from '../../canvas/page-preview';
import { AppText } from '../../components/app-text';
import { Header } from '../../components/header';
import { Screen, useContentStyle } from '../../components/screen';
import { useContentWidth } from '../../components/use-content-width';
import { selectDraft } from '../../state/draft-slice';
import { SHADOWS, SPACING } from '../../theme/tokens';

/** Every page of the open document, as the export draws it. */
export function ExportPreviewScreen() {
  const { t } = useTranslation();
  const pages = useSelector(state => selectDraft(state)?.pages);
  const width = useContentWidth();
  return (
    <Screen testID="export-preview-screen">
      <Header title={t('export.preview')} />
      <FlatList
        data={pages}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={[useContentStyle(), styles.content]}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <View style={styles.page}>
              <PagePreview page={item} width={width} />
            </View>
            <AppText variant="caption" color="textSecondary" align="center">
              {t('common.pageProgress', { current: index + 1, total: pages.length })}
            </AppText>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  item: { gap: SPACING.sm },
  page: { boxShadow: SHADOWS.card },
});
