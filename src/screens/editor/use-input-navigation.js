import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { focusInput } from '../../state/editor-input-edits';
import { selectTextInputs } from '../../state/editor-inputs';
import { finishEditing } from '../../state/editor-slice';

/** Returns undefined without an input. A detected field can lack a printed label. */
export function useInputLabel(input) {
  const { t } = useTranslation();
  return input && (input.label || t('editor.kinds.detected'));
}

/** Steps through the text inputs from input. After the last one, focusNext finishes editing. */
export function useInputNavigation(input) {
  const dispatch = useDispatch();
  const { language } = useTranslation().i18n;
  const inputs = useSelector(state => selectTextInputs(state, language));
  const index = inputs.indexOf(input);
  const hasNext = index < inputs.length - 1;
  return {
    position: { current: index + 1, total: inputs.length },
    hasPrevious: index > 0,
    hasNext,
    focusPrevious: () => dispatch(focusInput(inputs[index - 1])),
    focusNext: () => dispatch(hasNext ? focusInput(inputs[index + 1]) : finishEditing()),
  };
}
