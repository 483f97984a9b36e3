// Many producers give all pages one resource dictionary, so what a page lists is not what it draws.
import { PDFDict, PDFStream } from 'pdf-lib';
import { getDict, getEntry, getName, getNodes } from '../objects/pdf-values';
import { readStreamText } from '../objects/stream-decoding';
import { getPageResources, readContentText } from '../page-content';
import { rethrowAppError } from '../pdf-errors';

const RESOURCE_USE_PATTERN = /\/([^\0\t\n\f\r ()<>[\]/%]+)\s+(Do|scn|SCN|gs)\b/g;

function findUsedEntry(resources, [, name, operator]) {
  if (operator === 'gs') {
    const graphicsState = getDict(getDict(resources, 'ExtGState'), name);
    return getEntry(getDict(graphicsState, 'SMask'), 'G');
  }
  return getEntry(getDict(resources, operator === 'Do' ? 'XObject' : 'Pattern'), name);
}

/** Content that cannot be decoded is taken to draw all the XObjects that it lists. */
async function listUsedEntries(resources, readContent) {
  if (!getDict(resources, 'XObject') && !getDict(resources, 'Pattern')) {
    return [];
  }
  const content = await readContent().catch(rethrowAppError);
  if (content === undefined) {
    return getDict(resources, 'XObject')?.values() ?? [];
  }
  const matches = [...content.matchAll(RESOURCE_USE_PATTERN)];
  return matches.map(match => findUsedEntry(resources, match));
}

async function collectEntries(entries, { context, parentResources, drawnRefs }) {
  for (const entry of new Set(entries)) {
    const stream = context.lookup(entry);
    if (stream instanceof PDFStream && !drawnRefs.has(entry)) {
      drawnRefs.add(entry);
      if (getName(stream.dict, 'Subtype') !== 'Image') {
        const resources = getDict(stream.dict, 'Resources') ?? parentResources;
        const usedEntries = await listUsedEntries(resources, () => readStreamText(stream));
        await collectEntries(usedEntries, { context, parentResources: resources, drawnRefs });
      }
    }
  }
}

function listAppearanceEntries({ dict }) {
  const entries = getDict(dict, 'AP')?.values() ?? [];
  return entries.flatMap(entry => {
    const states = dict.context.lookup(entry);
    return states instanceof PDFDict ? states.values() : entry;
  });
}

/** Returns the references of the images, forms and patterns that a page's content draws. */
export async function listContentResources(page, drawnRefs = new Set()) {
  const parentResources = getPageResources(page);
  const entries = await listUsedEntries(parentResources, () => readContentText(page));
  await collectEntries(entries, { context: page.dict.context, parentResources, drawnRefs });
  return drawnRefs;
}

/** Returns the references of all streams that pages and their annotations draw. */
export async function listDrawnResources(pages, task) {
  const drawnRefs = new Set();
  await task.forEach(pages, async page => {
    await listContentResources(page, drawnRefs);
    const entries = getNodes(page.dict, 'Annots').flatMap(listAppearanceEntries);
    await collectEntries(entries, { context: page.dict.context, drawnRefs });
  });
  return drawnRefs;
}
