import maxBy from 'lodash/maxBy';
import without from 'lodash/without';
import { listSourceIds } from '../model/draft';
import { addStampImages } from './drawing/images';
import { createShapePainter } from './drawing/shape-painter';
import { buildCatalog } from './export/catalog';
import { removeDeletedPages } from './export/deleted-pages';
import { inlineNamedDestinations } from './export/destinations';
import { exportPages } from './export/export-pages';
import { writePdfFile } from './file/write-pdf-file';
import { buildAcroForm } from './forms/acro-form';
import { getDict, getEntry } from './objects/pdf-values';
import { Revision } from './objects/revision';
import { rethrowWithCode } from './pdf-errors';
import { setSignedMarker } from './signed-marker';
import { createTask } from './task';

// Stands for the file of a blank page.
const EMPTY_PDF = { pages: [], widgetAnnotations: new Map(), fileSize: 0, isSigned: false };

/** A source is one input file and the state of its export. The last one holds the blank pages. */
async function createSources({ draft, pdfsBySourceId, mode, removesSignatures }, shared) {
  const sources = [];
  for (const sourceId of [...listSourceIds(draft), null]) {
    const pdf = sourceId === null ? EMPTY_PDF : pdfsBySourceId[sourceId];
    const pages = draft.pages.filter(page => sourceId !== null && page.sourceId === sourceId);
    const source = {
      sourceId,
      pdf,
      mode,
      removesSignatures,
      revision: shared.revision.addSource(pdf.store),
      painter: shared.painter,
      task: shared.task,
      fieldValues: draft.fieldValues[sourceId] ?? {},
      pageIndexes: pages.map(page => page.sourcePageIndex),
      keptWidgets: [],
      appearancesByKey: new Map(),
    };
    source.revision.removeObject(getEntry(pdf.trailer, 'Root'));
    source.catalog = await removeDeletedPages(source);
    sources.push(source);
  }
  return sources;
}

/** The output takes its bookmarks, tags and metadata from mainSource. */
async function buildTrailer({ draft, removesSignatures }, { sources, mainSource }) {
  await mainSource.task.forEach(without(sources, mainSource), inlineNamedDestinations);
  const pageTreeEntry = await exportPages(draft, { sources, mainSource });
  const acroForm = await buildAcroForm(sources);
  const draftPages = draft.pages;
  const catalog = buildCatalog({ mainSource, sources, draftPages, pageTreeEntry, acroForm });
  const isSigned =
    draft.placements.some(placement => placement.signatureId) ||
    (!removesSignatures && sources.some(source => source.pdf.isSigned));
  const { pdf, revision } = mainSource;
  const info = removesSignatures ? undefined : getDict(pdf.trailer, 'Info');
  return {
    Root: revision.addObject(catalog),
    Info: revision.addObject(setSignedMarker(info, isSigned)),
    ID: getEntry(pdf.trailer, 'ID'),
  };
}

/** Objects are not written page by page, so the page is estimated from the bytes written. */
function createProgressReporter(task, sources, pageCount) {
  const expectedSize = sources.reduce((size, source) => size + source.pdf.fileSize, 1);
  let reportedPageNumber = 0;
  return position => {
    const pageNumber = Math.min(Math.ceil((position / expectedSize) * pageCount), pageCount);
    if (pageNumber > reportedPageNumber) {
      reportedPageNumber = pageNumber;
      task.reportProgress(pageNumber, pageCount);
    }
  };
}

async function writeExport({ fileSystem, assetReader }, options) {
  const { draft, imageDirectory, outputPath, signal, onProgress } = options;
  const task = createTask({ signal, onProgress });
  const revision = new Revision();
  const { placements } = draft;
  const images = await addStampImages(fileSystem, revision, { placements, imageDirectory });
  const painter = createShapePainter(revision, images);
  const sources = await createSources(options, { revision, painter, task });
  const mainSource = maxBy(sources, source => source.pageIndexes.length);
  const trailer = await buildTrailer(options, { sources, mainSource });
  await painter.embedFont(assetReader, task);

  const onPosition = createProgressReporter(task, sources, draft.pages.length);
  await writePdfFile(fileSystem, {
    outputPath,
    task,
    revision: mainSource.revision,
    trailer,
    onPosition,
  });
  onPosition(Infinity);
}

/**
 * Applies a draft to its sources and writes a new file. A failed or cancelled export leaves none.
 *
 * options: `{ draft, pdfsBySourceId, imageDirectory, mode, outputPath, signal, onProgress }`, where
 * mode is 'flat' or 'editable'. `removesSignatures: true` is for templates: it empties signed
 * signature fields, and drops metadata, attachments and the signatures, initials, dates and TINs
 * that an earlier export drew.
 */
export function exportPdf(services, options) {
  return writeExport(services, options).catch(rethrowWithCode);
}
