// An entry is text on a page, from a field or a placement: `{ text, box, pageKey, descriptions,
// isSensitive }`, where descriptions are what the form calls it and box is undefined if it is hidden.
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import words from 'lodash/words';
import { createRotation, transformPoint } from '../page-layout/matrix';
import { matchDetailKeys } from './detail-suggestions';
import { SECRET_DETAIL_KEYS } from './my-details';
import { removeSensitiveText } from './sensitive-text';
import { foldText } from './text-normalization';

const ROW_TOLERANCE_POINTS = 5;
const SIGNATURE_WORDS = /\b(signature|signed|sig|firma|(?<!middle )initials|iniciales)\b/;
const DATE_WORDS = /\b(dated?|fecha|mm|dd|yy|yyyy)\b/;

function namesSignatureOrDate(description) {
  const foldedWords = foldText(words(description).join(' '));
  return SIGNATURE_WORDS.test(foldedWords) || DATE_WORDS.test(foldedWords);
}

const namesSecret = label =>
  matchDetailKeys({ label }).some(key => SECRET_DETAIL_KEYS.includes(key));

const getAlphanumerics = text => foldText(text).replace(/[^a-z\d]/g, '');

/** Catches what has no fixed format, such as a foreign TIN or a typed signature. */
function isSensitiveByContext(text, entry, foreignTin) {
  const descriptions = entry.descriptions.filter(Boolean);
  const savedTin = getAlphanumerics(foreignTin);
  return (
    entry.isSensitive ||
    descriptions.some(namesSignatureOrDate) ||
    // "Name as on your Social Security card" asks for no number.
    (/\d/.test(text) && [...descriptions, text].some(namesSecret)) ||
    (savedTin !== '' && getAlphanumerics(text).includes(savedTin))
  );
}

/** Returns the center of box in a space where its text runs from left to right. */
function getReadingPosition({ x, y, width, height, rotationDeg }) {
  return transformPoint(createRotation(-rotationDeg), { x: x + width / 2, y: y + height / 2 });
}

function splitIntoRows(entries) {
  const positions = entries.map(entry => ({ entry, ...getReadingPosition(entry.box) }));
  const rows = [];
  for (const position of sortBy(positions, 'y')) {
    if (rows.length === 0 || position.y - rows.at(-1).at(-1).y > ROW_TOLERANCE_POINTS) {
      rows.push([]);
    }
    rows.at(-1).push(position);
  }
  return rows.map(row => sortBy(row, 'x').map(position => position.entry));
}

function groupIntoRows(entries) {
  const visibleEntries = entries.filter(entry => entry.box);
  const hiddenEntries = entries.filter(entry => !entry.box);
  const groups = groupBy(visibleEntries, ({ pageKey, box }) => `${pageKey}/${box.rotationDeg}`);
  return [...Object.values(groups).flatMap(splitIntoRows), hiddenEntries];
}

/** Returns entries in any order, each with the safeText that a template may keep. */
export function addSafeTexts(entries, foreignTin) {
  return groupIntoRows(entries).flatMap(row => {
    const safeTexts = removeSensitiveText(row.map(entry => entry.text));
    return row.map((entry, index) => ({
      ...entry,
      safeText: isSensitiveByContext(safeTexts[index], entry, foreignTin) ? '' : safeTexts[index],
    }));
  });
}
