import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SelectionFrame } from '../../canvas/selection-frame';
import { ColorSwatches } from '../../components/color-swatches';
import { IconButton } from '../../components/icon-button';
import { focusPlacedText } from '../../state/editor-input-edits';
import { selectPages } from '../../state/editor-selectors';
import { createThemedStyles } from '../../theme/theme-context';
import { SPACING } from '../../theme/tokens';
import { DateSheet } from './date-sheet';
import { usePlacementActions } from './use-placement-actions';

function FormatBar({ placement, actions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasOtherPages = useSelector(state => selectPages(state).length > 1);
  return (
    <View role="toolbar" style={styles.bar} testID="format-bar">
      <IconButton icon="minus" label={t('editor.item.smaller')} onPress={actions.shrinkItem} />
      <IconButton icon="plus" label={t('editor.item.larger')} onPress={actions.enlargeItem} />
      <View style={styles.separator} />
      {placement.kind !== 'stamp' && (
        <>
          <ColorSwatches color={placement.color} onChange={actions.colorItem} />
          <View style={styles.separator} />
        </>
      )}
      <IconButton
        icon="content-copy"
        size={22}
        label={t('editor.item.duplicate')}
        onPress={actions.duplicateItem}
      />
      {hasOtherPages && (
        <IconButton
          icon="file-multiple-outline"
          size={22}
          label={t('editor.item.repeat')}
          onPress={actions.repeatItem}
        />
      )}
    </View>
  );
}

/** The handles and format bar of the selected placement. */
export function SelectionControls({ placement, dragResult }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const actions = usePlacementActions(placement);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  const editActionsByKind = {
    text: {
      icon: 'pencil-outline',
      label: t('editor.item.editText'),
      onPress: () => dispatch(focusPlacedText(placement)),
    },
    date: {
      icon: 'calendar-edit',
      label: t('editor.item.changeDate'),
      onPress: () => setIsDateSheetOpen(true),
    },
  };

  return (
    <>
      <SelectionFrame
        placement={placement}
        dragResult={dragResult}
        editAction={editActionsByKind[placement.kind]}
        onRemove={actions.removeItem}
      >
        <FormatBar placement={placement} actions={actions} />
      </SelectionFrame>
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

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', alignItems: 'center' },
  separator: {
    width: StyleSheet.hairlineWidth,
    height: SPACING.xl,
    backgroundColor: colors.border,
  },
}));
