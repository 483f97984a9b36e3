import { concatBytes } from '@noble/ciphers/utils.js';
import { decodePDFRawStream, PDFDict, PDFName, PDFRawStream } from 'pdf-lib';
import { inflateBytes } from '../filters/inflate';
import { reversePngPredictor } from '../filters/png-predictor';
import { assertWithinLimit } from '../pdf-errors';
import { convertBytesToText, convertTextToBytes } from './latin1';
import { createObject } from './object-builders';
import { getEntry, getNumber, getValues } from './pdf-values';

const SLICE_BYTES = 16 * 1024;

/** Decodes in slices, so that the size limit applies before the memory is allocated. */
function decodeWithPdfLib(bytes, { filter, parameters }) {
  const dict = createObject({
    Filter: filter,
    DecodeParms: { EarlyChange: getNumber(parameters, 'EarlyChange') },
  });
  const decoder = decodePDFRawStream(PDFRawStream.of(dict, bytes));
  const slices = [];
  let slice;
  while ((slice = decoder.getBytes(SLICE_BYTES)).length > 0) {
    slices.push(slice.slice());
    assertWithinLimit('decodedSize', slices.length * SLICE_BYTES);
  }
  return concatBytes(...slices);
}

function applyFilter(bytes, { filter, parameters }) {
  const decodedBytes =
    filter === PDFName.FlateDecode
      ? inflateBytes(bytes)
      : decodeWithPdfLib(bytes, { filter, parameters });
  return reversePngPredictor(decodedBytes, parameters);
}

/** Returns a MemoryStream's decoded data. Throws for an image filter. */
export function decodeStreamBytes({ dict, text }) {
  const parameterDicts = getValues(dict, 'DecodeParms').map(value =>
    value instanceof PDFDict ? value : undefined,
  );
  return getValues(dict, 'Filter').reduce(
    (bytes, filter, index) => applyFilter(bytes, { filter, parameters: parameterDicts[index] }),
    convertTextToBytes(text),
  );
}

/** Returns a MemoryStream's decoded data as Latin-1 text. */
export function decodeStreamText({ dict, text }) {
  return getEntry(dict, 'Filter') ? convertBytesToText(decodeStreamBytes({ dict, text })) : text;
}

/** Returns any stream's decoded data as Latin-1 text. */
export async function readStreamText(stream) {
  return decodeStreamText({ dict: stream.dict, text: await stream.readText() });
}

/** Returns any stream's decoded data. */
export async function readStreamBytes(stream) {
  return decodeStreamBytes({ dict: stream.dict, text: await stream.readText() });
}
