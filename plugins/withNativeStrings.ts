import path from 'node:path';
import { AndroidConfig, IOSConfig, withStringsXml, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { ACTION_NAMES, type ActionName } from '@/domain/automation/actions';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@/domain/languages';
import { TRANSLATIONS, type Translations } from '@/locales/translations';

type NativeTranslations = Pick<Translations, 'native' | 'presets'>;
type StringTable = Record<string, string>;
type GetStrings = (translations: NativeTranslations) => StringTable;

export function getTitleResourceName(name: ActionName): string {
  return `action_title_${name}`;
}

const getPermissionPrompts: GetStrings = ({ native }) => ({
  NSCameraUsageDescription: native.permissions.camera,
  NSPhotoLibraryUsageDescription: native.permissions.photos,
});

const getShortcutTitles: GetStrings = ({ native }) =>
  Object.fromEntries(ACTION_NAMES.map((name) => [getTitleResourceName(name), native.titles[name]]));

/** The groups of texts that the Swift code displays, by the file in which iOS looks them up. */
const INTENT_STRING_GROUPS: Record<string, GetStrings[]> = {
  'Localizable.strings': [
    ({ native }) => native.titles,
    ({ native }) => native.descriptions,
    ({ native }) => native.summaries,
    ({ native }) => native.parameters,
    ({ native }) => ({ startTimeout: native.startTimeout }),
    ({ presets }) => presets,
  ],
  'AppShortcuts.strings': [({ native }) => native.siriPhrases],
};

function mapLanguages<Value>(getValue: (translations: NativeTranslations) => Value): Record<string, Value> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, getValue(TRANSLATIONS[language])]));
}

/** Expo puts a localized value between double quotes without escaping it, and writes a key as it is. */
function escapeQuotes(text: string): string {
  return text.replace(/["\\]/g, '\\$&');
}

function escapeValues(table: StringTable): StringTable {
  return Object.fromEntries(Object.entries(table).map(([key, text]) => [key, escapeQuotes(text)]));
}

/** App Intents write the placeholder `{{file}}` as `${file}`. */
function formatIntentText(text: string): string {
  return escapeQuotes(text).replace(/\{\{(\w+)\}\}/g, (_match, name) => `\${${name}}`);
}

/** The key of each entry is its English text, as it appears in the Swift code. */
function createIntentTable(groups: GetStrings[], translations: NativeTranslations): StringTable {
  const entries = groups.flatMap((getStrings) =>
    Object.entries(getStrings(TRANSLATIONS[DEFAULT_LANGUAGE])).map(([key, englishText]) => [
      `"${formatIntentText(englishText)}"`,
      formatIntentText(getStrings(translations)[key]),
    ]),
  );
  return Object.fromEntries(entries);
}

const withIntentStrings: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    for (const [fileName, groups] of Object.entries(INTENT_STRING_GROUPS)) {
      modConfig.modResults = await IOSConfig.Locales.writeStringsFile({
        fileName,
        projectName,
        project: modConfig.modResults,
        supportingDirectory: path.join(platformProjectRoot, projectName, 'Supporting'),
        localesMap: mapLanguages((translations) => createIntentTable(groups, translations)),
      });
    }
    return modConfig;
  });

const withDefaultAndroidStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(getShortcutTitles(TRANSLATIONS[DEFAULT_LANGUAGE])).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

const withLocales: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, ...getPermissionPrompts(TRANSLATIONS[DEFAULT_LANGUAGE]) },
  },
  locales: mapLanguages((translations) => ({
    ios: escapeValues(getPermissionPrompts(translations)),
    android: escapeValues(getShortcutTitles(translations)),
  })),
  plugins: [...(config.plugins ?? []), ['expo-localization', { supportedLocales: LANGUAGES }]],
});

/** Writes the texts that the system shows for the app, in every language: permission prompts, actions and phrases. */
export const withNativeStrings: ConfigPlugin = (config) =>
  withIntentStrings(withDefaultAndroidStrings(withLocales(config)));
