// Zero-width and direction marks, which Contacts and mail apps add to copied text.
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Returns one line of text with composed accents, single spaces and no invisible characters. */
export function normalizeLine(text) {
  return removeInvisibleCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns text for comparison: normalized, in lower case and without accents. */
export function foldText(text) {
  return normalizeLine(text).normalize('NFKD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}
