import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';

/** An empty, no-results or error state. illustration replaces icon; children are its buttons. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration ?? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={48} color="accent" />
        </View>
      )}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  iconCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceSelected,
  },
  title: { marginTop: SPACING.md },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
}));
