import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { selectAll } from 'css-select';
import { parseDocument } from 'htmlparser2';
import plist from 'plist';
import { ACTION_NAMES } from '@/domain/automation/actions';
import { CONVERTIBLE_MIME_TYPES } from '@/domain/convert/formats';
import { LANGUAGES } from '@/domain/languages';
import { PROJECT_DIRECTORY } from '@/scripts/paths';
import { runCommand } from '@/testing/commands';
import { TRANSLATIONS } from '@/locales/translations';

const COPIED_ENTRIES = [
  'app.config.ts',
  'app.json',
  'package.json',
  'tsconfig.json',
  'assets',
  'constants',
  'domain',
  'locales',
  'modules',
  'plugins',
];
const PREBUILD_TIMEOUT_MS = 5 * 60_000;
const SWIFT_DIRECTORY = 'modules/automation/ios';
const ANDROID_DIRECTORY = 'android/app/src/main';

const projectCopy = mkdtempSync(path.join(tmpdir(), 'slimleaf-prebuild-'));
const readText = (relativePath: string) => readFileSync(path.resolve(projectCopy, relativePath), 'utf8');
const readInfoPlist = () => plist.parse(readText('ios/Slimleaf/Info.plist'));

function selectAttributes(filePath: string, selector: string, attributeName = 'android:name') {
  const elements = selectAll(selector, parseDocument(readText(filePath), { xmlMode: true }), { xmlMode: true });
  return elements.map((element) => element.attribs[attributeName]);
}

function selectInManifest(selector: string, attributeName?: string) {
  return selectAttributes(`${ANDROID_DIRECTORY}/AndroidManifest.xml`, selector, attributeName);
}

function listMimeTypes(action: string) {
  const filter = `intent-filter:has([android\\:name="android.intent.action.${action}"])`;
  return selectInManifest(`${filter} data[android\\:mimeType]`, 'android:mimeType');
}

/** Throws on a line that is not a valid entry. */
function readStringsFile(language: string, name: string) {
  const lines = readText(`ios/Slimleaf/Supporting/${language}.lproj/${name}.strings`).split('\n');
  const entries = lines.map((line) => /^(?:(\w+)|"(.+)") = (".*");$/.exec(line));
  return Object.fromEntries(entries.map(([, word, quotedKey, value]) => [word ?? quotedKey, JSON.parse(value)]));
}

async function runPackageCommand(name: string, args: string[]) {
  const { exitCode, stdout, stderr } = await runCommand(
    path.join(PROJECT_DIRECTORY, 'node_modules', '.bin', name),
    args,
  );
  if (exitCode !== 0) throw new Error(`${name} failed: ${stderr}`);
  return stdout;
}

