import fc from 'fast-check';
import { getBoxBounds } from '../../src/page-layout/box-geometry';
import {
  clampCamera,
  getFittedScale,
  getPageToScreenMatrix,
  getScreenBox,
  getVisiblePageRect,
  refitCamera,
  toDocumentPoint,
  zoomCamera,
} from '../../src/page-layout/camera';
import { computeRevealCamera } from '../../src/page-layout/camera-reveal';
import {
  DOCUMENT_WIDTH,
  findFrame,
  layoutDocument,
  toPagePoint,
} from '../../src/page-layout/document-layout';
import { transformPoint } from '../../src/page-layout/matrix';
import { getPageRange } from '../../src/page-layout/page-range';
import { buildDraft } from '../../test-utils/builders';

const PHONE = { width: 390, height: 640, topInset: 60, bottomInset: 80 };

const fractionArbitrary = fc.integer({ min: 0, max: 1000 }).map(value => value / 1000);
const pageArbitrary = fc.record({
  width: fc.integer({ min: 200, max: 1500 }),
  height: fc.integer({ min: 200, max: 1500 }),
  rotation: fc.constantFrom(0, 90, 180, 270),
});

/** A document, a viewport somewhere on it, and a point on one of its pages. */
const sceneArbitrary = fc
  .record({
    pages: fc.array(pageArbitrary, { minLength: 1, maxLength: 12 }),
    width: fc.integer({ min: 320, max: 1200 }),
    height: fc.integer({ min: 200, max: 1200 }),
    fractions: fc.array(fractionArbitrary, { minLength: 6, maxLength: 6 }),
  })
  .map(({ pages, width, height, fractions: [zoom, left, top, page, x, y] }) => {
    const { frames, height: documentHeight } = layoutDocument(pages);
    const bounds = { ...PHONE, width, height, documentHeight };
    const scale = getFittedScale(bounds) * (1 + 3 * zoom);
    const camera = clampCamera(
      { x: left * DOCUMENT_WIDTH, y: top * documentHeight, scale },
      bounds,
    );
    const frame = frames[Math.round(page * (frames.length - 1))];
    const point = { x: x * frame.page.width, y: y * frame.page.height };
    return { frames, bounds, camera, frame, point, screenPoint: { x: x * width, y: y * height } };
  });

function checkScenes(assertScene) {
  fc.assert(fc.property(sceneArbitrary, assertScene), { seed: 1 });
}

function expectSamePoint(actual, expected) {
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(0.001);
}

function buildLetterScene(pageCount) {
  const { frames, height: documentHeight } = layoutDocument(buildDraft({ pageCount }).pages);
  const bounds = { ...PHONE, documentHeight };
  return { frames, bounds, camera: { x: 0, y: 0, scale: getFittedScale(bounds) } };
}

it('maps a tap back to the page point that is drawn there', () => {
  checkScenes(({ frames, camera, frame, point }) => {
    const screenPoint = transformPoint(getPageToScreenMatrix(camera, frame), point);
    const documentPoint = toDocumentPoint(camera, screenPoint);

    expect(findFrame(frames, documentPoint.y)).toBe(frame);
    expectSamePoint(toPagePoint(frame, documentPoint), point);
  });
});

it('keeps the point under the fingers still while zooming in', () => {
  checkScenes(({ bounds, camera, screenPoint: focalPoint }) => {
    fc.pre(
      toDocumentPoint(camera, focalPoint).y <= bounds.documentHeight - bounds.height / camera.scale,
    );

    const zoomed = zoomCamera(camera, { scale: camera.scale * 1.7, focalPoint }, bounds);

    expectSamePoint(toDocumentPoint(zoomed, focalPoint), toDocumentPoint(camera, focalPoint));
  });
});

