import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';
import { TONES } from './tones';
import { Touchable } from './touchable';

/** An inline status message. action is an optional `{ label, onPress }`. */
export function Notice({ title, message, tone = 'info', icon = TONES[tone].icon, action, style }) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <View style={styles.body}>
        <Icon name={icon} size={20} color={content} />
        <View style={styles.text}>
          {Boolean(title) && (
            <AppText variant="detail" weight="semibold" color={content}>
              {title}
            </AppText>
          )}
          <AppText variant="detail" color={content}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="detail" weight="bold" color={content}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
  },
  body: {
    flexGrow: 1,
    flexBasis: '68%',
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  text: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
