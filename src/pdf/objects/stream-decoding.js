import { concatBytes } from '@noble/ciphers/utils.js';
import { Inflate, inflateSync } from 'fflate';
import { decodePDFRawStream, PDFDict, PDFName, PDFRawStream } from 'pdf-lib';
import { assertWithinLimit, tryParse } from '../pdf-errors';
import { convertBytesToText, convertTextToBytes } from './latin1';
import { createObject, getEntry, getNumber, getValues } from './pdf-values';
import { reversePngPredictor } from './png-predictor';

const ZLIB_HEADER_BYTES = 2;
// Data is decoded in slices so that the size limit applies before the memory is allocated.
const SLICE_BYTES = 16 * 1024;
const USUAL_MAX_COMPRESSION_RATIO = 32;

/** Without an output buffer, fflate allocates 160 KB or more for a stream of any size. */
function inflateSmallStream(bytes) {
  const out = new Uint8Array(bytes.length * USUAL_MAX_COMPRESSION_RATIO);
  const result = tryParse(() => inflateSync(bytes.subarray(ZLIB_HEADER_BYTES), { out }));
  return result?.length < out.length ? result : undefined;
}

function inflateSlices(bytes, addSlice) {
  const smallResult = bytes.length <= SLICE_BYTES && inflateSmallStream(bytes);
  if (smallResult) {
    addSlice(smallResult);
    return;
  }
  const inflater = new Inflate(addSlice);
  for (let start = ZLIB_HEADER_BYTES; start < bytes.length; start += SLICE_BYTES) {
    inflater.push(bytes.subarray(start, start + SLICE_BYTES));
  }
}

function decodeSlices(bytes, { filter, parameters }, addSlice) {
  const dict = createObject({
    Filter: filter,
    DecodeParms: { EarlyChange: getNumber(parameters, 'EarlyChange') },
  });
  const decoder = decodePDFRawStream(PDFRawStream.of(dict, bytes));
  let slice;
  do {
    slice = decoder.getBytes(SLICE_BYTES);
    addSlice(slice.slice());
  } while (slice.length > 0);
}

function applyFilter(bytes, { filter, parameters }) {
  const slices = [];
  let decodedSize = 0;
  function addSlice(slice) {
    decodedSize += slice.length;
    assertWithinLimit('decodedSize', decodedSize);
    slices.push(slice);
  }
  if (filter === PDFName.FlateDecode) {
    inflateSlices(bytes, addSlice);
  } else {
    decodeSlices(bytes, { filter, parameters }, addSlice);
  }
  return reversePngPredictor(concatBytes(...slices), parameters);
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
