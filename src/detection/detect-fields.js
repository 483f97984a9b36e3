import { invertMatrix, transformPoint } from '../page-layout/matrix';
import { areOverlapping, getHeight, getWidth } from './box';
import { removeFalseBlanks } from './false-blanks';
import { classifyLabel, cleanLabel } from './label-text';
import { findLabels } from './labels';
import { groupPhrases } from './phrases';
import { findBlanks } from './pixels/blanks';
import { findPromptBlanks } from './prompt-blanks';
import { sortInReadingOrder } from './reading-order';
import { findReservedAreas } from './reserved-areas';

const getScale = matrix => Math.hypot(matrix[0], matrix[1]);

function transformWords(matrix, words) {
  const scale = getScale(matrix);
  return words.map(word => {
    const { x, y } = transformPoint(matrix, word);
    return { text: word.text, x, y, width: word.width * scale, fontSize: word.fontSize * scale };
  });
}

/** Moves the box's center and scales its sides, so that skew does not enlarge it. */
function transformBox(matrix, box) {
  const center = transformPoint(matrix, {
    x: (box.left + box.right) / 2,
    y: (box.top + box.bottom) / 2,
  });
  const [width, height] = [getWidth(box), getHeight(box)].map(length => length * getScale(matrix));
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

function describeField(blank, labelText, { maskToDisplayMatrix }) {
  const purpose = blank.type === 'text' ? classifyLabel(labelText) : null;
  return {
    type: purpose === 'signature' ? 'signature' : blank.type,
    purpose,
    rect: transformBox(maskToDisplayMatrix, blank),
    label: cleanLabel(labelText),
    combCellCount: blank.combCellCount,
  };
}

/**
 * Returns the places to fill on a page, from its scan (page-scan.js) and its words, which a photo
 * lacks. Each is `{ type: 'text' | 'checkbox' | 'signature', purpose, rect, label, combCellCount }`.
 * rect is in display space, before it turns by the scan's skew. For purpose, see classifyLabel.
 */
export async function detectFields(scan, words, task) {
  const { mask, rules, maskToDisplayMatrix } = scan;
  const maskWords = transformWords(invertMatrix(maskToDisplayMatrix), words);
  const phrases = groupPhrases(maskWords);
  const reservedAreas = findReservedAreas(scan, phrases);
  const isAvailable = blank => !reservedAreas.some(area => areOverlapping(area, blank));
  const blanks = removeFalseBlanks(await findBlanks(mask, rules, task), {
    words: maskWords,
    phrases,
  }).filter(isAvailable);
  const labelsByBlank = await findLabels(blanks, phrases, task);
  const promptBlanks = findPromptBlanks(scan, { phrases, blanks, labelsByBlank }).filter(
    isAvailable,
  );
  return sortInReadingOrder([...blanks, ...promptBlanks]).map(blank =>
    describeField(blank, blank.prompt ?? labelsByBlank.get(blank)?.text ?? '', scan),
  );
}
