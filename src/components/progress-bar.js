import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context';

/** fraction is between 0 and 1. */
export function ProgressBar({ fraction, label, style }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 5, alignSelf: 'stretch', overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.indicator },
}));
