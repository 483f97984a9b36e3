import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useToast } from '../../components/toast-provider';
import {
  duplicatePlacement,
  listRepeatedPlacements,
  movePlacement,
  rotatePlacement,
  scalePlacement,
} from '../../model/placement-edits';
import { removePlacements } from '../../model/placements';
import { editDraft, selectDraft, undoToDraft } from '../../state/draft-slice';
import {
  insertPlacements,
  replacePlacement,
  restylePlacement,
} from '../../state/editor-placement-edits';
import { selectPage } from '../../state/editor-selectors';
import { placementSelected } from '../../state/editor-slice';

const SIZE_STEP_FACTOR = 1.125;

/** Returns what buttons can do to placement. Each is one undo step. */
export function usePlacementActions(placement) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const showToast = useToast();
  const page = useSelector(state => selectPage(state, placement.pageId));
  const getDraft = () => selectDraft(store.getState());

  function editWithUndoToast(thunk, message) {
    const previousDraft = getDraft();
    dispatch(thunk);
    showToast(message, {
      label: t('common.undo'),
      onPress: () => dispatch(undoToDraft(previousDraft)),
    });
  }

  const scaleItem = factor => dispatch(restylePlacement(scalePlacement(placement, page, factor)));

  return {
    enlargeItem: () => scaleItem(SIZE_STEP_FACTOR),
    shrinkItem: () => scaleItem(1 / SIZE_STEP_FACTOR),
    moveItem: offset => dispatch(replacePlacement(movePlacement(placement, page, offset))),
    rotateItem: degrees => dispatch(replacePlacement(rotatePlacement(placement, page, degrees))),
    colorItem: color => dispatch(restylePlacement({ ...placement, color })),
    duplicateItem() {
      const copy = duplicatePlacement(placement, page);
      dispatch(insertPlacements([copy]));
      dispatch(placementSelected(copy.id));
    },
    repeatItem() {
      const copies = listRepeatedPlacements(getDraft(), placement);
      if (copies.length === 0) {
        showToast(t('editor.item.alreadyRepeated'));
        return;
      }
      editWithUndoToast(
        insertPlacements(copies),
        t('editor.item.repeated', { count: copies.length }),
      );
    },
    removeItem() {
      const thunk = editDraft(draft => removePlacements(draft, ({ id }) => id === placement.id));
      editWithUndoToast(thunk, t('editor.item.deleted'));
    },
  };
}
