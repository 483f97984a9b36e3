/** Returns visiblePageId if that page has one of placements, and otherwise the first one's page. */
export function choosePageToShow(placements, visiblePageId) {
  const hasPlacement = placements.some(({ pageId }) => pageId === visiblePageId);
  return hasPlacement ? visiblePageId : placements[0].pageId;
}
