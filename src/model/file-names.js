import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import deburr from 'lodash/deburr';
import trim from 'lodash/trim';
import truncate from 'lodash/truncate';
import { normalizeLine } from './text-normalization';

const FALLBACK_NAME = 'Inkfield';
const MAX_TITLE_LENGTH = 120;
// File systems allow 255 bytes, and the receiving app may add a suffix.
const MAX_NAME_BYTE_COUNT = 200;

const PDF_EXTENSION = /(\.pdf[\s.]*)+$/i;
const PATH_CHARACTERS = /[/\\:*?"<>|]/g;
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]/g;

function cleanName(name) {
  return normalizeLine(name.replace(CONTROL_CHARACTERS, ' ')).replace(PDF_EXTENSION, '').trim();
}

function truncateToByteCount(text, maxByteCount) {
  const characters = [...text].slice(0, maxByteCount);
  while (utf8fromStringLoose(characters.join('')).length > maxByteCount) {
    characters.pop();
  }
  return characters.join('');
}

function getSafeBaseName(name) {
  const cleanedName = trim(cleanName(name.replace(PATH_CHARACTERS, ' ')), '. ');
  return trim(truncateToByteCount(cleanedName, MAX_NAME_BYTE_COUNT), '. ');
}

export function getTitleFromFileName(fileName) {
  return truncate(cleanName(fileName), { length: MAX_TITLE_LENGTH, omission: '' }) || FALLBACK_NAME;
}

/** Returns a name with no extension. It is ASCII, because iOS Mail mangles other attachment names. */
export function suggestBaseName(title) {
  const asciiTitle = deburr(title.normalize('NFKD'))
    .replace(/[‐‑–—/]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[^ -~]/g, ' ');
  const baseName = getSafeBaseName(asciiTitle);
  return /[a-z\d]/i.test(baseName) ? baseName : FALLBACK_NAME;
}

/** Returns typedName as one path segment that ends in ".pdf". An empty one is taken from title. */
export function getExportFileName(typedName, title) {
  return `${getSafeBaseName(typedName) || suggestBaseName(title)}.pdf`;
}
