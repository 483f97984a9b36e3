import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDialogs } from '../../components/dialog-provider';
import { Header, HeaderCloseButton, HeaderIconButton } from '../../components/header';
import { Notice } from '../../components/notice';
import { ProgressBar } from '../../components/progress-bar';
import { useBackHandler } from '../../components/use-back-handler';
import { QuestionStep } from './question-step';
import { ReviewStep } from './review-step';
import { useWizard } from './use-wizard';
import { useWizardCompletion } from './use-wizard-completion';

/** storage is the result of useStoredProgress, once it has been read. */
export function WizardSteps({ form, sourceId, storage }) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  const { initialProgress, saveProgress, removeProgress, hasSaveFailed } = storage;
  const wizard = useWizard({ form, sourceId, initialProgress, onProgress: saveProgress });
  const finishWizard = useWizardCompletion({ form, wizard, removeProgress });
  const { question, questions, stepIndex } = wizard;
  useBackHandler(stepIndex > 0, wizard.showPreviousStep);

  async function confirmRestart() {
    const isConfirmed = await askConfirmation({
      title: t('wizard.startOverTitle'),
      message: t('wizard.startOverMessage'),
      confirmLabel: t('wizard.startOver'),
      isDestructive: true,
    });
    if (isConfirmed) {
      storage.restartWizard();
    }
  }

  return (
    <FormProvider {...wizard.hookForm}>
      <Header
        title={form.code}
        left={<HeaderCloseButton />}
        right={
          wizard.hasProgress && (
            <HeaderIconButton
              icon="restart"
              label={t('wizard.startOver')}
              onPress={confirmRestart}
            />
          )
        }
      />
      <ProgressBar
        label={t('wizard.progress')}
        fraction={(stepIndex + 1) / (questions.length + 1)}
      />
      {hasSaveFailed && (
        <Notice tone="warning" message={t('wizard.saveFailed')} style={styles.notice} />
      )}
      {question ? (
        <QuestionStep key={question.id} wizard={wizard} />
      ) : (
        <ReviewStep form={form} wizard={wizard} onFinish={finishWizard} />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
});
