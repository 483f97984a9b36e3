import { Platform } from 'react-native';
import { INPUT_PROPS } from '../../components/input-props';
import { findUnsupportedCharacters } from '../../fonts/page-font-metrics';
import { findDetailKey } from '../../model/input-suggestions';

const NUMBER_DETAIL_KEYS = ['ssn', 'ein', 'zip', 'phone', 'birthDate'];
const MAX_LISTED_CHARACTER_COUNT = 8;

/**
 * Returns the TextInput props that choose an input's keyboard. A guess from a label can be wrong,
 * so only a form's own map or a split number gets a keyboard without letters.
 */
export function getKeyboardProps(input) {
  const { field, hint, segmentFields } = input;
  const detailKey = findDetailKey(input);
  if (hint.inputMode === 'tel') {
    return INPUT_PROPS.phone;
  }
  if (hint.inputMode === 'numeric' || segmentFields.length > 1) {
    return INPUT_PROPS.ssn;
  }
  if (field.isPassword) {
    return { autoCapitalize: 'none', autoCorrect: false };
  }
  if (hint.isTin || hint.isDate || NUMBER_DETAIL_KEYS.includes(detailKey)) {
    return INPUT_PROPS.date;
  }
  if (detailKey === 'email') {
    return INPUT_PROPS.email;
  }
  return field.isMultiline ? {} : INPUT_PROPS.text;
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

/** Returns why text will not appear in full on the page, or null. */
export function describeTextProblem(t, { text, input, isOverflowing }) {
  const characters = findUnsupportedCharacters(text.replace(/\s/g, ''));
  if (characters.length > 0) {
    return t('editor.problems.unsupported', {
      characters: characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' '),
    });
  }
  if (isOverflowing) {
    return t(input ? 'editor.problems.overflow' : 'editor.problems.offPage');
  }
  return null;
}
