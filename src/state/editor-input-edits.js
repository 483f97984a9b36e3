import uniqueId from 'lodash/uniqueId';
import { formatDate } from '../model/date-formats';
import { findInputDateFormat } from '../model/input-dates';
import { areInputsAdjacent } from '../model/input-order';
import { setInputValues, toggleWidget } from '../model/input-values';
import { applyText, writePlacedText } from '../model/placement-edits';
import { cleanTypedText, fitInputText, isFieldFull } from '../model/text-entry';
import { editDraft, selectDraft } from './draft-slice';
import { selectInputValue, selectTextInputs } from './editor-inputs';
import { describeToday } from './editor-placement-edits';
import { textFocused } from './editor-slice';

// A focus's id is also the undo group of everything typed during it.
export function focusInput(input, locationIndex = 0) {
  return textFocused({ id: uniqueId('focus-'), inputId: input.id, locationIndex });
}

export function focusPlacedText(placement) {
  return textFocused({ id: uniqueId('focus-'), placement: applyText(placement, '') });
}

export function toggleInput(input, widget) {
  return (dispatch, _getState, { haptics }) => {
    dispatch(editDraft(draft => toggleWidget(draft, input, widget)));
    haptics.triggerFeedback('select');
  };
}

export function chooseInputValue(input, value, undoGroup) {
  return editDraft(draft => setInputValues(draft, input, { [input.field.name]: value }), {
    undoGroup,
  });
}

/** Returns today's date as text, in the format that input asks for or else that of its page. */
export function formatTodayForInput(input, language) {
  return dispatch => {
    const { date, dateFormat } = dispatch(describeToday(input.locations[0].pageId, language));
    return formatDate(date, findInputDateFormat(input) ?? dateFormat, language);
  };
}

/** Returns the result of fitInputText: null, and no change, if text is too long. */
export function enterInputText(input, text, undoGroup) {
  return (dispatch, getState) => {
    const entry = fitInputText(selectDraft(getState()), input, text);
    if (entry) {
      dispatch(editDraft(draft => setInputValues(draft, input, entry.values), { undoGroup }));
    }
    return entry;
  };
}

export function enterPlacedText(placement, text, undoGroup) {
  const content = cleanTypedText(text, { isMultiline: true });
  return editDraft(draft => writePlacedText(draft, placement, content), { undoGroup });
}

/** Returns where typing continues after entry: the next box once a segment or comb is full. */
function findContinuation(inputs, { values, lastField }) {
  const index = inputs.findIndex(input => input.field === lastField);
  const [input, nextInput] = [inputs[index], inputs[index + 1]];
  if (!nextInput || !isFieldFull(lastField, values[lastField.name])) {
    return input;
  }
  const isNextSegment = input.segmentFields.includes(nextInput.field);
  const isNextComb =
    lastField.isComb && nextInput.field.isComb && areInputsAdjacent(input, nextInput);
  return isNextSegment || isNextComb ? nextInput : input;
}

/**
 * Enters an input's text after a keystroke. Returns the input in which typing continues, or null if
 * the text is too long.
 */
export function typeInputText({ input, text, undoGroup, language }) {
  return (dispatch, getState) => {
    const isLonger = text.length > selectInputValue(getState(), input).length;
    const entry = dispatch(enterInputText(input, text, undoGroup));
    return (
      entry && (isLonger ? findContinuation(selectTextInputs(getState(), language), entry) : input)
    );
  };
}

/**
 * Replaces an input's text as an undo step of its own. Returns the input in which the text ends, or
 * null if it is too long.
 */
export function insertInputText({ input, text, language }) {
  return (dispatch, getState) => {
    const entry = dispatch(enterInputText(input, text));
    return (
      entry && selectTextInputs(getState(), language).find(({ field }) => field === entry.lastField)
    );
  };
}
