import {
  listRepeatedPlacements,
  scalePlacement,
  writePlacedText,
} from '../../src/model/placement-edits';
import { createToolPlacement, getToolStyle } from '../../src/model/placement-tools';
import { addPlacements, createTextPlacement } from '../../src/model/placements';
import { measurePlacedText } from '../../src/page-layout/placed-text-layout';
import { buildDraft, buildPlacement } from '../../test-utils/builders';

const [PAGE] = buildDraft().pages;

const buildText = content => createTextPlacement({ pageId: PAGE.id, x: 100, y: 100, content });

it('adds an item upright on a page that the user has rotated', () => {
  const page = { ...PAGE, rotation: 90 };

  const placement = createToolPlacement({
    tool: 'check',
    style: getToolStyle({}, 'check'),
    page,
    point: { x: 50, y: 50 },
  });

  expect(placement.rotationDeg).toBe(270);
});

it('keeps the box of resized text fitted to the text', () => {
  const { fontSize, width } = scalePlacement(buildText('Ana Rivera'), PAGE, 2);

  expect(fontSize).toBeCloseTo(22);
  expect(width).toBeCloseTo(measurePlacedText('Ana Rivera', 22).width);
});

it('does not enlarge an item beyond its page', () => {
  expect(scalePlacement(buildPlacement(), PAGE, 100).width).toBeCloseTo(PAGE.width);
});

describe('placed text', () => {
  it('leaves no undo step when it is abandoned empty', () => {
    const draft = buildDraft();

    expect(writePlacedText(draft, buildText(''), ' ')).toBe(draft);
  });

  it('is removed when its text is deleted', () => {
    const placement = buildText('Ana');

    expect(
      writePlacedText(buildDraft({ placements: [placement] }), placement, '').placements,
    ).toEqual([]);
  });

  it('grows from its first character', () => {
    const [placement] = writePlacedText(buildDraft(), buildText(''), 'Ana\nRivera').placements;

    expect(placement).toMatchObject({ x: expect.closeTo(100), y: expect.closeTo(100) });
  });
});

describe('repeating on every page', () => {
  it('adds nothing the second time', () => {
    const placement = buildPlacement();
    const draft = buildDraft({ pageCount: 3, placements: [placement] });

    const repeatedDraft = addPlacements(draft, listRepeatedPlacements(draft, placement));

    expect(repeatedDraft.placements).toHaveLength(3);
    expect(listRepeatedPlacements(repeatedDraft, placement)).toEqual([]);
  });

  it('shrinks a copy that is wider than its page', () => {
    const placement = buildPlacement({ width: 400, height: 100 });
    const draft = buildDraft({ pages: [PAGE, { ...PAGE, id: 'receipt', width: 200 }] });

    expect(listRepeatedPlacements(draft, placement)).toMatchObject([
      { x: 0, width: 200, height: 50 },
    ]);
  });

  it('uses the same corner of a rotated page, as the user sees it', () => {
    const placement = buildPlacement({ x: 0, y: 0 });
    const draft = buildDraft({ pages: [PAGE, { ...PAGE, id: 'rotated', rotation: 180 }] });

    expect(listRepeatedPlacements(draft, placement)).toMatchObject([
      { pageId: 'rotated', x: expect.closeTo(592), y: expect.closeTo(772), rotationDeg: 180 },
    ]);
  });
});
