import { getDisplaySize } from '../page-layout/page-geometry';
import { createId } from './create-id';
import { removePlacements } from './placements';

export const getPage = (draft, pageId) => draft.pages.find(page => page.id === pageId);

/** Returns pages with page at index, and without any other page that has its id. */
export function insertAtIndex(pages, page, index) {
  const otherPages = pages.filter(({ id }) => id !== page.id);
  return [...otherPages.slice(0, index), page, ...otherPages.slice(index)];
}

export function movePage(draft, { pageId, toIndex }) {
  return { ...draft, pages: insertAtIndex(draft.pages, getPage(draft, pageId), toIndex) };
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

/** Removes a page and its placements, unless it is the only page. */
export function removePage(draft, pageId) {
  if (draft.pages.length === 1) {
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

/** The new page has the size and orientation in which the last page displays. */
export function appendBlankPage(draft) {
  const size = getDisplaySize(draft.pages.at(-1));
  return appendPages(draft, [
    { id: createId(), sourceId: null, sourcePageIndex: null, ...size, rotation: 0 },
  ]);
}
