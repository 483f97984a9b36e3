import { getBoxBounds } from '../../page-layout/box-geometry';

/** Returns the reveal request for the first of placements on the visible page, or else on any. */
export function createFirstFieldRequest(placements, visiblePageId) {
  const placement = placements.find(({ pageId }) => pageId === visiblePageId) ?? placements[0];
  return { pageId: placement.pageId, rect: getBoxBounds(placement) };
}
