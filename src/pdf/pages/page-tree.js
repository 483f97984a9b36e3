import { getDisplaySize } from '../../page-layout/page-geometry';
import {
  getEntries,
  getEntry,
  getName,
  getNodes,
  getNumber,
  resolveNode,
} from '../objects/pdf-values';
import { getRect, hasArea, intersectRects } from '../objects/rectangles';
import { assertNestingDepth, assertWithinLimit, createDamagedError } from '../pdf-errors';

const DEFAULT_ATTRIBUTES = { mediaBox: { x: 0, y: 0, width: 612, height: 792 }, rotate: 0 };

function getUserToPageMatrix({ x, y, width, height }, rotation) {
  switch (rotation) {
    case 90:
      return [0, 1, 1, 0, -y, -x];
    case 180:
      return [-1, 0, 0, 1, x + width, -y];
    case 270:
      return [0, -1, -1, 0, y + height, x + width];
    default:
      return [1, 0, 0, -1, -x, y + height];
  }
}

/** Describes a page node. width and height are in page space; the boxes are in user space. */
export function describePage({ ref, dict }, { mediaBox, cropBox, rotate, parentResources }) {
  const visibleBox = (cropBox && intersectRects(mediaBox, cropBox)) ?? mediaBox;
  const rotation = rotate % 90 === 0 ? ((rotate % 360) + 360) % 360 : 0;
  const size = getDisplaySize({ width: visibleBox.width, height: visibleBox.height, rotation });
  return {
    ref,
    dict,
    mediaBox,
    visibleBox,
    rotation,
    parentResources,
    annotationEntries: getEntries(dict, 'Annots'),
    width: size.width,
    height: size.height,
    userToPageMatrix: getUserToPageMatrix(visibleBox, rotation),
  };
}

/** A page's own /Resources is not read, since opening a file does not need it parsed. */
function readAttributes(dict, inherited) {
  const mediaBox = getRect(dict, 'MediaBox');
  return {
    mediaBox: hasArea(mediaBox) ? mediaBox : inherited.mediaBox,
    cropBox: getRect(dict, 'CropBox') ?? inherited.cropBox,
    rotate: getNumber(dict, 'Rotate') ?? inherited.rotate,
    parentResources: inherited.parentResources,
  };
}

function isPageNode(dict) {
  const type = getName(dict, 'Type');
  return type === 'Page' || (type !== 'Pages' && !getEntry(dict, 'Kids'));
}

/**
 * Returns the `pages` in order (see describePage), and `pageTreeDicts`, the set of all nodes. A walk
 * of any other tree must skip those, since faulty files link fields and tags to them.
 */
export async function readPageTree(catalog, task) {
  const [root] = getNodes(catalog, 'Pages');
  const declaredCount = getNumber(root?.dict, 'Count') ?? 0;
  const pages = [];
  const pageTreeDicts = new Set();

  function visitNode(entry, inherited, depth) {
    const node = resolveNode(catalog.context, entry);
    if (!node) {
      throw createDamagedError(`page tree node ${entry} is missing`);
    }
    const isRepeated = pageTreeDicts.has(node.dict);
    pageTreeDicts.add(node.dict);
    const attributes = readAttributes(node.dict, inherited);
    if (isPageNode(node.dict)) {
      // A page that is listed twice becomes two pages, so that each can be edited.
      pages.push(describePage(isRepeated ? { dict: node.dict.clone() } : node, attributes));
      task.reportProgress(pages.length, Math.max(pages.length, declaredCount));
      return assertWithinLimit('pageCount', pages.length);
    }
    if (isRepeated) {
      throw createDamagedError(`the page tree returns to node ${entry}`);
    }
    assertNestingDepth('the page tree', depth);
    const parentResources = getEntry(node.dict, 'Resources') ?? inherited.parentResources;
    const kidAttributes = { ...attributes, parentResources };
    return task.forEach(getEntries(node.dict, 'Kids'), kid =>
      visitNode(kid, kidAttributes, depth + 1),
    );
  }

  if (root) {
    await visitNode(root.dict, DEFAULT_ATTRIBUTES, 1);
  }
  if (pages.length === 0) {
    throw createDamagedError('the file has no pages');
  }
  return { pages, pageTreeDicts };
}
