import {
  listFieldLines,
  listPlacementLines,
  matchPlacementsToLines,
  mergeSignatureLines,
} from '../../src/model/signature-lines';
import { buildDraft, buildPlacement, SOURCE_ID } from '../../test-utils/builders';
import { addSession, buildLine } from '../../test-utils/signing';

const { pages } = buildDraft({ pageCount: 2 });
const { rect } = buildLine();

const buildLineAt = (id, y) => buildLine({ id, rect: { ...rect, y } });
const mergeLines = (otherLines, taxLines = []) =>
  mergeSignatureLines({ pages, taxLines, otherLines });
const listIds = lines => lines.map(line => line.id);

function buildFieldLines(fieldOverrides) {
  const widgets = [{ pageIndex: 0, rect, rotationDeg: 0 }];
  const field = { name: 'buyer', type: 'signature', isSigned: false, widgets, ...fieldOverrides };
  return listFieldLines(pages, { [SOURCE_ID]: { fields: [field] } });
}

it('counts a signature field over a printed line once, with the printed date line', () => {
  const dateRect = { x: 400, y: 600, width: 100, height: 20 };

  expect(mergeLines([...buildFieldLines(), buildLine({ dateRect })])).toMatchObject([{ dateRect }]);
});

it('offers no line where a signature field is signed already', () => {
  expect(mergeLines([...buildFieldLines({ isSigned: true }), buildLine()])).toEqual([]);
});

it("offers only the map's lines on a tax form's page", () => {
  expect(listIds(mergeLines([buildLineAt('printed', 100)], [buildLineAt('mapped', 600)]))).toEqual([
    'mapped',
  ]);
});

it('lists lines in reading order', () => {
  const lines = [
    { ...buildLineAt('third', 50), pageId: pages[1].id },
    buildLineAt('second', 600),
    buildLineAt('first', 100),
  ];

  expect(listIds(mergeLines(lines))).toEqual(['first', 'second', 'third']);
});

it('drops the lines of a deleted page', () => {
  expect(mergeLines([buildLine({ pageId: 'deleted' })])).toEqual([]);
});

it('treats a detected signature box as a line', () => {
  const placement = buildPlacement({ kind: 'detected', fieldType: 'signature', label: 'Tenant' });

  expect(listPlacementLines([placement])).toMatchObject([{ kind: 'signature', label: 'Tenant' }]);
});

it("does not treat a signer's box as a line", () => {
  expect(listPlacementLines(addSession().placements)).toEqual([]);
});

it('matches a signature that overflows onto the line above only to its own line', () => {
  const lines = [buildLineAt('upper', 580), buildLineAt('lower', 600)];
  const placement = buildPlacement({
    kind: 'signature',
    signatureId: 'a',
    y: 584,
    width: 120,
    height: 40,
  });

  expect(Object.keys(matchPlacementsToLines(lines, [placement]))).toEqual(['lower']);
});

it("keeps another party's line theirs when a detected box covers it", () => {
  const lines = [buildLine({ id: 'detected' }), buildLine({ isForOtherParty: true })];

  expect(mergeLines(lines)).toMatchObject([{ id: 'detected', isForOtherParty: true }]);
});

it("lets a tax form's map decide whose line it is", () => {
  const lines = mergeLines([buildLine({ isForOtherParty: true })], [buildLine({ id: 'mapped' })]);

  expect(lines).toMatchObject([{ isForOtherParty: false }]);
});

describe('on a page that the user has turned upside down', () => {
  const turnedPages = [{ ...pages[0], rotation: 180 }];
  const turnedBox = { kind: 'signature', width: 120, rotationDeg: 180 };
  const lines = listPlacementLines([
    buildPlacement({ ...turnedBox, id: 'lower', signatureId: null, y: 180 }),
    buildPlacement({ ...turnedBox, id: 'upper', signatureId: null, y: 200 }),
  ]);

  it('lists lines in the order in which they display', () => {
    const mergedLines = mergeSignatureLines({
      pages: turnedPages,
      taxLines: [],
      otherLines: lines,
    });

    expect(listIds(mergedLines)).toEqual(['upper', 'lower']);
  });

  it('matches an overflowing signature to its own line', () => {
    const placement = buildPlacement({ ...turnedBox, signatureId: 'a', y: 176, height: 40 });

    expect(Object.keys(matchPlacementsToLines(lines, [placement]))).toEqual(['lower']);
  });
});
