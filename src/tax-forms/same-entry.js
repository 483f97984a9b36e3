import partition from 'lodash/partition';
import words from 'lodash/words';
import xor from 'lodash/xor';
import { foldText } from '../model/text-normalization';

const haveSameWords = (firstWords, secondWords) => xor(firstWords, secondWords).length === 0;

function parseFirstLine(text) {
  const [firstLine] = text.trim().split(/[\r\n]/);
  const [initials, fullWords] = partition(words(foldText(firstLine)), word => /^[a-z]$/.test(word));
  return { initials, fullWords };
}

/**
 * Compares first lines, ignoring order, case, accents, and initials if one text has none:
 * "RIVERA, Ana M." is "Ana Rivera", but not "Ana L. Rivera", "Ana Rivera Jr" or "Ana Rivera LLC".
 */
export function isSameEntry(firstText, secondText) {
  const [first, second] = [firstText, secondText].map(parseFirstLine);
  const omitsInitials = first.initials.length === 0 || second.initials.length === 0;
  return (
    haveSameWords(first.fullWords, second.fullWords) &&
    (omitsInitials || haveSameWords(first.initials, second.initials))
  );
}
