import { createId } from './create-id';
import { removePlacements } from './placements';

export function movePage(draft, { pageId, toIndex }) {
  const movedPage = draft.pages.find(page => page.id === pageId);
  if (toIndex < 0 || toIndex >= draft.pages.length) {
    throw new RangeError(`toIndex ${toIndex} is out of range for pageCount ${draft.pages.length}`);
  }
  const pages = draft.pages.filter(page => page !== movedPage);
  pages.splice(toIndex, 0, movedPage);
  return { ...draft, pages };
}

export function getNextRotation(rotation) {
  return (rotation + 90) % 360;
}

/** Turns a page a quarter turn clockwise. Placements are in page space, so they turn with it. */
export function rotatePage(draft, pageId) {
  const pages = draft.pages.map(page =>
    page.id === pageId ? { ...page, rotation: getNextRotation(page.rotation) } : page,
  );
  return { ...draft, pages };
}

export function canRemovePage(draft) {
  return draft.pages.length > 1;
}

/** Removes a page and its placements, unless it is the only page. */
export function removePage(draft, pageId) {
  if (!canRemovePage(draft)) {
    return draft;
  }
  return {
    ...removePlacements(draft, placement => placement.pageId === pageId),
    pages: draft.pages.filter(page => page.id !== pageId),
  };
}

export function appendPages(draft, pages) {
  return { ...draft, pages: [...draft.pages, ...pages] };
}

export function createBlankPage({ width, height }) {
  return { id: createId(), sourceId: null, sourcePageIndex: null, width, height, rotation: 0 };
}
