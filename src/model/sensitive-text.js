// Finds tax numbers and dates in text. A template leaves them out, so doubtful text counts as one.
import range from 'lodash/range';

const SEPARATOR = '[\\s./_‐-―−-]';
const DAY_OR_MONTH = '(?:0?[1-9]|[12]\\d|3[01])';
const DAY = `${DAY_OR_MONTH}(?:st|nd|rd|th|º)?`;
const FULL_YEAR = '(?:19|20)\\d\\d';
const YEAR = `(?:${FULL_YEAR}|\\d\\d)`;
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary|rero)?|mar(?:ch|zo)?|a[pb]r(?:il)?|mayo?|jun(?:e|io)?|jul(?:y|io)?|' +
  'aug(?:ust)?|sep(?:t|tember|tiembre)?|oct(?:ober|ubre)?|nov(?:ember|iembre)?|dec(?:ember)?|' +
  'ene(?:ro)?|ago(?:sto)?|dic(?:iembre)?)';
const WORD_SEPARATOR = `(?:${SEPARATOR}|,| del? | of ){1,4}`;

const joinParts = (...parts) => parts.join(`${SEPARATOR}{1,8}`);

// A date in a comb field has no separators, and one in single boxes has one after each digit.
const BOXED_DATE = ['[0-3]', '\\d', '[0-3]', '\\d', '[12]', '[90]', '\\d', '\\d'].join(' ?');
const NOT_ZIP_CODE = `(?!${joinParts('\\d{5}', '\\d{4}')})`;
const NINE_DIGITS = `${NOT_ZIP_CODE}(?:\\d${SEPARATOR}{0,20}){8}\\d`;

const SENSITIVE_PATTERNS = [
  NINE_DIGITS,
  joinParts('[x*•]{3}', '[x*•]{2}', '\\d{4}'),
  BOXED_DATE,
  joinParts(DAY_OR_MONTH, DAY_OR_MONTH, YEAR),
  joinParts(FULL_YEAR, DAY_OR_MONTH, DAY_OR_MONTH),
  [`\\b${MONTH_NAME}`, DAY, YEAR].join(WORD_SEPARATOR),
  [DAY, MONTH_NAME, YEAR].join(WORD_SEPARATOR),
  // The lookahead lets matches overlap, so that a neighboring number cannot hide one.
].map(source => new RegExp(`(?<!\\d)(?=(${source})(?!\\d))`, 'gi'));

const ONLY_SEPARATORS = new RegExp(`^(?:${SEPARATOR}|,)*$`);

function findSensitiveIndexes(text) {
  const matches = SENSITIVE_PATTERNS.flatMap(pattern => [...text.matchAll(pattern)]);
  return new Set(matches.flatMap(match => range(match.index, match.index + match[1].length)));
}

/**
 * Returns texts without their tax numbers and dates. texts are read as one line, since a form can
 * split a number over several boxes.
 */
export function removeSensitiveText(texts) {
  const sensitiveIndexes = findSensitiveIndexes(texts.join(' '));
  let startIndex = 0;
  return texts.map(text => {
    const remainingText = text
      .split('')
      .filter((_character, index) => !sensitiveIndexes.has(startIndex + index))
      .join('');
    startIndex += text.length + 1;
    return remainingText === text ? text : remainingText.replace(ONLY_SEPARATORS, '').trimEnd();
  });
}
