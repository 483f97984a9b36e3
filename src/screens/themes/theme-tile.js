import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/touchable';
import { buildTheme } from '../../theme/build-theme';
import { useTheme } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';

/** A radio button that shows a theme as a miniature screen. */
export function ThemeTile({ themeId, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colorScheme, colors: currentColors } = useTheme();
  const { colors } = buildTheme({ colorScheme, themeId });
  const borderColor = isSelected ? currentColors.accent : currentColors.border;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.tile}>
      <View style={[styles.miniature, { borderColor }]}>
        <Svg width="100%" height="100%" viewBox="0 0 60 84" preserveAspectRatio="none">
          <Rect width={60} height={84} fill={colors.background} />
          <Rect width={60} height={22} fill={colors.header} />
          <Rect x={6} y={28} width={48} height={30} rx={5} fill={colors.surface} />
          <Rect x={11} y={35} width={24} height={5} rx={2.5} fill={colors.accent} />
          <Rect x={11} y={46} width={36} height={4} rx={2} fill={colors.border} />
          <Rect x={6} y={65} width={48} height={12} rx={6} fill={colors.primary} />
        </Svg>
      </View>
      <AppText
        variant="label"
        weight={isSelected ? 'bold' : 'medium'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t(`settings.themes.${themeId}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  miniature: {
    width: '88%',
    aspectRatio: 60 / 84,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
});
