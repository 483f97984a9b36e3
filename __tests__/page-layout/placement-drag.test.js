import fc from 'fast-check';
import { getCenter, getDistanceToBox, isBoxOnPage } from '../../src/page-layout/box-geometry';
import { getScreenBox } from '../../src/page-layout/camera';
import { layoutDocument } from '../../src/page-layout/document-layout';
import { createRotation, transformPoint } from '../../src/page-layout/matrix';
import { getBoxToPageMatrix } from '../../src/page-layout/page-geometry';
import {
  computeMove,
  computeResize,
  computeRotation,
  getEdgeScrollVelocity,
} from '../../src/page-layout/placement-drag';
import {
  getFormatBarPosition,
  getHandleCenter,
  getOutlineBox,
  HANDLE_CORNERS,
  HANDLE_SIZE,
} from '../../src/page-layout/selection-layout';
import { createGuides } from '../../src/page-layout/snapping';
import { buildDraft, buildPlacement } from '../../test-utils/builders';

const BOUNDS = { width: 640, height: 800, topInset: 0, bottomInset: 0 };

/** Drags placement on the first of two Letter pages, shown at one screen point per page point. */
function buildDrag(placement, translation, { rotations = [0, 0], ...guideSources } = {}) {
  const pages = buildDraft({ pageCount: 2 }).pages.map((page, index) => ({
    ...page,
    rotation: rotations[index],
  }));
  const frames = layoutDocument(pages).frames.map(frame => ({
    ...frame,
    guides: createGuides({
      page: frame.page,
      lines: [],
      checkRects: [],
      neighbors: [],
      ...guideSources,
    }),
  }));
  const camera = { x: 0, y: 0, scale: 1 / frames[0].scale };
  return [
    { placement, frame: frames[0], startCamera: camera, translation },
    { camera, frames, bounds: BOUNDS },
  ];
}

/** Returns the drag of the rotation handle along an arc of degrees. */
function buildTurn(placement, degrees) {
  const [drag, scene] = buildDrag(placement, { x: 0, y: 0 });
  const outline = getOutlineBox(getScreenBox(scene.camera, drag.frame, placement));
  const handle = getHandleCenter(outline, HANDLE_CORNERS.rotate, BOUNDS);
  const arm = { x: handle.x - getCenter(outline).x, y: handle.y - getCenter(outline).y };
  const turnedArm = transformPoint(createRotation(degrees), arm);
  return [{ ...drag, translation: { x: turnedArm.x - arm.x, y: turnedArm.y - arm.y } }, scene];
}

describe('moving', () => {
  it('follows the finger on a rotated page', () => {
    const { box } = computeMove(
      ...buildDrag(buildPlacement(), { x: 30, y: 0 }, { rotations: [90, 0] }),
    );

    expect(box).toMatchObject({ x: expect.closeTo(100), y: expect.closeTo(170) });
  });

  it('crosses to the next page and stays upright on the screen', () => {
    const { frame, box } = computeMove(
      ...buildDrag(buildPlacement(), { x: 0, y: 800 }, { rotations: [0, 90] }),
    );

    expect([frame.index, box.rotationDeg]).toEqual([1, 270]);
  });

  it('never leaves the page', () => {
    const offset = fc.integer({ min: -3000, max: 3000 });
    fc.assert(
      fc.property(offset, offset, fc.nat(359), (x, y, rotationDeg) => {
        const { frame, box } = computeMove(...buildDrag(buildPlacement({ rotationDeg }), { x, y }));
        return isBoxOnPage(box, frame.page);
      }),
      { seed: 1 },
    );
  });

  it('rests on a line that it comes near', () => {
    const lines = [{ x: 90, y: 273, width: 200 }];

    const { box } = computeMove(...buildDrag(buildPlacement(), { x: 0, y: 50 }, { lines }));

    expect(box.y + box.height).toBeCloseTo(273);
  });

  it('ignores a line that is beside it', () => {
    const lines = [{ x: 300, y: 273, width: 200 }];

    expect(computeMove(...buildDrag(buildPlacement(), { x: 0, y: 50 }, { lines })).snapKey).toBe(
      '',
    );
  });

  it('aligns with the left edge of a neighbor', () => {
    const neighbors = [buildPlacement({ x: 152, y: 500, width: 90 })];

    expect(
      computeMove(...buildDrag(buildPlacement(), { x: 50, y: 0 }, { neighbors })).box.x,
    ).toBeCloseTo(152);
  });

  it('scrolls toward the edge that it reaches', () => {
    const [drag] = buildDrag(buildPlacement(), { x: 0, y: 570 });

    expect(getEdgeScrollVelocity(drag, BOUNDS).y).toBeGreaterThan(0);
  });

  it('does not scroll while it is dragged away from an edge', () => {
    const [drag] = buildDrag(buildPlacement({ y: 0 }), { x: 0, y: 10 });

    expect(getEdgeScrollVelocity(drag, BOUNDS).y).toBe(0);
  });
});

describe('resizing', () => {
  it('keeps the proportions', () => {
    const { box } = computeResize(...buildDrag(buildPlacement({ width: 60 }), { x: 45, y: -3 }));

    expect(box.width / box.height).toBeCloseTo(3);
  });

  it('keeps the opposite corner of a rotated item still', () => {
    const placement = buildPlacement({ rotationDeg: 30 });
    const getCorner = box => transformPoint(getBoxToPageMatrix(box), { x: 0, y: 0 });

    const { x, y } = getCorner(computeResize(...buildDrag(placement, { x: 20, y: 40 })).box);

    expect(getCorner(placement)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  it('changes only the length of a line', () => {
    const { box } = computeResize(
      ...buildDrag(buildPlacement({ kind: 'line' }), { x: 100, y: 40 }),
    );

    expect(box).toMatchObject({ width: expect.closeTo(120), height: 20 });
  });

  it('stops at a legible size when dragged through the opposite corner', () => {
    expect(computeResize(...buildDrag(buildPlacement(), { x: -90, y: -90 })).box.height).toBe(5);
  });
});

describe('rotating', () => {
  it('snaps to a 45 degree step', () => {
    expect(computeRotation(...buildTurn(buildPlacement(), 42)).box.rotationDeg).toBe(45);
  });

  it('turns freely between the steps', () => {
    expect(computeRotation(...buildTurn(buildPlacement(), -20)).box.rotationDeg).toBeCloseTo(340);
  });
});

describe('the selection controls', () => {
  it('never cover the item with a handle, however small it is', () => {
    const size = fc.integer({ min: 1, max: 200 });
    fc.assert(
      fc.property(size, size, fc.nat(359), (width, height, rotationDeg) => {
        const box = { x: 220, y: 300, width, height, rotationDeg };
        return Object.values(HANDLE_CORNERS).every(
          corner =>
            getDistanceToBox(box, getHandleCenter(getOutlineBox(box), corner, BOUNDS)) >
            HANDLE_SIZE / 2,
        );
      }),
      { seed: 1 },
    );
  });

  it('put the format bar below an item at the top of the screen', () => {
    const outline = { x: 100, y: 20, width: 40, height: 40, rotationDeg: 0 };

    expect(getFormatBarPosition(outline, { width: 300, height: 44 }, BOUNDS).y).toBeGreaterThan(60);
  });
});
