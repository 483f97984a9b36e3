import { appendBlankPage, movePage, removePage, rotatePage } from '../../src/model/pages';
import { findPaperName, getRegionPaperSize } from '../../src/model/paper-sizes';
import { createStampPlacement } from '../../src/model/stamps';
import { isBoxOnPage } from '../../src/page-layout/box-geometry';
import { buildDraft, buildPlacement, buildSignature } from '../../test-utils/builders';

const listPageIds = draft => draft.pages.map(page => page.id);

it.each([
  ['source-2', 0, ['source-2', 'source-0', 'source-1']],
  ['source-0', 2, ['source-1', 'source-2', 'source-0']],
])('moves %s to index %i', (pageId, toIndex, expectedIds) => {
  expect(listPageIds(movePage(buildDraft({ pageCount: 3 }), { pageId, toIndex }))).toEqual(
    expectedIds,
  );
});

it('rotates only the given page', () => {
  const draft = rotatePage(buildDraft({ pageCount: 2 }), 'source-1');

  expect(draft.pages.map(page => page.rotation)).toEqual([0, 90]);
});

it('returns to the same draft after four quarter turns', () => {
  const draft = buildDraft({ placements: [buildPlacement()] });

  expect(Array(4).fill('source-0').reduce(rotatePage, draft)).toEqual(draft);
});

it("removes a deleted page's placements and no others", () => {
  const placements = ['source-0', 'source-1'].map(pageId => buildPlacement({ pageId }));

  const draft = removePage(buildDraft({ pageCount: 2, placements }), 'source-0');

  expect(draft.placements).toEqual([placements[1]]);
});

it('drops a signature that only the deleted page used', () => {
  const signature = buildSignature();
  const draft = buildDraft({
    pageCount: 2,
    signatures: { [signature.id]: signature },
    placements: [buildPlacement({ kind: 'signature', signatureId: signature.id })],
  });

  expect(removePage(draft, 'source-0').signatures).toEqual({});
});

it('keeps the only page', () => {
  expect(listPageIds(removePage(buildDraft(), 'source-0'))).toEqual(['source-0']);
});

it('gives a blank page the shape in which the last page displays', () => {
  const draft = appendBlankPage(rotatePage(buildDraft(), 'source-0'));

  expect(draft.pages[1]).toMatchObject({ sourceId: null, width: 792, height: 612, rotation: 0 });
});

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['ES', 'a4'],
])('uses the paper of region %s, %s', (countryCode, expectedName) => {
  expect(findPaperName(getRegionPaperSize({ countryCode }))).toBe(expectedName);
});

describe('a new stamp', () => {
  const stamp = { id: 'stamp', size: { width: 600, height: 200 } };

  it('is upright on a rotated page', () => {
    const [page] = rotatePage(buildDraft(), 'source-0').pages;

    expect(createStampPlacement(stamp, { page, point: { x: 300, y: 300 } }).rotationDeg).toBe(270);
  });

  it('stays on the page when the view is at its corner', () => {
    const [page] = buildDraft().pages;

    expect(isBoxOnPage(createStampPlacement(stamp, { page, point: { x: 0, y: 0 } }), page)).toBe(
      true,
    );
  });
});
