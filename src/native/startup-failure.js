import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { createI18n, resolveLanguage } from '../i18n/create-i18n';
import { describeError } from '../i18n/describe-error';
import { buildTheme } from '../theme/build-theme';
import { ThemeContext } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';

// The user's settings cannot be read yet. The dark theme follows on from the navy launch screen.
const THEME = buildTheme({ colorScheme: 'dark' });

/** Explains why the services could not be created. */
export function StartupFailure({ error, languageCode, onRetry }) {
  const { t } = createI18n(resolveLanguage('system', languageCode));
  return (
    <ThemeContext value={THEME}>
      <StatusBar barStyle="light-content" />
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <EmptyState icon="alert-circle-outline" {...describeError(t, error)}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: THEME.colors.background },
  content: { flexGrow: 1, paddingVertical: SPACING.xxl },
});
