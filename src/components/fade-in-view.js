import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/tokens';

/** Fades in after delayMs. The delay runs on the UI thread, so busy JavaScript cannot extend it. */
export function FadeInView({ delayMs = 0, style, ...viewProps }) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withTiming(1, { duration: MOTION_DURATION_MS }), ReduceMotion.Never),
    );
  }, [delayMs, opacity]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
