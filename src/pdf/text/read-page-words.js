import { composeMatrices } from '../../page-layout/matrix';
import { getDisplaySize, getPageToDisplayMatrix } from '../../page-layout/page-geometry';
import { getDict, getName, getNumbers, getStream } from '../objects/pdf-values';
import { readStreamBytes } from '../objects/stream-decoding';
import { readPageContent } from '../page-content';
import { createOperationReader } from './content-operations';
import { readFont } from './read-font';
import { IDENTITY_MATRIX, INITIAL_TEXT_STATE, TEXT_OPERATORS } from './text-operators';
import { createWordCollector } from './word-collector';

// The limits end the reading of a map, or of a cycle.
const MAX_OPERATION_COUNT = 200_000;
const MAX_FORM_DEPTH = 8;
const OPERATIONS_PER_YIELD_CHECK = 100;

async function readForm(reader, name) {
  const stream = getStream(getDict(reader.resources, 'XObject'), name);
  if (getName(stream?.dict, 'Subtype') !== 'Form' || reader.depth === MAX_FORM_DEPTH) {
    return;
  }
  const numbers = getNumbers(stream.dict, 'Matrix');
  const formMatrix = numbers.length === IDENTITY_MATRIX.length ? numbers : IDENTITY_MATRIX;
  await readContent(await readStreamBytes(stream), {
    ...reader,
    depth: reader.depth + 1,
    resources: getDict(stream.dict, 'Resources') ?? reader.resources,
    state: { ...reader.state, matrix: composeMatrices(formMatrix, reader.state.matrix) },
  });
}

async function selectFont(reader, [name, fontSize]) {
  const fontDict = getDict(getDict(reader.resources, 'Font'), name);
  reader.state = { ...reader.state, font: fontDict && (await readFont(fontDict)), fontSize };
}

async function readContent(bytes, context) {
  const reader = { ...context, savedStates: [], lineMatrix: IDENTITY_MATRIX, lineOffset: 0 };
  const { totals, task } = reader;
  const readOperation = createOperationReader(bytes);
  let operation = readOperation();
  while (operation && totals.operationCount++ < MAX_OPERATION_COUNT) {
    const { operator, operands } = operation;
    if (totals.operationCount % OPERATIONS_PER_YIELD_CHECK === 0) {
      await task.yieldIfDue();
    }
    if (operator === 'Tf') {
      await selectFont(reader, operands);
    } else if (operator === 'Do') {
      await readForm(reader, operands[0]);
    } else {
      TEXT_OPERATORS.get(operator)?.(reader, operands);
    }
    operation = readOperation();
  }
}

/**
 * Returns the words that are upright once the page is turned by rotation (degrees clockwise), as
 * `{ text, x, y, width, fontSize }` in points from its top left. y is the baseline. Underscores, dot
 * leaders and symbols separate words. Damaged content gives the words before the damage.
 */
export async function readPageWords(pdf, { pageIndex, rotation = 0 }, task) {
  const page = { ...pdf.pageSizes[pageIndex], rotation };
  const { words, addGlyph } = createWordCollector();
  try {
    const { bytes, resources, userToPageMatrix } = await readPageContent(pdf, pageIndex);
    const matrix = composeMatrices(userToPageMatrix, getPageToDisplayMatrix(page));
    const state = { ...INITIAL_TEXT_STATE, matrix };
    const totals = { operationCount: 0 };
    await readContent(bytes, { task, totals, addGlyph, resources, state, depth: 0 });
  } catch (error) {
    if (error.code === 'cancelled') {
      throw error;
    }
  }
  const { width, height } = getDisplaySize(page);
  return words.filter(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height);
}
