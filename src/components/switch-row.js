import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/theme-context';
import { MOTION_DURATION_MS, RADIUS } from '../theme/tokens';
import { ListRow } from './list-row';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** A ListRow that is one switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.paper,
  },
}));
