import { createSelector } from '@reduxjs/toolkit';
import { addPlacements } from '../model/placements';
import { createStampPlacement } from '../model/stamps';
import { getStampDirectory } from '../storage/stamp-repository';
import { editDraft } from './draft-slice';
import { selectPages } from './editor-selectors';
import { placementSelected, selectViewportCenter } from './editor-slice';
import { addImage } from './open-document';

/** Returns `{ page, point }`: the middle of what the editor shows, or else of the first page. */
export const selectStampTarget = createSelector(
  [selectPages, selectViewportCenter],
  (pages, center) => {
    const page = pages.find(({ id }) => id === center?.pageId) ?? pages[0];
    if (!page) {
      return null;
    }
    const point = page.id === center?.pageId ? center : { x: page.width / 2, y: page.height / 2 };
    return { page, point };
  },
);

/** Places a saved stamp in the open document and selects it. */
export function placeStamp(stamp) {
  return async (dispatch, getState, services) => {
    await dispatch(
      addImage({ imageId: stamp.id, directory: getStampDirectory(services, stamp.id) }),
    );
    const placement = createStampPlacement(stamp, selectStampTarget(getState()));
    dispatch(editDraft(draft => addPlacements(draft, [placement])));
    dispatch(placementSelected(placement.id));
  };
}
