// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@/domain/languages';
import { TRANSLATIONS, type Translations } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: TRANSLATIONS[language] }])),
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
