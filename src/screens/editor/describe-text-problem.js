import { findMissingCharacters } from '../../model/page-entries';

const MAX_LISTED_CHARACTER_COUNT = 8;

/** Returns why text will not appear in full on the page, or null. Placed text has no input. */
export function describeTextProblem(t, { text, input, isOverflowing }) {
  // A password is drawn as bullets, and a message must not reveal it.
  const characters = input?.field.isPassword ? [] : findMissingCharacters(text);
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
