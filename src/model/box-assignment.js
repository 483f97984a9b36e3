// Giving empty boxes to the signers of a session. dateFormat is the pattern of a date box that no
// form prescribes a pattern for.
import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import inRange from 'lodash/inRange';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { getBoxBounds } from '../page-layout/box-geometry';
import { invertMatrix, transformPoint } from '../page-layout/matrix';
import { getDisplaySize, getPageToDisplayMatrix } from '../page-layout/page-geometry';
import { getPage } from './pages';
import { addPlacements, createPlacement, removePlacements } from './placements';
import { getEmptyContent } from './signer-boxes';
import { getLineContext, getSigningBox } from './signing';
import { listEmptyDateSlots } from './signing-dates';
import { createBoxAround, DEFAULT_BOX_SIZES, getOverlapFraction } from './signing-geometry';
import { MAX_SIGNER_COUNT } from './signing-session';

const PAGE_MARGIN_POINTS = 22;
const INITIALS_GAP_POINTS = 6;
// How far below a printed rule a tap can be and still mean that rule.
const MAX_OVERSHOOT_POINTS = 10;

function createSignerBox({ dateFormat, ...properties }) {
  return createPlacement({
    ...properties,
    ...getEmptyContent(properties.kind),
    ...(properties.kind === 'date' && { dateFormat }),
  });
}

/** Returns a box of size that stands on the printed rule under point, or null if there is none. */
function createBoxOnRule(rules, point, size) {
  const getDistance = rule => Math.abs(rule.y - point.y);
  const nearRules = rules.filter(
    rule =>
      inRange(point.x - rule.x, rule.width) &&
      inRange(rule.y - point.y, -MAX_OVERSHOOT_POINTS, size.height),
  );
  const rule = minBy(nearRules, getDistance);
  if (!rule) {
    return null;
  }
  const width = Math.min(size.width, rule.width);
  const x = clamp(point.x - width / 2, rule.x, rule.x + rule.width - width);
  return { x, y: rule.y - size.height, width, height: size.height, rotationDeg: 0 };
}

/**
 * Adds a 'signature', 'initials' or 'date' box at point (`{ pageId, x, y }`). rules are the page's
 * printed rules, `{ x, y, width }`, which are horizontal only while the page is not rotated.
 */
export function addBoxAtPoint(draft, { signerId, kind, point, rules = [], dateFormat }) {
  const { pageId } = point;
  const page = getPage(draft, pageId);
  const size = DEFAULT_BOX_SIZES[kind];
  const box =
    createBoxOnRule(page.rotation === 0 ? rules : [], point, size) ??
    createBoxAround(page, point, size);
  return addPlacements(draft, [createSignerBox({ signerId, pageId, kind, dateFormat, ...box })]);
}

/** Adds a box on line, and date boxes where its date goes. */
export function assignLine(draft, { signerId, line, sources, dateFormat }) {
  const { pageId, kind } = line;
  const context = getLineContext(draft, line, sources);
  const lineBox = createSignerBox({ signerId, pageId, kind, ...getSigningBox(draft, context) });
  const dateBoxes = listEmptyDateSlots(draft, context).map(slot =>
    createSignerBox({
      signerId,
      pageId,
      kind: 'date',
      dateFormat: slot.dateFormat ?? dateFormat,
      lineBoxId: lineBox.id,
      ...slot.box,
    }),
  );
  return addPlacements(draft, [lineBox, ...dateBoxes]);
}

/** Removes a box, with the date boxes that were added for its line. */
export function removeBox(draft, boxId) {
  return removePlacements(draft, ({ id, lineBoxId }) => id === boxId || lineBoxId === boxId);
}

const isInitialsOf = signerId => box => box.signerId === signerId && box.kind === 'initials';

function listPagesWithoutInitials(draft, signerId) {
  const pageIds = new Set(draft.placements.filter(isInitialsOf(signerId)).map(box => box.pageId));
  return draft.pages.filter(page => !pageIds.has(page.id));
}

export function hasInitialsOnEveryPage(draft, signerId) {
  return listPagesWithoutInitials(draft, signerId).length === 0;
}

/** Returns the first free box along the displayed page's bottom edge, from the right. */
function findFreeInitialsBox(page, placements) {
  const size = DEFAULT_BOX_SIZES.initials;
  const displaySize = getDisplaySize(page);
  const displayToPage = invertMatrix(getPageToDisplayMatrix(page));
  const occupiedRects = placements.map(getBoxBounds);

  function createBox(index) {
    const center = transformPoint(displayToPage, {
      x:
        displaySize.width - PAGE_MARGIN_POINTS - (index + 0.5) * (size.width + INITIALS_GAP_POINTS),
      y: displaySize.height - PAGE_MARGIN_POINTS - size.height / 2,
    });
    return createBoxAround(page, center, size);
  }

  for (const index of range(MAX_SIGNER_COUNT)) {
    const box = createBox(index);
    if (occupiedRects.every(rect => getOverlapFraction(rect, getBoxBounds(box)) === 0)) {
      return box;
    }
  }
  return createBox(0);
}

export function addInitialsToEveryPage(draft, signerId) {
  const placementsByPageId = groupBy(draft.placements, 'pageId');
  const boxes = listPagesWithoutInitials(draft, signerId).map(page =>
    createSignerBox({
      signerId,
      pageId: page.id,
      kind: 'initials',
      ...findFreeInitialsBox(page, placementsByPageId[page.id] ?? []),
    }),
  );
  return addPlacements(draft, boxes);
}

export function removeInitials(draft, signerId) {
  return removePlacements(draft, isInitialsOf(signerId));
}
