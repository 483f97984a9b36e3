import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme-context';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { TONES } from './tones';

export function Badge({ label, tone = 'info' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="label" weight="semibold" color={content}>
        {label}
      </AppText>
    </View>
  );
}

export function ProBadge({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.proBadge, style]}>
      <AppText weight="bold" color="onHighlight" allowFontScaling={false} style={styles.proLabel}>
        {t('common.pro')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: { borderRadius: RADIUS.small, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  proBadge: { width: 28, alignItems: 'center', borderRadius: 4, backgroundColor: colors.highlight },
  proLabel: { fontSize: 10, lineHeight: 14 },
}));
