import { createSelector } from '@reduxjs/toolkit';
import { selectPages } from './editor-selectors';
import { selectViewportCenter } from './editor-slice';

/**
 * Returns `{ page, point }` for an item that is added without a tap: the center of the editor's
 * viewport, or else of the first page. Returns null while no document is open.
 */
export const selectInsertionTarget = createSelector(
  [selectPages, selectViewportCenter],
  (pages, center) => {
    const visiblePage = pages.find(({ id }) => id === center?.pageId);
    if (visiblePage) {
      return { page: visiblePage, point: center };
    }
    const [page] = pages;
    return page ? { page, point: { x: page.width / 2, y: page.height / 2 } } : null;
  },
);
