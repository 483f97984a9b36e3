import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context';
import { MIN_TOUCH_TARGET, RADIUS } from '../theme/tokens';
import { Touchable } from './touchable';

export const SWATCH_SIZE = 28;

/** One round color choice. children, if given, cover the color. */
export function ColorSwatch({ color, label, isSelected, children, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: color }]}>{children}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.paper },
  selectedRing: { borderWidth: 2.5, borderColor: colors.accent },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
}));
