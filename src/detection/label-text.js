import truncate from 'lodash/truncate';
import { foldText } from '../model/text-normalization';

const MAX_LABEL_LENGTH = 60;
const LINE_NUMBER_PATTERN = /^(?:(?:\(?\d{1,2}\.?[a-z]?[.)]?|\(?[a-z][.)])\s+|[*•]\s*)+/i;
const EDGE_PUNCTUATION_PATTERN = /^[\s,;.)]+|(?:[\s:,;.*($]|\sX$)+$/g;
const FIRST_CLAUSE_PATTERN = /^.{4,}?(?=\s\(|[.;:]\s[A-ZÁ-Ú][a-zá-ú])/;
const PARENTHESIS_PATTERN = /\s\([^)]*\)?/g;

// In a caption the keyword is among the first words, and few follow it. In prose it is anywhere.
// "Firma" is also German for a company, so it counts only where Spanish puts it.
const SIGNATURE_PATTERNS = [
  /^(?:\S+ ){0,4}\W?(?:signature|sign here|firme aqui|unterschrift)\b\S*(?: \S+){0,8}$/,
  /^(?:su |.{1,20} y )?firma\b\S*(?: \S+){0,8}$/,
  /^(?:signed|signed by|by|firmado|firmado por|fdo|x)$/,
];
const INITIALS_PATTERN =
  /^\(?(?:initial\)?|(?:\S+ ){0,2}(?:initials|initial here|iniciales)\b\S*(?: \S+){0,3})$/;
const DATE_PATTERN =
  /^(?:today.s )?(?:dated?|fecha)(?: signed| of signature| de (?:la )?firma)?$|^signature date$/;
const SENTENCE_END_PATTERN = /^(?:by|signed|x)\b|^[a-z]\S* .*\.$/;
const OTHER_SUBJECT_PATTERN =
  /^(?:date|fecha|name|nombre) (?:of|de)\b|\b(?:middle|is|are|must|will|shall|may|my|mi)\b/;

/** Shortens printed text to a label: no line number, closing punctuation or long instruction. */
export function cleanLabel(text) {
  const unnumberedText = text.replace(LINE_NUMBER_PATTERN, '');
  const isLong = unnumberedText.length > MAX_LABEL_LENGTH;
  const clause = (isLong && FIRST_CLAUSE_PATTERN.exec(unnumberedText)?.[0]) || unnumberedText;
  return truncate(clause.replace(EDGE_PUNCTUATION_PATTERN, ''), {
    length: MAX_LABEL_LENGTH,
    separator: ' ',
    omission: '…',
  });
}

/** Returns what printed text asks for: 'signature', 'initials', 'date' (of signing) or null. */
export function classifyLabel(text) {
  const label = foldText(cleanLabel(text.replace(PARENTHESIS_PATTERN, '')));
  if (DATE_PATTERN.test(label)) {
    return 'date';
  }
  if (OTHER_SUBJECT_PATTERN.test(label) || SENTENCE_END_PATTERN.test(text)) {
    return null;
  }
  if (SIGNATURE_PATTERNS.some(pattern => pattern.test(label))) {
    return 'signature';
  }
  return INITIALS_PATTERN.test(label) ? 'initials' : null;
}
