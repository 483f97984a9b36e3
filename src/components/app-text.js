import { Text } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../theme/tokens';

const MAX_FONT_SCALE = 2;

/** variant is a key of TEXT_VARIANTS, color of the theme's colors and weight of FONT_FAMILIES. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
