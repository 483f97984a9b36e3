import { addPlacements } from '../model/placements';
import { createStampPlacement } from '../model/stamps';
import { getStampDirectory } from '../storage/stamp-repository';
import { editDraft } from './draft-slice';
import { placementSelected } from './editor-slice';
import { selectInsertionTarget } from './insertion-target';
import { addImage } from './open-document';

/** Places a saved stamp in the open document and selects it. */
export function placeStamp(stamp) {
  return async (dispatch, getState, services) => {
    await dispatch(
      addImage({ imageId: stamp.id, directory: getStampDirectory(services, stamp.id) }),
    );
    const placement = createStampPlacement(stamp, selectInsertionTarget(getState()));
    dispatch(editDraft(draft => addPlacements(draft, [placement])));
    dispatch(placementSelected(placement.id));
  };
}
