import { matchLanguage } from './languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['sv-SE', 'fr-CA'], 'fr'],
  [['sv-SE'], 'en'],
])('matchLanguage maps the device languages %j to %s', (deviceTags, expectedLanguage) => {
  expect(matchLanguage(deviceTags)).toBe(expectedLanguage);
});
