import { useWindowDimensions } from 'react-native';
import { useContentStyle } from './screen';

/** Returns the width, in points, inside the margins of useContentStyle's column. */
export function useContentWidth() {
  const { maxWidth, paddingLeft, paddingRight } = useContentStyle();
  return Math.min(useWindowDimensions().width, maxWidth) - paddingLeft - paddingRight;
}
