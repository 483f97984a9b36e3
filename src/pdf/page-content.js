import { concatBytes } from '@noble/ciphers/utils.js';
import { PDFStream } from 'pdf-lib';
import { getValues, resolveNode } from './objects/pdf-values';
import { readStreamBytes } from './objects/stream-decoding';

const LINE_FEED = Uint8Array.of(0x0a);

/** Returns the page's own or inherited resource dictionary, if it has one. */
export function getPageResources(page) {
  return resolveNode(page.dict.context, page.resourcesEntry)?.dict;
}

/** Returns the page's content streams, decoded and joined. */
export async function readContentBytes(page) {
  const streams = getValues(page.dict, 'Contents').filter(value => value instanceof PDFStream);
  const parts = await Promise.all(streams.map(readStreamBytes));
  return concatBytes(...parts.flatMap(part => [part, LINE_FEED]));
}

/**
 * Returns `{ bytes, resources, userToPageMatrix }`. Read resources with objects/pdf-values.js, and
 * the streams in it with readStreamBytes.
 */
export async function readPageContent(pdf, pageIndex) {
  const page = pdf.pages[pageIndex];
  return {
    bytes: await readContentBytes(page),
    resources: getPageResources(page),
    userToPageMatrix: page.userToPageMatrix,
  };
}
