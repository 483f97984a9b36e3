import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/card';
import { ColorSwatches } from '../../components/color-swatches';
import { IconButton } from '../../components/icon-button';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { SegmentedControl } from '../../components/segmented-control';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { isBoxOnPage } from '../../page-layout/box-geometry';
import { enterPlacedText } from '../../state/editor-input-edits';
import { selectPage, selectPages } from '../../state/editor-selectors';
import { SPACING } from '../../theme/tokens';
import { DateSheet } from '../editor/date-sheet';
import { describeTextProblem } from '../editor/describe-text-problem';
import { getKeyboardProps } from '../editor/text-input-options';
import { usePlacementActions } from '../editor/use-placement-actions';
import { ItemCloseUp } from './item-close-up';
import { describePosition } from './item-rows';

const STEPS = { large: { points: 20, degrees: 45 }, small: { points: 2, degrees: 5 } };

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

/** A screen reader speaks a button's value when it changes, so each button reports its effect. */
function AdjustmentPad({ placement, page, actions }) {
  const { t } = useTranslation();
  const [stepName, setStepName] = useState('large');
  const { points, degrees } = STEPS[stepName];
  const position = describePosition(t, page, placement);
  const size = t('editor.fields.size', {
    width: Math.round(placement.width),
    height: Math.round(placement.height),
    degrees: Math.round(placement.rotationDeg),
  });

  const renderMove = (icon, labelKey, x, y) => (
    <IconButton
      icon={icon}
      label={t(`editor.fields.${labelKey}`)}
      aria-valuetext={position}
      onPress={() => actions.moveItem({ x, y })}
    />
  );
  const renderRotate = (icon, labelKey, angle) => (
    <IconButton
      icon={icon}
      label={t(`editor.fields.${labelKey}`)}
      aria-valuetext={size}
      isDisabled={placement.kind === 'detected'}
      onPress={() => actions.rotateItem(angle)}
    />
  );

  return (
    <>
      <Card style={styles.padCard}>
        <ItemCloseUp placement={placement} page={page} />
        <View>
          <View style={styles.padRow}>
            {renderRotate('rotate-left', 'rotateLeft', -degrees)}
            {renderMove('arrow-up', 'moveUp', 0, -points)}
            {renderRotate('rotate-right', 'rotateRight', degrees)}
          </View>
          <View style={styles.padRow}>
            {renderMove('arrow-left', 'moveLeft', -points, 0)}
            {renderMove('arrow-right', 'moveRight', points, 0)}
          </View>
          <View style={styles.padRow}>
            <IconButton
              icon="minus"
              label={t('editor.item.smaller')}
              aria-valuetext={size}
              onPress={actions.shrinkItem}
            />
            {renderMove('arrow-down', 'moveDown', 0, points)}
            <IconButton
              icon="plus"
              label={t('editor.item.larger')}
              aria-valuetext={size}
              onPress={actions.enlargeItem}
            />
          </View>
          {placement.kind !== 'stamp' && (
            <ColorSwatches color={placement.color} onChange={actions.colorItem} />
          )}
        </View>
      </Card>
      <SegmentedControl
        label={t('editor.fields.step')}
        options={Object.keys(STEPS).map(value => ({
          value,
          label: t(`editor.fields.steps.${value}`),
        }))}
        value={stepName}
        onChange={setStepName}
      />
    </>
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

const styles = StyleSheet.create({
  padCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  padRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
