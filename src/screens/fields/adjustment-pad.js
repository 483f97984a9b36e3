import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { ColorSwatches } from '../../components/color-swatches';
import { IconButton } from '../../components/icon-button';
import { SegmentedControl } from '../../components/segmented-control';
import { SPACING } from '../../theme/tokens';
import { describePosition } from './describe-position';
import { ItemCloseUp } from './item-close-up';

const STEPS = { large: { points: 20, degrees: 45 }, small: { points: 2, degrees: 5 } };

/** A screen reader speaks a button's value when it changes, so each button reports its effect. */
export function AdjustmentPad({ placement, page, actions }) {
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

const styles = StyleSheet.create({
  padCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  padRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
