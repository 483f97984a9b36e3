import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { ColorSwatches } from '../../components/color-swatches';
import { MAX_INK_WIDTH, MIN_INK_WIDTH } from '../../model/ink-styles';
import { useTheme } from '../../theme/theme-context';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';

export function InkControls({ ink, hasWidthSlider = true, onChange }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {!hasWidthSlider && (
        <AppText aria-hidden style={styles.label}>
          {t('signatures.color.title')}
        </AppText>
      )}
      <ColorSwatches color={ink.color} onChange={color => onChange({ ...ink, color })} />
      {hasWidthSlider && (
        <WidthSlider width={ink.width} onChange={width => onChange({ ...ink, width })} />
      )}
    </Card>
  );
}

function WidthSlider({ width, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The slider is uncontrolled: a value that follows the drag makes its thumb jitter.
  const [initialWidth] = useState(width);
  return (
    <Slider
      accessibilityLabel={t('signatures.pad.inkWidth')}
      value={initialWidth}
      minimumValue={MIN_INK_WIDTH}
      maximumValue={MAX_INK_WIDTH}
      step={0.25}
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.switchTrack}
      thumbTintColor={colors.accent}
      tapToSeek
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  label: { flex: 1, marginHorizontal: SPACING.md },
  slider: { flex: 1, height: MIN_TOUCH_TARGET, marginHorizontal: SPACING.md },
});
