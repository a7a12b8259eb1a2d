import type { Language } from '@/domain/languages';
import { TRANSLATIONS, type Translations } from '@/locales/translations';

export type NativeTranslations = Pick<Translations, 'native' | 'presets'>;

export function readTranslations(language: Language): NativeTranslations {
  return TRANSLATIONS[language];
}
