// Giving empty boxes to the signers of a session. dateFormat is the pattern of a date box that no
// form prescribes a pattern for.
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import { getBoxBounds } from '../page-layout/box-geometry';
import { invertMatrix, transformPoint } from '../page-layout/matrix';
import { getDisplaySize, getPageToDisplayMatrix } from '../page-layout/page-geometry';
import { addPlacements, createPlacement, removePlacements } from './placements';
import { getLineBox } from './signature-lines';
import { getEmptyContent } from './signer-boxes';
import { getLineContext, getPage } from './signing';
import { listEmptyDateSlots } from './signing-dates';
import { createBoxAround, DEFAULT_BOX_SIZES, getOverlapFraction } from './signing-geometry';
import { MAX_SIGNER_COUNT } from './signing-session';

const PAGE_MARGIN_POINTS = 22;
const INITIALS_GAP_POINTS = 6;

function createSignerBox({ dateFormat, ...properties }) {
  return createPlacement({
    ...properties,
    ...getEmptyContent(properties.kind),
    ...(properties.kind === 'date' && { dateFormat }),
  });
}

/** Centers a box on point (`{ pageId, x, y }`). kind is 'signature', 'initials' or 'date'. */
export function addBoxAtPoint(draft, { signerId, kind, point, dateFormat }) {
  const { pageId } = point;
  const box = createBoxAround(getPage(draft, pageId), point, DEFAULT_BOX_SIZES[kind]);
  return addPlacements(draft, [createSignerBox({ signerId, pageId, kind, dateFormat, ...box })]);
}

/** Adds a box on line, and date boxes where its date goes. */
export function assignLine(draft, { signerId, line, sources, dateFormat }) {
  const { pageId, kind } = line;
  const lineBox = createSignerBox({ signerId, pageId, kind, ...getLineBox(line) });
  const dateBoxes = listEmptyDateSlots(draft, getLineContext(draft, line, sources)).map(slot =>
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
  const boxes = range(MAX_SIGNER_COUNT).map(index => {
    const center = transformPoint(displayToPage, {
      x:
        displaySize.width - PAGE_MARGIN_POINTS - (index + 0.5) * (size.width + INITIALS_GAP_POINTS),
      y: displaySize.height - PAGE_MARGIN_POINTS - size.height / 2,
    });
    return createBoxAround(page, center, size);
  });
  const isFree = box =>
    placements.every(
      placement => getOverlapFraction(getBoxBounds(placement), getBoxBounds(box)) === 0,
    );
  return boxes.find(isFree) ?? boxes[0];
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