beforeAll(async () => {
  for (const name of COPIED_ENTRIES) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(projectCopy, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(projectCopy, 'node_modules'));
  await runPackageCommand('expo', ['prebuild', projectCopy, '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectCopy, { recursive: true }));

describe('the Android project', () => {
  it('requests only the camera, the network and vibration', () => {
    expect(selectInManifest('uses-permission:not([tools\\:node="remove"])').sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('is excluded from cloud backup', () => {
    expect(selectInManifest('application', 'android:allowBackup')).toEqual(['false']);
  });

  it('opens PDFs and every convertible type', () => {
    expect(listMimeTypes('VIEW')).toEqual(['application/pdf', ...CONVERTIBLE_MIME_TYPES]);
  });

  it.each(['SEND', 'SEND_MULTIPLE'])('receives PDFs and photos through %s', (action) => {
    expect(listMimeTypes(action)).toEqual(expect.arrayContaining(['application/pdf', 'image/jpeg']));
  });

  it('exports an intent for each action', () => {
    const actions = selectInManifest('activity[android\\:name$=".ActionActivity"][android\\:exported="true"] action');
    expect([...new Set(actions)]).toEqual(ACTION_NAMES.map((name) => `app.slimleaf.action.${name}`));
  });

  it.each(['ActionActivity', 'ShortcutActivity'])('declares %s under the name of its Kotlin class', (className) => {
    const [qualifiedName] = selectInManifest(`activity[android\\:name$=".${className}"]`);
    const source = readText(`modules/automation/android/src/main/java/${qualifiedName.replaceAll('.', '/')}.kt`);
    expect(source).toContain(`class ${className} : Activity()`);
  });

  it('links the Kotlin module', async () => {
    const args = ['resolve', '--platform', 'android', '--json', '--project-root', projectCopy];
    expect(await runPackageCommand('expo-modules-autolinking', args)).toContain(
      'app.slimleaf.automation.SlimleafAutomation',
    );
  });

  it('attaches the shortcuts to the launcher activity', () => {
    expect(selectInManifest('activity[android\\:name=".MainActivity"] meta-data', 'android:resource')).toEqual([
      '@xml/shortcuts',
    ]);
  });

  it('binds a shortcut for each action to the assistant', () => {
    const shortcutsPath = `${ANDROID_DIRECTORY}/res/xml/shortcuts.xml`;
    expect(selectAttributes(shortcutsPath, 'shortcut:has(capability-binding)', 'android:shortcutId')).toEqual(
      ACTION_NAMES,
    );
  });

  it.each(['values', ...LANGUAGES.map((language) => `values-b+${language.replace('-', '+')}`)])(
    'has the shortcut titles in %s',
    (directoryName) => {
      const labels = selectAttributes(
        `${ANDROID_DIRECTORY}/res/xml/shortcuts.xml`,
        'shortcut',
        'android:shortcutShortLabel',
      );
      const names = selectAttributes(
        `${ANDROID_DIRECTORY}/res/${directoryName}/strings.xml`,
        'resources > string',
        'name',
      );
      expect(names.map((name) => `@string/${name}`)).toEqual(expect.arrayContaining(labels));
    },
  );
});

describe('the iOS project', () => {
  it('asks only for the camera and photos', () => {
    const { camera, photos } = TRANSLATIONS.en.native.permissions;
    const prompts = Object.entries(readInfoPlist()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(prompts)).toEqual({
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
      // A build phase of the development client removes its prompt from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('backs up the index together with the documents', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('opens PDFs and convertible types', () => {
    expect(readInfoPlist().CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual(
      expect.arrayContaining(['com.adobe.pdf', 'org.openxmlformats.wordprocessingml.document', 'public.heic']),
    );
  });

  it('compiles the Swift directory in the app target', () => {
    const nativeTargets = /Begin PBXNativeTarget.*End PBXNativeTarget/s.exec(
      readText('ios/Slimleaf.xcodeproj/project.pbxproj'),
    )[0];
    expect(/fileSystemSynchronizedGroups = \([^)]*/.exec(nativeTargets)[0]).toContain(SWIFT_DIRECTORY);
  });

  it.each(['InfoPlist', 'Localizable', 'AppShortcuts'])('bundles %s.strings for every language', (name) => {
    const resources = /Begin PBXResourcesBuildPhase.*End PBXResourcesBuildPhase/s.exec(
      readText('ios/Slimleaf.xcodeproj/project.pbxproj'),
    )[0];
    expect(resources.split(`${name}.strings in Resources`)).toHaveLength(LANGUAGES.length + 1);
  });

  it('has a translation key for every text that the Swift code displays', () => {
    const source = readdirSync(path.join(projectCopy, SWIFT_DIRECTORY))
      .filter((name) => name !== 'SlimleafAutomation.swift')
      .map((name) => readText(`${SWIFT_DIRECTORY}/${name}`).replace(/^\s*\/\/.*/gm, ''))
      .join('\n');
    const capitalizedLiterals = [...source.matchAll(/"([A-Z][^"]*)"/g)].map((match) => match[1]);
    const displayedKeys = capitalizedLiterals.map((text) => text.replace(/\\\([\\.$]+(\w+)\)/g, '$${$1}'));
    const keys = Object.keys({ ...readStringsFile('en', 'Localizable'), ...readStringsFile('en', 'AppShortcuts') });
    expect(displayedKeys).toContain('Merge PDFs with ${applicationName}');
    expect(displayedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  describe.each(LANGUAGES)('in %s', (language) => {
    const { native } = TRANSLATIONS[language];

    it('has the permission prompts', () => {
      expect(Object.values(readStringsFile(language, 'InfoPlist'))).toEqual([
        native.permissions.camera,
        native.permissions.photos,
      ]);
    });

    it('has the action titles', () => {
      expect(Object.values(readStringsFile(language, 'Localizable'))).toEqual(
        expect.arrayContaining(Object.values(native.titles)),
      );
    });

    it('names the app in each Siri phrase, as iOS requires', () => {
      const phrases = Object.values(readStringsFile(language, 'AppShortcuts'));
      expect(phrases).toEqual(ACTION_NAMES.map(() => expect.stringContaining('${applicationName}')));
    });
  });
});
