import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { saveMyDetails } from '../../state/my-details-slice';
import { completeWizard } from '../../state/tax-form-documents';
import { findInvalidQuestion } from '../../tax-forms/wizard';

/** Returns finishWizard(detailChanges), which writes the answers and opens the editor. */
export function useWizardCompletion({ form, wizard, removeProgress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { runBusyTask } = useDialogs();
  const { formSource, questions } = wizard;

  async function writeForm(detailChanges) {
    if (detailChanges) {
      await dispatch(saveMyDetails(detailChanges));
    }
    const documentId = await dispatch(completeWizard({ form, formSource, questions }));
    // The form is written, so reporting a failure here would lead to a second copy of it.
    await Promise.allSettled([removeProgress()]);
    return documentId;
  }

  function openEditor(documentId) {
    if (formSource) {
      navigation.goBack();
    } else {
      const [homeRoute] = navigation.getState().routes;
      navigation.reset({
        index: 1,
        routes: [homeRoute, { name: 'Editor', params: { documentId } }],
      });
    }
  }

  return async function finishWizard(detailChanges) {
    // A prefilled answer can be gone if My details changed since the wizard was last open.
    const invalidQuestion = findInvalidQuestion(form, questions);
    if (invalidQuestion) {
      wizard.reviseAnswer(invalidQuestion);
      return;
    }
    const documentId = await runBusyTask({ title: t('wizard.writing') }, () =>
      writeForm(detailChanges),
    );
    if (documentId) {
      openEditor(documentId);
      showToast(t('wizard.written'));
    }
  };
}
