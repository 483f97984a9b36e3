import { PDFStream } from 'pdf-lib';
import { convertTextToBytes } from './objects/latin1';
import { getEntry, getValues, resolveNode } from './objects/pdf-values';
import { readStreamText } from './objects/stream-decoding';

/** Returns the page's own or inherited /Resources as it is stored. */
export function getResourcesEntry(page) {
  return getEntry(page.dict, 'Resources') ?? page.parentResources;
}

/** Returns the page's own or inherited resource dictionary, if it has one. */
export function getPageResources(page) {
  return resolveNode(page.dict.context, getResourcesEntry(page))?.dict;
}

/** Returns the page's content streams, decoded and joined, as Latin-1 text. */
export async function readContentText(page) {
  const streams = getValues(page.dict, 'Contents').filter(value => value instanceof PDFStream);
  return (await Promise.all(streams.map(readStreamText))).join('\n');
}

/**
 * Returns `{ bytes, resources, userToPageMatrix }`. Read resources with objects/pdf-values.js, and
 * the streams in it with readStreamBytes.
 */
export async function readPageContent(pdf, pageIndex) {
  const page = pdf.pages[pageIndex];
  return {
    bytes: convertTextToBytes(await readContentText(page)),
    resources: getPageResources(page),
    userToPageMatrix: page.userToPageMatrix,
  };
}
