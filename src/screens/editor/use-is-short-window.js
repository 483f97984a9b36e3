import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 500;

/** A phone in landscape has so little height above its keyboard that bars must collapse. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