it('stops zooming out when the pages fit the width', () => {
  checkScenes(({ bounds, camera, screenPoint: focalPoint }) => {
    const zoomed = zoomCamera(camera, { scale: 0.01, focalPoint }, bounds);

    expect(zoomed.x).toBeCloseTo(0);
    expect(zoomed.scale * DOCUMENT_WIDTH).toBeCloseTo(bounds.width);
  });
});

it('brings a revealed point into the viewport from anywhere', () => {
  checkScenes(({ bounds, camera, frame, point }) => {
    const rect = { ...point, width: 0, height: 0 };

    const { x, y } = getScreenBox(
      computeRevealCamera(camera, { frame, rect }, bounds),
      frame,
      rect,
    );

    expect(Math.min(x, y - bounds.topInset, bounds.width - x, bounds.height - y)).toBeGreaterThan(
      0,
    );
  });
});

it('never asks for a crop that is larger than the viewport', () => {
  checkScenes(({ bounds, camera, frames }) => {
    const frame = frames[getPageRange(camera, frames, bounds).currentIndex];
    const rect = getVisiblePageRect(camera, frame, bounds);

    const { width, height } = getBoxBounds(getScreenBox(camera, frame, rect));

    expect(width).toBeLessThan(bounds.width + 0.001);
    expect(height).toBeLessThan(bounds.height + 0.001);
  });
});

it('mounts every page that is in view', () => {
  checkScenes(({ bounds, camera, frames }) => {
    const { firstIndex, lastIndex } = getPageRange(camera, frames, bounds);

    const visibleFrames = frames.filter(frame => getVisiblePageRect(camera, frame, bounds));

    expect(frames.slice(firstIndex, lastIndex + 1)).toEqual(expect.arrayContaining(visibleFrames));
  });
});

it('mounts at most four of 1,000 pages at any scroll position', () => {
  const { frames, bounds, camera } = buildLetterScene(1000);

  const counts = frames.map(({ y, index }) => {
    const { firstIndex, lastIndex } = getPageRange({ ...camera, y: y + index / 2 }, frames, bounds);
    return lastIndex - firstIndex + 1;
  });

  expect(Math.max(...counts)).toBe(4);
});

it('places page 5,000 at full zoom within a hundredth of a point in 32-bit floats', () => {
  const { frames, camera } = buildLetterScene(5000);
  const frame = frames.at(-1);

  const matrix = getPageToScreenMatrix(
    { x: 0, y: frame.y + 123.4, scale: camera.scale * 10 },
    frame,
  );

  expect(Math.fround(matrix[5])).toBeCloseTo(matrix[5], 2);
});

it('zooms to the start of a field that is wider than the screen, instead of fitting its width', () => {
  const { frames, bounds, camera } = buildLetterScene(1);
  const rect = { x: 58, y: 118, width: 517, height: 14 };

  const revealed = computeRevealCamera(
    camera,
    { frame: frames[0], rect, scaleRange: [2, 3] },
    bounds,
  );

  const screenBox = getScreenBox(revealed, frames[0], rect);
  expect(screenBox.height).toBeCloseTo(28);
  expect(screenBox.x).toBeCloseTo(64);
});

it('does not scroll to reveal what is already in the middle of the screen', () => {
  const { frames, bounds, camera } = buildLetterScene(3);
  const rect = { x: 200, y: 400, width: 100, height: 20 };

  expectSamePoint(computeRevealCamera(camera, { frame: frames[0], rect }, bounds), camera);
});

describe('when a bar appears over the top of the viewport', () => {
  it('keeps scrolled pages still', () => {
    const { bounds, camera } = buildLetterScene(3);

    expect(refitCamera({ ...camera, y: 200 }, bounds).y).toBe(200);
  });

  it('keeps the top of the first page clear of it', () => {
    const { bounds, camera } = buildLetterScene(3);

    const { y } = toDocumentPoint(refitCamera(camera, bounds), { x: 0, y: bounds.topInset });

    expect(y).toBeCloseTo(0);
  });
});
