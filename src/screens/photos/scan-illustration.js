import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context';

const MAX_SIZE = 168;
const TEXT_LINES = 'M66 58h28M66 71h48M66 83h48M66 107h48M66 119h34';
const VIEWFINDER_CORNERS =
  'M38 48v-10a8 8 0 0 1 8-8h10M124 30h10a8 8 0 0 1 8 8v10' +
  'M142 132v10a8 8 0 0 1-8 8h-10M56 150h-10a8 8 0 0 1-8-8v-10';

export function ScanIllustration() {
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height / 5);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 180 180" fill="none" strokeLinecap="round">
        <Circle cx={90} cy={90} r={88} fill={colors.surfaceSelected} />
        <G transform="rotate(-5 90 90)">
          <Rect x={54} y={45} width={74} height={96} rx={7} fill={colors.paperInk} opacity={0.1} />
          <Rect x={53} y={42} width={74} height={96} rx={6} fill={colors.paper} />
          <Path d={TEXT_LINES} stroke={colors.paperRule} strokeWidth={4} />
        </G>
        <Path d={VIEWFINDER_CORNERS} stroke={colors.accent} strokeWidth={4} />
        <Path d="M34 95h112" stroke={colors.highlight} strokeWidth={3} />
      </Svg>
    </View>
  );
}
