import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { ProBadge } from './badge';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** The row of ActionBarItem elements under a header. */
export function ActionBar({ children, style, ...viewProps }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right }, style]}>
      <View style={styles.row} {...viewProps}>
        {children}
      </View>
    </View>
  );
}

export function ActionBarItem({
  icon,
  label,
  isActive = false,
  hasProBadge = false,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} aria-selected={isActive} style={styles.item} {...touchableProps}>
      <View>
        <Icon name={icon} size={26} color="accent" />
        {hasProBadge && <ProBadge style={styles.badge} />}
      </View>
      <AppText
        variant="label"
        weight={isActive ? 'bold' : 'medium'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
      {isActive && <View style={styles.underline} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  row: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  item: {
    flex: 1,
    minWidth: MIN_TOUCH_TARGET,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: { position: 'absolute', top: -6, left: 14 },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: '16%',
    right: '16%',
    height: SPACING.xs,
    borderRadius: 2,
    backgroundColor: colors.indicator,
  },
}));
