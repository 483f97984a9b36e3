import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { isBoxOnPage } from '../../page-layout/box-geometry';
import { enterPlacedText } from '../../state/editor-input-edits';
import { selectPage, selectPages } from '../../state/editor-selectors';
import { DateSheet } from '../editor/date-sheet';
import { describeTextProblem } from '../editor/describe-text-problem';
import { getKeyboardProps } from '../editor/text-input-options';
import { usePlacementActions } from '../editor/use-placement-actions';
import { AdjustmentPad } from './adjustment-pad';
import { describePosition } from './describe-position';

function TextEditor({ placement, page }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const undoGroup = useId();
  const [text, setText] = useState(placement.content);

  // Blank text would remove the item, and this sheet with it, in the middle of retyping.
  function changeText(newText) {
    setText(newText);
    if (newText.trim() !== '') {
      dispatch(enterPlacedText(placement, newText, undoGroup));
    }
  }

  const error = describeTextProblem(t, { text, isOverflowing: !isBoxOnPage(placement, page) });
  return (
    <TextField
      label={t('editor.kinds.text')}
      value={text}
      onChangeText={changeText}
      error={error}
      multiline
      {...getKeyboardProps()}
    />
  );
}

/** Everything that a gesture can do to a placement, as buttons. */
export function AdjustItemSheet({ placement, isOpen, onClose }) {
  const { t } = useTranslation();
  const page = useSelector(state => selectPage(state, placement.pageId));
  const hasOtherPages = useSelector(state => selectPages(state).length > 1);
  const actions = usePlacementActions(placement);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !isDateSheetOpen}
        onClose={onClose}
        title={t(`editor.kinds.${placement.kind}`)}
        subtitle={describePosition(t, page, placement)}
      >
        {placement.kind === 'text' && <TextEditor placement={placement} page={page} />}
        <AdjustmentPad placement={placement} page={page} actions={actions} />
        <ListGroup>
          {placement.kind === 'date' && (
            <ListRow
              label={t('editor.item.changeDate')}
              trailingIcon="calendar-edit"
              onPress={() => setIsDateSheetOpen(true)}
            />
          )}
          <ListRow
            label={t('editor.item.duplicate')}
            trailingIcon="content-copy"
            onPress={() => closeAndRun(actions.duplicateItem)}
          />
          {hasOtherPages && (
            <ListRow
              label={t('editor.item.repeat')}
              trailingIcon="file-multiple-outline"
              onPress={() => closeAndRun(actions.repeatItem)}
            />
          )}
          <ListRow
            label={t('common.delete')}
            trailingIcon="trash-can-outline"
            isDestructive
            onPress={() => closeAndRun(actions.removeItem)}
          />
        </ListGroup>
      </Sheet>
      {placement.kind === 'date' && (
        <DateSheet
          placement={placement}
          isOpen={isDateSheetOpen}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
}
