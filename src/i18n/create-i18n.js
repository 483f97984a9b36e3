import { createInstance } from 'i18next';
import en from './en';
import es from './es';

export const LANGUAGES = ['en', 'es'];
const FALLBACK_LANGUAGE = 'en';

/** Returns the language to show. languageSetting is a member of LANGUAGES, or 'system'. */
export function resolveLanguage(languageSetting, deviceLanguageCode) {
  const language = languageSetting === 'system' ? deviceLanguageCode : languageSetting;
  return LANGUAGES.includes(language) ? language : FALLBACK_LANGUAGE;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders text literally, so HTML escaping would corrupt names such as O'Neil.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
