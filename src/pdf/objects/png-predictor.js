import { getNumber } from './pdf-values';

const FIRST_PNG_PREDICTOR = 10;

function predictPaeth(left, above, aboveLeft) {
  const estimate = left + above - aboveLeft;
  return [left, above, aboveLeft].reduce((nearest, candidate) =>
    Math.abs(estimate - candidate) < Math.abs(estimate - nearest) ? candidate : nearest,
  );
}

const PREDICTORS_BY_FILTER_TYPE = [
  () => 0,
  left => left,
  (left, above) => above,
  (left, above) => Math.floor((left + above) / 2),
  predictPaeth,
];

/** Reverses the PNG row filters that parameters (a /DecodeParms dictionary) declares, if any. */
export function reversePngPredictor(bytes, parameters) {
  if ((getNumber(parameters, 'Predictor') ?? 1) < FIRST_PNG_PREDICTOR) {
    return bytes;
  }
  // Images are never decoded, and the samples of all other streams are single bytes.
  const rowLength = Math.max(1, getNumber(parameters, 'Columns') ?? 1);
  const rowCount = Math.floor(bytes.length / (rowLength + 1));
  const output = new Uint8Array(rowCount * rowLength);
  let inputIndex = 0;
  let index = 0;
  for (let row = 0; row < rowCount; row++) {
    const predictByte = PREDICTORS_BY_FILTER_TYPE[bytes[inputIndex++]];
    for (let column = 0; column < rowLength; column++) {
      const left = column > 0 ? output[index - 1] : 0;
      const above = row > 0 ? output[index - rowLength] : 0;
      const aboveLeft = row > 0 && column > 0 ? output[index - rowLength - 1] : 0;
      output[index++] = bytes[inputIndex++] + predictByte(left, above, aboveLeft);
    }
  }
  return output;
}
