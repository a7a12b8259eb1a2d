import type { Language } from '@/domain/languages';
import type { Translations } from '@/locales/en';
import automation from '@/locales/en/automation.json';
import common from '@/locales/en/common.json';

export type NativeTranslations = Pick<Translations, 'native' | 'presets'>;

export function readTranslations(_language: Language): NativeTranslations {
  return { native: automation.native, presets: common.presets };
}
