import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context';

const TEXT_LINES = 'M56 46h38M56 58h66M56 69h66M56 80h52';
const SIGNATURE =
  'M56 117c7-3 16-19 18-24c1-4-3-2-4 4c-2 8-2 19 1 19c4 0 6-9 8-9s-1 9 2 9s6-9 8-9s-1 9 3 9' +
  'c6 0 13-19 10-20s-6 20 0 20c4 0 6-7 8-7s0 6 3 6s5-2 7-4M60 108c6-2 12-3 17-3';
const PEN_BODY = 'M-5-27l-2-24c0-9 3-17 7-17s7 8 7 17l-2 24z';
const PEN_NIB = 'M0 0l-8-14l4-10h8l4 10z';

export function SignedPageIllustration({ size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 180 180" fill="none" strokeLinecap="round">
        <Circle cx={90} cy={90} r={88} fill={colors.surfaceSelected} />
        <G transform="rotate(-5 90 90)">
          <Rect x={43} y={32} width={94} height={122} rx={9} fill={colors.paperInk} opacity={0.1} />
          <Rect x={42} y={28} width={94} height={122} rx={8} fill={colors.paper} />
          <Path d={TEXT_LINES} stroke={colors.paperRule} strokeWidth={4} />
          <Path
            d={SIGNATURE}
            stroke={colors.paperAccent}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
          <Path d="M55 125h68" stroke={colors.indicator} strokeWidth={2} />
        </G>
        <G transform="translate(123 107) rotate(40)">
          <Path d={PEN_BODY} fill={colors.primary} />
          <Path d={PEN_NIB} fill={colors.highlight} />
          <Path d="M0-2v-11" stroke={colors.onHighlight} strokeWidth={1} />
          <Circle cy={-14} r={1.8} fill={colors.onHighlight} />
        </G>
      </Svg>
    </View>
  );
}
