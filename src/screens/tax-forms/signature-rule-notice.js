import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/notice';
import { useToast } from '../../components/toast-provider';
import { editDraft, selectDraft } from '../../state/draft-slice';
import { selectFormSources } from '../../state/tax-form-selectors';
import { addStatement, canAddStatement } from '../../tax-forms/signature-statement';
import { usePrintDocument } from '../export/use-print-document';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';

/** What the IRS says about signing each tax form in the open document. It never blocks. */
export function SignatureRuleNotice() {
  const formSources = useSelector(selectFormSources).filter(({ form }) => form.signatureRule);
  return uniqBy(formSources, 'form.signatureRule').map(formSource => (
    <RuleNotice key={formSource.sourceId} formSource={formSource} />
  ));
}

function RuleNotice({ formSource }) {
  const { t } = useTranslation();
  const rule = formSource.form.signatureRule;
  const statementAction = useStatementAction(formSource);
  const printDocument = usePrintDocument();
  const printAction = {
    label: t('taxForms.printAndSign'),
    onPress: () => printDocument({ withoutSignatures: true }),
  };
  return (
    <Notice
      icon="draw-pen"
      message={t(`taxForms.signatureRules.${rule}`)}
      action={rule === 'requester' ? undefined : (statementAction ?? printAction)}
    />
  );
}

/** Returns the action that adds the electronic signature statement, or null if there is none to add. */
function useStatementAction(formSource) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const ensureEditable = useEnsureEditable();
  const isAvailable = canAddStatement(useSelector(selectDraft), formSource);

  async function handlePress() {
    if (await ensureEditable()) {
      dispatch(editDraft(draft => addStatement(draft, formSource, new Date())));
      showToast(t('taxForms.statementAdded'));
    }
  }

  return isAvailable ? { label: t('taxForms.addStatement'), onPress: handlePress } : null;
}
