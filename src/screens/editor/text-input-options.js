import { Platform } from 'react-native';
import { INPUT_PROPS } from '../../components/input-props';
import { findDetailKey } from '../../model/input-suggestions';

const NUMBER_DETAIL_KEYS = ['ssn', 'ein', 'zip', 'phone', 'birthDate'];

/**
 * A guess from a label can be wrong, so only a form's own map or a split number gets a keyboard
 * without letters.
 */
function chooseKeyboard(input) {
  const { field, hint, segmentFields } = input;
  const detailKey = findDetailKey(input);
  if (hint.inputMode === 'tel') {
    return INPUT_PROPS.phone;
  }
  if (hint.inputMode === 'numeric' || segmentFields.length > 1) {
    return INPUT_PROPS.ssn;
  }
  if (field.isPassword) {
    return { autoCapitalize: 'none' };
  }
  if (hint.isTin || hint.isDate || NUMBER_DETAIL_KEYS.includes(detailKey)) {
    return INPUT_PROPS.date;
  }
  if (detailKey === 'email') {
    return INPUT_PROPS.email;
  }
  return field.isMultiline ? {} : INPUT_PROPS.text;
}

/**
 * Returns the TextInput props of input's keyboard, or of placed text's without an input. A TIN can
 * be typed anywhere, so the keyboard may learn from none of them.
 */
export function getKeyboardProps(input) {
  return { ...INPUT_PROPS.pageText, ...(input && chooseKeyboard(input)) };
}

export function getEnterKeyHint({ isMultiline, hasNext, inputMode }) {
  if (isMultiline) {
    return 'enter';
  }
  // An iOS number pad has no such key, so React Native would add a toolbar of its own, in English.
  if (Platform.OS === 'ios' && ['numeric', 'tel'].includes(inputMode)) {
    return undefined;
  }
  return hasNext ? 'next' : 'done';
}
