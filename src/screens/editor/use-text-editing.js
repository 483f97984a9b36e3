import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../components/toast-provider';
import { getCapacity } from '../../model/text-entry';
import {
  enterPlacedText,
  focusInput,
  focusPlacedText,
  insertInputText,
  typeInputText,
} from '../../state/editor-input-edits';
import { selectTextEditing } from '../../state/editor-inputs';

/** Returns what is being typed during focus (see model/text-editing.js), or null. */
export function useTextEditing(focus) {
  const { language } = useTranslation().i18n;
  return useSelector(state => selectTextEditing(state, language, focus));
}

function useFieldEntry(focus, input) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const dispatch = useDispatch();
  const showToast = useToast();

  function continueTyping(nextInput) {
    if (nextInput === null) {
      showToast(t('editor.problems.tooLong', { count: getCapacity(input) }));
    } else if (nextInput.id !== input.id) {
      dispatch(focusInput(nextInput));
    }
  }

  return {
    typeText: text =>
      continueTyping(dispatch(typeInputText({ input, text, undoGroup: focus.id, language }))),
    insertText(text) {
      // A new focus brings back the keyboard that a sheet dismissed.
      dispatch(focusInput(input, focus.locationIndex));
      continueTyping(dispatch(insertInputText({ input, text, language })));
    },
  };
}

/** Returns typeText, for the whole text after a keystroke, and insertText, for a suggestion. */
export function useTextEntry(focus, { input, placement, text: currentText }) {
  const dispatch = useDispatch();
  const fieldEntry = useFieldEntry(focus, input);
  const placedTextEntry = {
    typeText: text => dispatch(enterPlacedText(placement, text, focus.id)),
    insertText(text) {
      dispatch(enterPlacedText(placement, currentText.replace(/\S$/, '$& ') + text));
      dispatch(focusPlacedText(placement));
    },
  };
  return input ? fieldEntry : placedTextEntry;
}
