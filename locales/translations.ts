import type { ErrorCode } from '@/domain/errors';
import type { Language } from '@/domain/languages';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import nl from './nl.json';
import ptBR from './pt-BR.json';
import ru from './ru.json';
import tr from './tr.json';
import zhHans from './zh-Hans.json';

/** The other languages have the same keys, apart from their plural forms. */
export type Translations = typeof en;

export const TRANSLATIONS = {
  de,
  en,
  es,
  fr,
  it,
  ja,
  ko,
  nl,
  'pt-BR': ptBR,
  ru,
  tr,
  'zh-Hans': zhHans,
} satisfies Record<Language, { errors: Record<ErrorCode, string> }>;
