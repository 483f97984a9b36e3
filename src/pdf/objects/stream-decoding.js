import { concatBytes } from '@noble/ciphers/utils.js';
import { Inflate } from 'fflate';
import { decodePDFRawStream, PDFDict, PDFName, PDFRawStream } from 'pdf-lib';
import { assertWithinLimit } from '../pdf-errors';
import { FileStream } from './file-stream';
import { createObject, getNumber, getValues } from './pdf-values';
import { reversePngPredictor } from './png-predictor';

const ZLIB_HEADER_BYTES = 2;
// Data is decoded in slices so that the size limit applies before the memory is allocated.
const SLICE_BYTES = 16 * 1024;

function inflateSlices(bytes, addSlice) {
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

/** Returns the decoded data of a stream that is in memory. Throws for an image filter. */
export function decodeStream({ dict, contents }) {
  const parameterDicts = getValues(dict, 'DecodeParms').map(value =>
    value instanceof PDFDict ? value : undefined,
  );
  return getValues(dict, 'Filter').reduce(
    (bytes, filter, index) => applyFilter(bytes, { filter, parameters: parameterDicts[index] }),
    contents,
  );
}

/** Returns the decoded data of any stream, whether in memory or on disk. */
export async function readStreamBytes(stream) {
  const contents =
    stream instanceof FileStream
      ? await stream.file.readBytes(stream.start, stream.end)
      : stream.contents;
  return decodeStream({ dict: stream.dict, contents });
}
