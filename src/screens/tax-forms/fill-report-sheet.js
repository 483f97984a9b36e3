import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { describeDetails } from '../../tax-forms/describe-details';
import { describeLocation } from '../../tax-forms/describe-location';
import { getFullLabel } from '../../tax-forms/questions';
import { useFreeUseCaption } from './use-free-use-caption';

/** Asks who files, or says what was filled and what is left. report comes from fillFromMyDetails. */
export function FillReportSheet({
  isOpen,
  onClose,
  report,
  formId,
  onChooseFiler,
  onUndo,
  onOpenWizard,
}) {
  const { t, i18n } = useTranslation();
  const wizardCaption = useFreeUseCaption({ feature: 'wizard', formId });
  if (report === null) {
    return null;
  }
  const { hasFilled, detailKeys, obstacles, missingInputs, filerChoice } = report;
  if (filerChoice) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('taxForms.oneTap.filerTitle')}
        subtitle={t('taxForms.oneTap.filerMessage')}
      >
        <FilerOptions input={filerChoice} onChoose={onChooseFiler} />
      </Sheet>
    );
  }

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(hasFilled ? 'taxForms.oneTap.partialTitle' : 'taxForms.oneTap.nothingTitle')}
    >
      {hasFilled && (
        <Notice
          tone="success"
          message={t('taxForms.oneTap.filled', { details: describeDetails(t, detailKeys) })}
          action={{ label: t('common.undo'), onPress: () => closeAndRun(onUndo) }}
        />
      )}
      {obstacles.map(obstacle => (
        <Notice
          key={obstacle}
          tone="warning"
          message={t(`taxForms.oneTap.obstacles.${obstacle}`)}
        />
      ))}
      <ListGroup title={t('taxForms.oneTap.missingTitle')}>
        {missingInputs.map(({ question, input }) => (
          <ListRow
            key={input.key}
            label={getFullLabel(question, input, i18n.language)}
            trailing={
              <AppText variant="caption" color="textSecondary">
                {describeLocation(t, i18n.language, question)}
              </AppText>
            }
          />
        ))}
      </ListGroup>
      <Button label={t('taxForms.oneTap.continueOnPage')} onPress={onClose} />
      <Button
        variant="secondary"
        label={t('taxForms.answerStepByStep')}
        caption={wizardCaption}
        onPress={() => closeAndRun(onOpenWizard)}
      />
    </Sheet>
  );
}

function FilerOptions({ input, onChoose }) {
  const { language } = useTranslation().i18n;
  return (
    <ListGroup>
      {input.options.map(({ value, label, description }) => (
        <ListRow
          key={value}
          label={label[language]}
          description={description?.[language]}
          trailingIcon="chevron-right"
          onPress={() => onChoose({ [input.key]: value })}
        />
      ))}
    </ListGroup>
  );
}
