import { getNumber } from './pdf-values';

const FIRST_PNG_PREDICTOR = 10;
const UP_FILTER_TYPE = 2;

function predictPaeth(left, above, aboveLeft) {
  const estimate = left + above - aboveLeft;
  return [left, above, aboveLeft].reduce((nearest, candidate) =>
    Math.abs(estimate - candidate) < Math.abs(estimate - nearest) ? candidate : nearest,
  );
}

const PREDICTORS_BY_FILTER_TYPE = {
  0: () => 0,
  1: left => left,
  3: (left, above) => Math.floor((left + above) / 2),
  4: predictPaeth,
};

/** Reverses the PNG row filters that parameters (a /DecodeParms dictionary) declares, if any. */
export function reversePngPredictor(bytes, parameters) {
  if ((getNumber(parameters, 'Predictor') ?? 1) < FIRST_PNG_PREDICTOR) {
    return bytes;
  }
  // Images are never decoded, and the samples of all other streams are single bytes.
  const rowLength = Math.max(1, getNumber(parameters, 'Columns') ?? 1);
  const rowCount = Math.floor(bytes.length / (rowLength + 1));
  // The output starts with a row of zeros, which is what lies above the first row.
  const output = new Uint8Array(rowCount === 0 ? 0 : (rowCount + 1) * rowLength);
  let inputIndex = 0;
  for (let rowStart = rowLength; rowStart < output.length; rowStart += rowLength) {
    const filterType = bytes[inputIndex++];
    for (let index = rowStart; index < rowStart + rowLength; index++) {
      let prediction = output[index - rowLength];
      if (filterType !== UP_FILTER_TYPE) {
        const left = index > rowStart ? output[index - 1] : 0;
        const aboveLeft = index > rowStart ? output[index - rowLength - 1] : 0;
        prediction = PREDICTORS_BY_FILTER_TYPE[filterType](left, prediction, aboveLeft);
      }
      output[index] = bytes[inputIndex++] + prediction;
    }
  }
  return output.subarray(rowLength);
}
