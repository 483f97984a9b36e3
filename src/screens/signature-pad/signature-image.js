import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Draws outline (`{ path, width, height }`) centered, as large as style's box allows. */
export function SignatureImage({ outline, color, style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${outline.width} ${outline.height}`}>
        <Path d={outline.path} fill={color} />
      </Svg>
    </View>
  );
}
