import words from 'lodash/words';
import xor from 'lodash/xor';
import { foldText } from '../model/text-normalization';

const isInitial = word => /^[a-z]$/.test(word);

function listFirstLineWords(text) {
  const [firstLine] = text.trim().split(/[\r\n]/);
  return words(foldText(firstLine)).filter(word => !isInitial(word));
}

/**
 * Compares first lines, ignoring order, case, accents and initials: "RIVERA, Ana M." is
 * "Ana Rivera", and "Ana Rivera Jr" and "Ana Rivera LLC" are not.
 */
export function isSameEntry(firstText, secondText) {
  return xor(listFirstLineWords(firstText), listFirstLineWords(secondText)).length === 0;
}
