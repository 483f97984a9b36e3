import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { createI18n, resolveLanguage } from '../i18n/create-i18n';
import { useServices } from '../services/services-context';
import { selectSettings } from '../state/settings-slice';
import { selectThemeChoice } from '../state/theme-preview-slice';
import { buildTheme } from '../theme/build-theme';
import { ThemeContext } from '../theme/theme-context';

/** Provides the theme and the language, which follow the device until the user chooses. */
export function PreferencesProvider({ children }) {
  const { localeProvider } = useServices();
  const settings = useSelector(selectSettings);
  const { themeId, accentColor } = useSelector(selectThemeChoice);
  const deviceColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const colorScheme = settings.colorScheme === 'system' ? deviceColorScheme : settings.colorScheme;
  const theme = useMemo(
    () => buildTheme({ colorScheme, themeId, accentColor }),
    [colorScheme, themeId, accentColor],
  );

  const language = resolveLanguage(settings.language, localeProvider.getLocale().languageCode);
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
}
