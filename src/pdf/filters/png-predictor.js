import { getNumber } from '../objects/pdf-values';

const FIRST_PNG_PREDICTOR = 10;

function predictPaeth(left, above, aboveLeft) {
  const estimate = left + above - aboveLeft;
  return [left, above, aboveLeft].reduce((nearest, candidate) =>
    Math.abs(estimate - candidate) < Math.abs(estimate - nearest) ? candidate : nearest,
  );
}

// Type 2, which nearly every row uses, predicts the byte above and needs no call.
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
  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber++) {
    const rowStart = rowNumber * rowLength;
    const rowEnd = rowStart + rowLength;
    const predict = PREDICTORS_BY_FILTER_TYPE[bytes[inputIndex++]];
    for (let index = rowStart; index < rowEnd; index++) {
      let prediction = output[index - rowLength];
      if (predict) {
        const left = index > rowStart ? output[index - 1] : 0;
        const aboveLeft = index > rowStart ? output[index - rowLength - 1] : 0;
        prediction = predict(left, prediction, aboveLeft);
      }
      output[index] = bytes[inputIndex++] + prediction;
    }
  }
  return output.subarray(rowLength);
}
