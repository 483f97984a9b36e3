import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/app-text';
import { useDialogs } from '../../components/dialog-provider';
import { EmptyState } from '../../components/empty-state';
import { Header } from '../../components/header';
import { SectionTitle } from '../../components/list-group';
import { Screen, ScreenContent } from '../../components/screen';
import { SearchField } from '../../components/search-field';
import { useProGate } from '../../components/use-pro-gate';
import { createFormDocument } from '../../state/tax-form-documents';
import { listLibrarySections } from '../../tax-forms/library';
import { FormCard } from './form-card';

export function TaxFormsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const checkProGate = useProGate();
  const { runBusyTask } = useDialogs();
  const [query, setQuery] = useState('');
  const sections = listLibrarySections(t, query);

  async function openInEditor(form) {
    const documentId = await runBusyTask({ title: t('taxForms.opening') }, () =>
      dispatch(createFormDocument(form)),
    );
    if (documentId) {
      navigation.replace('Editor', { documentId });
    }
  }

  function openWizard({ id: formId }) {
    if (checkProGate({ feature: 'wizard', formId })) {
      navigation.navigate('Wizard', { formId });
    }
  }

  return (
    <Screen testID="tax-forms-screen">
      <Header title={t('taxForms.title')} />
      <ScreenContent keyboardDismissMode="on-drag">
        <SearchField label={t('taxForms.search')} value={query} onChangeText={setQuery} />
        {sections.map(({ purpose, entries }) => (
          <Fragment key={purpose}>
            <SectionTitle>{t(`taxForms.purposes.${purpose}`)}</SectionTitle>
            {entries.map(entry => (
              <FormCard
                key={entry.form.id}
                {...entry}
                onFill={openInEditor}
                onAnswer={openWizard}
              />
            ))}
          </Fragment>
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon="file-search-outline"
            title={t('taxForms.noResultsTitle')}
            message={t('taxForms.noResultsMessage')}
          />
        )}
        <AppText variant="caption" color="textSecondary" align="center">
          {t('taxForms.disclaimer')}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}
