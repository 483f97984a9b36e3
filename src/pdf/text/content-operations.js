import { latin1toString } from '@exodus/bytes/single-byte.js';

// A name, number or operator; a hexadecimal string; a delimiter; or a comment. Dictionaries hold
// nothing that positions text, so their brackets are not tokens.
const TOKEN_PATTERN = /\/?[^\0\s()<>[\]{}/%]+|<[\dA-Fa-f\s]*>|[([\]]|%[^\r\n]*/g;
const NUMBER_CHARACTERS = new Set('+-.0123456789');
const INLINE_IMAGE_END_PATTERN = /\sEI(?:\s|$)|$/g;
const ESCAPE_PATTERN = /\\(?:([0-7]{1,3})|\r\n?|\n|(.))/g;
const ESCAPED_CHARACTERS = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

function findStringEnd(source, start) {
  let depth = 1;
  for (let index = start; index < source.length; index++) {
    const character = source[index];
    if (character === '\\') {
      index++;
    } else if (character === '(') {
      depth++;
    } else if (character === ')' && --depth === 0) {
      return index;
    }
  }
  return source.length;
}

function decodeEscape(_, octalDigits, character = '') {
  return octalDigits
    ? String.fromCharCode(parseInt(octalDigits, 8))
    : (ESCAPED_CHARACTERS[character] ?? character);
}

function decodeHexString(token) {
  const digits = `${token.slice(1, -1).replace(/\s/g, '')}0`;
  let byteString = '';
  for (let index = 0; index + 1 < digits.length; index += 2) {
    byteString += String.fromCharCode(parseInt(digits.slice(index, index + 2), 16));
  }
  return byteString;
}

/**
 * Returns readOperation(), which gives the next `{ operator, operands }` of a content stream or a
 * CMap, and null at its end. A string operand has one character for each byte, and a name operand
 * is its text without the slash. pdf-lib has no parser for operators.
 */
export function createOperationReader(bytes) {
  const source = latin1toString(bytes);
  const tokenPattern = new RegExp(TOKEN_PATTERN);

  function readLiteralString() {
    const start = tokenPattern.lastIndex;
    const end = findStringEnd(source, start);
    tokenPattern.lastIndex = end + 1;
    return source.slice(start, end).replace(ESCAPE_PATTERN, decodeEscape);
  }

  function skipInlineImage() {
    INLINE_IMAGE_END_PATTERN.lastIndex = tokenPattern.lastIndex;
    tokenPattern.lastIndex = INLINE_IMAGE_END_PATTERN.exec(source).index;
  }

  return function readOperation() {
    const operands = [];
    let arrayStart = 0;
    for (let match = tokenPattern.exec(source); match; match = tokenPattern.exec(source)) {
      const token = match[0];
      const firstCharacter = token[0];
      if (NUMBER_CHARACTERS.has(firstCharacter)) {
        operands.push(parseFloat(token) || 0);
      } else if (firstCharacter === '/') {
        operands.push(token.slice(1));
      } else if (firstCharacter === '(') {
        operands.push(readLiteralString());
      } else if (firstCharacter === '<') {
        operands.push(decodeHexString(token));
      } else if (firstCharacter === '[') {
        arrayStart = operands.length;
      } else if (firstCharacter === ']') {
        operands.push(operands.splice(arrayStart));
      } else if (token === 'ID') {
        skipInlineImage();
      } else if (firstCharacter !== '%') {
        return { operator: token, operands };
      }
    }
    return null;
  };
}
