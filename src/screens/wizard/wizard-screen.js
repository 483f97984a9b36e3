import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Header, HeaderCloseButton } from '../../components/header';
import { Screen, ScreenContent } from '../../components/screen';
import { describeError } from '../../i18n/describe-error';
import { getTaxForm } from '../../tax-forms/catalog';
import { useStoredProgress } from './use-stored-progress';
import { WizardSteps } from './wizard-steps';

/** Params: formId, and sourceId to answer a form of the open document instead of a new one. */
export function WizardScreen({ route }) {
  const { formId, sourceId } = route.params;
  const form = getTaxForm(formId);
  const storage = useStoredProgress({ formId, sourceId });

  return (
    <Screen testID="wizard-screen">
      {storage.initialProgress ? (
        <WizardSteps form={form} sourceId={sourceId} storage={storage} />
      ) : (
        <Header title={form.code} left={<HeaderCloseButton />} />
      )}
      {storage.readError && <ReadFailure storage={storage} />}
    </Screen>
  );
}

function ReadFailure({ storage }) {
  const { t } = useTranslation();
  return (
    <ScreenContent>
      <EmptyState
        icon="alert-circle-outline"
        title={t('wizard.readFailed')}
        message={describeError(t, storage.readError).message}
      >
        <Button label={t('common.retry')} onPress={storage.readProgress} />
        <Button variant="secondary" label={t('wizard.startOver')} onPress={storage.restartWizard} />
      </EmptyState>
    </ScreenContent>
  );
}
