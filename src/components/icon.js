import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../theme/theme-context';

/** A decorative Material Design icon. color is a key of the theme's colors. */
export function Icon({ name, size = 24, color = 'textPrimary', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
