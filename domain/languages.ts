/** Each language in its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  nl: 'Nederlands',
  ru: 'Русский',
  tr: 'Türkçe',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

export function haveSameLanguage(firstTag: string, secondTag: string): boolean {
  return firstTag.split('-')[0] === secondTag.split('-')[0];
}

/** Returns the first language that the app has among the device's BCP 47 tags, which are in order of preference. */
export function matchLanguage(deviceTags: string[]): Language {
  const matches = deviceTags.map((tag) => LANGUAGES.find((language) => haveSameLanguage(language, tag)));
  return matches.find(Boolean) ?? DEFAULT_LANGUAGE;
}
