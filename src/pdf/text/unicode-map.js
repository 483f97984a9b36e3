import chunk from 'lodash/chunk';
import { createOperationReader } from './content-operations';

function toCode(byteString) {
  return [...byteString].reduce((code, character) => code * 256 + character.charCodeAt(0), 0);
}

/** Decodes UTF-16BE, with offset added to the last code unit. */
function toText(byteString, offset = 0) {
  const codeUnits = chunk(byteString, 2).map(toCode);
  codeUnits[codeUnits.length - 1] += offset;
  return String.fromCharCode(...codeUnits);
}

/** Parses a /ToUnicode CMap into a function from a character code to its text, or undefined. */
export function parseUnicodeMap(bytes) {
  const targetsByCode = new Map();
  const ranges = [];
  const readOperation = createOperationReader(bytes);
  for (let operation = readOperation(); operation; operation = readOperation()) {
    if (operation.operator === 'endbfchar') {
      for (const [source, target] of chunk(operation.operands, 2)) {
        targetsByCode.set(toCode(source), target);
      }
    } else if (operation.operator === 'endbfrange') {
      for (const [first, last, target] of chunk(operation.operands, 3)) {
        ranges.push({ firstCode: toCode(first), lastCode: toCode(last), target });
      }
    }
  }

  return function getText(code) {
    if (targetsByCode.has(code)) {
      return toText(targetsByCode.get(code));
    }
    const range = ranges.find(({ firstCode, lastCode }) => code >= firstCode && code <= lastCode);
    if (!range) {
      return undefined;
    }
    const offset = code - range.firstCode;
    return Array.isArray(range.target)
      ? toText(range.target[offset])
      : toText(range.target, offset);
  };
}
