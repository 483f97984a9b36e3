import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { BUTTON_HEIGHT, MIN_TOUCH_TARGET, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceSelected', content: 'textPrimary' },
  danger: { fill: 'danger', content: 'surface' },
  onHeader: { fill: 'onHeader', content: 'header' },
  textOnHeader: { content: 'onHeader' },
  text: { content: 'accent' },
};

export function Button({
  label,
  caption,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={content} />}
      <View style={styles.labels}>
        <AppText
          variant={isCompact ? 'detail' : 'heading'}
          weight="semibold"
          color={content}
          align="center"
        >
          {label}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="label" color={content} align="center">
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.md },
  labels: { flexShrink: 1 },
});
