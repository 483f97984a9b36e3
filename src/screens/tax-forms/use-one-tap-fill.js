import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { useProGate } from '../../components/use-pro-gate';
import { undoToDraft } from '../../state/draft-slice';
import { selectMyDetails } from '../../state/my-details-slice';
import { fillFromMyDetails } from '../../state/one-tap-fill';
import { describeDetails } from '../../tax-forms/describe-details';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';

/** Returns fillForm() and the props of the FillReportSheet that says what it left. */
export function useOneTapFill(formSource) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const checkProGate = useProGate();
  const ensureEditable = useEnsureEditable();
  const showToast = useToast();
  const { askConfirmation, showAlert, showError } = useDialogs();
  const hasDetails = useSelector(state => Object.values(selectMyDetails(state)).some(Boolean));
  const [report, setReport] = useState(null);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const undoFill = ({ previousDraft }) => dispatch(undoToDraft(previousDraft));

  async function offerMyDetails() {
    const isAccepted = await askConfirmation({
      title: t('taxForms.oneTap.noDetailsTitle'),
      message: t('taxForms.oneTap.noDetailsMessage'),
      confirmLabel: t('details.sheet.add'),
    });
    if (isAccepted) {
      navigation.navigate('MyDetails');
    }
  }

  function showReport(newReport) {
    const isIncomplete = newReport.missingInputs.length > 0;
    setIsReportOpen(isIncomplete);
    if (isIncomplete) {
      setReport(newReport);
    } else if (newReport.obstacles.includes('conflict')) {
      // The sheet is unmounted together with the button once no required field is empty.
      showAlert({
        title: t('taxForms.oneTap.conflictTitle'),
        message: t('taxForms.oneTap.obstacles.conflict'),
      });
    } else {
      const details = describeDetails(t, newReport.detailKeys);
      showToast(t('taxForms.oneTap.complete', { details }), {
        label: t('common.undo'),
        onPress: () => undoFill(newReport),
      });
    }
  }

  async function fillForm(filerAnswers) {
    if (!checkProGate({ feature: 'oneTapFill', formId: formSource.form.id })) {
      return;
    }
    if (!hasDetails) {
      await offerMyDetails();
    } else if (await ensureEditable()) {
      showReport(dispatch(fillFromMyDetails(formSource, filerAnswers)));
    }
  }

  return {
    fillForm: () => fillForm().catch(showError),
    reportSheetProps: {
      report,
      isOpen: isReportOpen,
      onClose: () => setIsReportOpen(false),
      onChooseFiler: filerAnswers => fillForm(filerAnswers).catch(showError),
      onUndo: () => undoFill(report),
    },
  };
}
