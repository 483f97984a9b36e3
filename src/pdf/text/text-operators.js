// The content stream operators that position or show text. Each changes a reader, which has the
// graphics `state`, its `savedStates`, the `lineMatrix`, the `lineOffset` along it and `addGlyph`.
import { composeMatrices } from '../../page-layout/matrix';

export const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
export const INITIAL_TEXT_STATE = {
  font: undefined,
  fontSize: 0,
  characterSpacing: 0,
  wordSpacing: 0,
  horizontalScale: 1,
  leading: 0,
  rise: 0,
};

const SPACE_CODE = 32;
const ADJUSTMENT_UNITS_PER_EM = 1000;
const MAX_BASELINE_SLOPE = 0.1;

function setLineMatrix(reader, matrix) {
  reader.lineMatrix = matrix;
  reader.lineOffset = 0;
}

function moveLine(reader, x, y) {
  setLineMatrix(reader, composeMatrices([1, 0, 0, 1, x, y], reader.lineMatrix));
}

function showString(reader, byteString, matrix) {
  const { font, fontSize, characterSpacing, wordSpacing, horizontalScale, rise } = reader.state;
  const emWidth = matrix[0] * fontSize * horizontalScale;
  const emHeight = Math.abs(matrix[3] * fontSize);
  const isUpright = emWidth > 0 && Math.abs(matrix[1] / matrix[0]) <= MAX_BASELINE_SLOPE;
  for (let index = 0; index < byteString.length; index++) {
    const firstByte = byteString.charCodeAt(index);
    const code = font.isComposite ? firstByte * 256 + byteString.charCodeAt(++index) : firstByte;
    const { text, advance } = font.getGlyph(code);
    if (isUpright) {
      reader.addGlyph({
        text,
        x: matrix[0] * reader.lineOffset + matrix[2] * rise + matrix[4],
        y: matrix[1] * reader.lineOffset + matrix[3] * rise + matrix[5],
        width: advance * emWidth,
        fontSize: emHeight,
      });
    }
    const spacing = characterSpacing + (code === SPACE_CODE && !font.isComposite ? wordSpacing : 0);
    reader.lineOffset += (advance * fontSize + spacing) * horizontalScale;
  }
}

/** items are strings to show and numbers that move the position back. */
function showText(reader, items) {
  const { state } = reader;
  const matrix = composeMatrices(reader.lineMatrix, state.matrix);
  for (const item of items) {
    if (typeof item === 'number') {
      reader.lineOffset -=
        (item / ADJUSTMENT_UNITS_PER_EM) * state.fontSize * state.horizontalScale;
    } else if (state.font) {
      showString(reader, item, matrix);
    }
  }
}

function showTextOnNextLine(reader, items) {
  moveLine(reader, 0, -reader.state.leading);
  showText(reader, items);
}

function updateState(reader, changes) {
  reader.state = { ...reader.state, ...changes };
}

export const TEXT_OPERATORS = new Map(
  Object.entries({
    q: reader => reader.savedStates.push(reader.state),
    Q: reader => updateState(reader, reader.savedStates.pop()),
    cm: (reader, matrix) =>
      updateState(reader, { matrix: composeMatrices(matrix, reader.state.matrix) }),
    Tc: (reader, [characterSpacing]) => updateState(reader, { characterSpacing }),
    Tw: (reader, [wordSpacing]) => updateState(reader, { wordSpacing }),
    Tz: (reader, [percent]) => updateState(reader, { horizontalScale: percent / 100 }),
    TL: (reader, [leading]) => updateState(reader, { leading }),
    Ts: (reader, [rise]) => updateState(reader, { rise }),
    BT: reader => setLineMatrix(reader, IDENTITY_MATRIX),
    Tm: setLineMatrix,
    Td: (reader, [x, y]) => moveLine(reader, x, y),
    TD(reader, [x, y]) {
      updateState(reader, { leading: -y });
      moveLine(reader, x, y);
    },
    'T*': reader => moveLine(reader, 0, -reader.state.leading),
    Tj: showText,
    TJ: (reader, operands) => showText(reader, operands.flat()),
    "'": showTextOnNextLine,
    '"'(reader, [wordSpacing, characterSpacing, ...items]) {
      updateState(reader, { wordSpacing, characterSpacing });
      showTextOnNextLine(reader, items);
    },
  }),
);
