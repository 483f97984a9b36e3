import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { redoEdit, selectCanRedo, selectCanUndo, undoEdit } from '../state/draft-slice';
import { HeaderIconButton } from './header';

/** The header buttons that step through the open draft's history. */
export function UndoRedoButtons({ undoTestID, redoTestID }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  const canRedo = useSelector(selectCanRedo);
  return (
    <>
      <HeaderIconButton
        icon="undo"
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={() => dispatch(undoEdit())}
        testID={undoTestID}
      />
      <HeaderIconButton
        icon="redo"
        label={t('common.redo')}
        isDisabled={!canRedo}
        onPress={() => dispatch(redoEdit())}
        testID={redoTestID}
      />
    </>
  );
}
