import { LANGUAGES, type Language } from '@/domain/languages';
import { createFormatters } from './formatters';
import { i18n } from './i18n';
import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}|<\/?\w+>/g;

function flattenMessages(node: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(message: string) {
  return [...new Set(message.match(PLACEHOLDER_PATTERN))].sort();
}

const englishMessages = new Map(flattenMessages(TRANSLATIONS.en));

describe.each(LANGUAGES)('the %s translation', (language) => {
  const messages = flattenMessages(TRANSLATIONS[language]);
  const pluralRules = new Intl.PluralRules(language);

  it('has every key, with the plural forms of its language', () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );
    const translatedKeys = messages.filter(([, message]) => message.trim() !== '').map(([key]) => key);
    expect(translatedKeys.sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('keeps every placeholder and tag', () => {
    // A singular may spell out its number, unless it also serves other numbers.
    const isSingularOnlyForOne = [0, 21].every((count) => pluralRules.select(count) !== 'one');
    const mismatchedKeys = messages.filter(([key, message]) => {
      const isCompared = (placeholder: string) =>
        !(isSingularOnlyForOne && key.endsWith('_one') && placeholder.startsWith('{{count'));
      const expected = listPlaceholders(englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '');
      return expected.filter(isCompared).join() !== listPlaceholders(message).filter(isCompared).join();
    });
    expect(mismatchedKeys).toEqual([]);
  });
});

describe('formatting', () => {
  const getFormatters = (language: Language) => createFormatters(language, i18n.getFixedT(language));

  it('chooses among the Russian plural forms', () => {
    const texts = [1, 3, 5, 21].map((count) => i18n.t('common.pageCount', { count, lng: 'ru' }));
    expect(texts).toEqual(['1 страница', '3 страницы', '5 страниц', '21 страница']);
  });

  it.each([
    ['en', '4.2 MB'],
    ['de', '4,2 MB'],
    ['fr', '4,2 Mo'],
  ])('writes a size in the %s form', (language, expectedText) => {
    expect(getFormatters(language).formatSize(4_200_000)).toBe(expectedText.replace(' ', '\u00a0'));
  });

  it("writes an older date in the language's form", () => {
    expect(getFormatters('ja').formatRecentDate('2027-03-02T12:00:00', new Date('2027-04-01'))).toBe('3月2日');
  });

  it('never rounds a saving up to 100%', () => {
    expect(getFormatters('en').formatSizeChange(1000, 1)).toBe('-99%');
  });
});
