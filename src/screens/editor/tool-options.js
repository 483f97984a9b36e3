import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ActionBar } from '../../components/action-bar';
import { AppText } from '../../components/app-text';
import { ColorSwatches } from '../../components/color-swatches';
import { getToolStyle } from '../../model/placement-tools';
import { rememberToolStyle, selectToolStyles } from '../../state/editor-placement-edits';
import { useTheme } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';

const MIN_SIZE_POINTS = 6;
const MAX_SIZE_POINTS = 36;

/** The color and size of the items that tool adds. */
export function ToolOptions({ tool }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { size, color } = getToolStyle(useSelector(selectToolStyles), tool);
  const [initialSize] = useState(size);

  return (
    <ActionBar testID="tool-options">
      <View style={styles.row}>
        <ColorSwatches
          color={color}
          onChange={value => dispatch(rememberToolStyle(tool, { color: value }))}
        />
        <Slider
          accessibilityLabel={t('editor.toolSize')}
          minimumValue={MIN_SIZE_POINTS}
          maximumValue={MAX_SIZE_POINTS}
          step={1}
          value={initialSize}
          onValueChange={value => dispatch(rememberToolStyle(tool, { size: value }))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.switchTrack}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <AppText
          variant="detail"
          weight="semibold"
          align="right"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.size}
        >
          {t('editor.sizeInPoints', { size: Math.round(size) })}
        </AppText>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
  size: { minWidth: MIN_TOUCH_TARGET },
});
