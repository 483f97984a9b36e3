import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Touchable } from './touchable';

/** options is a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText
            variant="detail"
            weight={option.value === value ? 'semibold' : 'regular'}
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.border },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 3,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.surface },
}));
