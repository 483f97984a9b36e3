import isEmpty from 'lodash/isEmpty';
import { setFieldValues } from '../model/field-values';
import { planOneTapFill } from '../tax-forms/one-tap-fill';
import { listMissingInputs } from '../tax-forms/read-answers';
import { editDraft, selectDraft } from './draft-slice';
import { consumeFreeUse } from './entitlement-slice';
import { selectMyDetails } from './my-details-slice';

/**
 * Fills a guided form from My details as one undo step, and consumes the free use if it wrote
 * anything. Returns planOneTapFill's report with `{ hasFilled, missingInputs, previousDraft }`.
 */
export function fillFromMyDetails(formSource, filerAnswers) {
  return (dispatch, getState) => {
    const previousDraft = selectDraft(getState());
    const { values, ...report } = planOneTapFill(previousDraft, formSource, {
      details: selectMyDetails(getState()),
      filerAnswers,
    });
    const hasFilled =
      !isEmpty(values) &&
      dispatch(editDraft(draft => setFieldValues(draft, formSource.sourceId, values)));
    if (hasFilled) {
      dispatch(consumeFreeUse({ feature: 'oneTapFill', formId: formSource.form.id }));
    }
    const missingInputs = listMissingInputs(selectDraft(getState()), formSource);
    return { ...report, hasFilled, missingInputs, previousDraft };
  };
}
