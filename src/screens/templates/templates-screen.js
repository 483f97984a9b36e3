import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/app-text';
import { EmptyState } from '../../components/empty-state';
import { Header } from '../../components/header';
import { SectionTitle } from '../../components/list-group';
import { Notice } from '../../components/notice';
import { Screen, useContentStyle } from '../../components/screen';
import { FREE_TEMPLATE_LIMIT } from '../../model/entitlement';
import { sortSummaries } from '../../model/summaries';
import { selectIsProOwned } from '../../state/entitlement-slice';
import { selectTemplates } from '../../state/templates-slice';
import { SPACING } from '../../theme/tokens';
import { NewTemplateFooter } from './new-template-footer';
import { TemplateRow } from './template-row';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const summaries = useSelector(selectTemplates);
  return (
    <Screen testID="templates-screen">
      <Header title={t('templates.title')} />
      <FlatList
        data={sortSummaries(summaries, 'title')}
        contentContainerStyle={[useContentStyle(), styles.content]}
        ListHeaderComponent={
          summaries.length > 0 ? <Introduction templateCount={summaries.length} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="file-star-outline"
            title={t('templates.empty.title')}
            message={t('templates.empty.message')}
          />
        }
        ListFooterComponent={
          <Notice icon="shield-check-outline" message={t('templates.contents')} />
        }
        renderItem={({ item }) => <TemplateRow summary={item} />}
      />
      <NewTemplateFooter />
    </Screen>
  );
}

function Introduction({ templateCount }) {
  const { t } = useTranslation();
  const isProOwned = useSelector(selectIsProOwned);
  // After a refund, more templates than the limit can remain.
  const usedCount = Math.min(templateCount, FREE_TEMPLATE_LIMIT);
  return (
    <>
      <AppText variant="detail" style={styles.instructions}>
        {t('templates.instructions')}
      </AppText>
      {!isProOwned && (
        <SectionTitle>
          {t('templates.freeUse', { usedCount, limit: FREE_TEMPLATE_LIMIT })}
        </SectionTitle>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  instructions: { marginHorizontal: SPACING.xs },
});
