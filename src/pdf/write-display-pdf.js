import { isFillable } from '../model/page-widgets';
import { applyOptionalContent } from './drawing/appearance';
import { getCommentAppearance } from './drawing/comment-appearance';
import { createShapePainter } from './drawing/shape-painter';
import { writePdfFile } from './file/write-pdf-file';
import { getEmptyAppearance, getOriginalAppearance } from './forms/widget-appearance';
import { copyDict, createObject, filterDict } from './objects/object-builders';
import { getDict, getEntry } from './objects/pdf-values';
import { Revision } from './objects/revision';
import { getPageResources } from './page-content';
import { drawAppearances } from './pages/draw-appearances';
import { listContentResources } from './pages/drawn-resources';
import { addPageTree, describePageEntries } from './pages/output-page-tree';
import { listPageAnnotations } from './pages/page-annotations';
import { rethrowWithCode } from './pdf-errors';
import { createTask } from './task';

function getWidgetAppearance(source, annotation) {
  const { field } = annotation;
  const isDrawnByEditor = isFillable(field) && field.type !== 'button' && !field.keepsOwnAppearance;
  return isDrawnByEditor
    ? getEmptyAppearance(source, annotation)
    : getOriginalAppearance(source, annotation);
}

async function listAppearances(source, page) {
  const { commentNodes, annotations } = listPageAnnotations(source.pdf, page);
  const appearances = [];
  const drawAnnotation = ({ dict }, appearance) =>
    appearance && appearances.push(applyOptionalContent(source.revision, appearance, dict));
  await source.task.forEach(commentNodes, node =>
    drawAnnotation(node, getCommentAppearance(source, page, node.dict)),
  );
  await source.task.forEach(
    annotations.filter(({ isVisible }) => isVisible),
    annotation => drawAnnotation(annotation.node, getWidgetAppearance(source, annotation)),
  );
  return appearances;
}

/** In a scan whose pages share their resources, each page would otherwise carry every image. */
async function dropUndrawnXObjects(page) {
  const resources = getPageResources(page);
  const xObjects = getDict(resources, 'XObject');
  if (!xObjects) {
    return page;
  }
  const drawnRefs = await listContentResources(page);
  const drawnXObjects = filterDict(xObjects, ref => drawnRefs.has(ref));
  const Resources = copyDict(resources, { XObject: drawnXObjects });
  return { ...page, dict: copyDict(page.dict, { Resources }) };
}

async function writePage({ fileSystem, assetReader }, { pdf, pageIndex, outputPath }) {
  const task = createTask();
  const revision = new Revision(pdf.store);
  const source = { pdf, revision, task, painter: createShapePainter(revision) };
  const page = await dropUndrawnXObjects(pdf.pages[pageIndex]);
  const appearances = await listAppearances(source, page);
  await source.painter.embedFont(assetReader, task);

  const dict = createObject({
    Contents: getEntry(page.dict, 'Contents'),
    Group: getEntry(page.dict, 'Group'),
  });
  const entries = {
    ...describePageEntries(page),
    ...(appearances.length > 0 && (await drawAppearances(source, page, appearances))),
  };
  const Root = revision.addObject({
    Type: 'Catalog',
    Pages: await addPageTree(revision, [{ revision, node: { dict }, entries }], task),
    OCProperties: getEntry(pdf.catalog, 'OCProperties'),
  });
  await writePdfFile(fileSystem, { outputPath, task, revision, trailer: { Root } });
}

/**
 * Writes one page as the editor shows it. Annotations are drawn into the page, because the phone's
 * rasterizer skips them. The values that the editor draws (see field-shapes.js) are left out.
 *
 * options: `{ pdf, pageIndex, outputPath }`.
 */
export function writeDisplayPdf(services, options) {
  return writePage(services, options).catch(rethrowWithCode);
}
