// An appearance is a form XObject and the rect, in user space, that it fills: `{ ref, stream, rect }`.
// An annotation can show it, or it can be drawn into the page.
import { PDFRef } from 'pdf-lib';
import { composeMatrices, invertMatrix, transformRect } from '../../page-layout/matrix';
import { getBoxToPageMatrix } from '../../page-layout/page-geometry';
import { copyDict } from '../objects/object-builders';
import { getDict, getEntry, getNumbers, getStream, getValue } from '../objects/pdf-values';
import { roundNumber } from '../objects/round-number';
import { getRect, hasArea, toCorners } from '../objects/rectangles';
import { createStream } from '../objects/streams';

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

function getFormBounds({ dict }) {
  const box = getRect(dict, 'BBox');
  const matrix = getNumbers(dict, 'Matrix');
  return box && transformRect(matrix.length === 6 ? matrix : IDENTITY_MATRIX, box);
}

/** Returns an annotation's own appearance in a state (a name object), if it has a usable one. */
export function findAppearance(annotationDict, stateName = getValue(annotationDict, 'AS')) {
  const appearances = getDict(annotationDict, 'AP');
  const states = getDict(appearances, 'N');
  const [owner, key] = states ? [states, String(stateName).slice(1)] : [appearances, 'N'];
  const ref = getEntry(owner, key);
  const stream = ref instanceof PDFRef && getStream(owner, key);
  const rect = stream && getRect(annotationDict, 'Rect');
  return stream && hasArea(rect) && hasArea(getFormBounds(stream))
    ? { ref, stream, rect }
    : undefined;
}

/** Returns the `cm` matrix under which the form, after its own /Matrix, exactly fills its rect. */
export function getFitMatrix({ stream, rect }) {
  const bounds = getFormBounds(stream);
  const scaleX = rect.width / bounds.width;
  const scaleY = rect.height / bounds.height;
  return [scaleX, 0, 0, scaleY, rect.x - bounds.x * scaleX, rect.y - bounds.y * scaleY];
}

/** Maps form space, whose origin is the bottom left of a box in page space, to user space. */
export function getFormToUserMatrix(box, page) {
  return composeMatrices(
    [1, 0, 0, -1, 0, box.height],
    getBoxToPageMatrix(box),
    invertMatrix(page.userToPageMatrix),
  );
}

/** Adds an appearance that draws content in form space, clipped at margin points outside the box. */
export function addAppearance(revision, { page, box, margin = 0, content, resources }) {
  const matrix = getFormToUserMatrix(box, page);
  const bounds = {
    x: -margin,
    y: -margin,
    width: box.width + 2 * margin,
    height: box.height + 2 * margin,
  };
  const stream = createStream(content, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: toCorners(bounds),
    Matrix: [...matrix.slice(0, 4).map(roundNumber), 0, 0],
    Resources: resources ?? {},
  });
  return { ref: revision.addObject(stream), stream, rect: transformRect(matrix, bounds) };
}

/** Returns an appearance that, once drawn into the page, still shows or hides with its annotation's layer. */
export function applyOptionalContent(revision, appearance, annotationDict) {
  const OC = getEntry(annotationDict, 'OC');
  if (!OC) {
    return appearance;
  }
  const stream = appearance.stream.replaceDict(copyDict(appearance.stream.dict, { OC }));
  return { ...appearance, ref: revision.addObject(stream), stream };
}
