import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { haveSameLanguage } from '@/domain/languages';
import { createFormatters, type Formatters } from '@/locales/formatters';

const formattersByLanguage = new Map<string, Formatters>();

/** The device's region decides number and date formats when the device uses the app's language. */
function getLocaleTag(language: string): string {
  return getLocales().find(({ languageTag }) => haveSameLanguage(languageTag, language))?.languageTag ?? language;
}

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const { language } = i18n;
  const formatters =
    formattersByLanguage.get(language) ?? createFormatters(getLocaleTag(language), i18n.getFixedT(language));
  formattersByLanguage.set(language, formatters);
  return formatters;
}
