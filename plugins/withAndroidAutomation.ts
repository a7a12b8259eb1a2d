import path from 'node:path';
import { AndroidConfig, XML, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { APPLICATION_ID } from '@/constants/application';
import { ACTION_NAMES, type ActionName } from '@/domain/automation/actions';
import { PDF_MIME_TYPE } from '@/domain/pdf';
import { getTitleResourceName } from './withNativeStrings';

type ManifestActivity = AndroidConfig.Manifest.ManifestActivity;

const ACTION_ACTIVITY = 'app.slimleaf.automation.ActionActivity';
const SHORTCUT_ACTIVITY = 'app.slimleaf.automation.ShortcutActivity';
const SHORTCUTS_METADATA = { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' };
const INVISIBLE_ACTIVITY_ATTRIBUTES = {
  'android:exported': 'true',
  'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
} as const;
/** Recreating the action activity would drop its request, and it has no view that a change could affect. */
const CONFIGURATION_CHANGES =
  'density|fontScale|keyboard|keyboardHidden|layoutDirection|locale|mcc|mnc|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode';

const ASSISTANT_CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';
const SHORTCUT_INTENT_ATTRIBUTES = {
  'android:action': 'android.intent.action.VIEW',
  'android:targetPackage': APPLICATION_ID,
  'android:targetClass': SHORTCUT_ACTIVITY,
};

function createActivities(): ManifestActivity[] {
  const clipDataFilter = {
    action: ACTION_NAMES.map((name) => ({ $: { 'android:name': `${APPLICATION_ID}.action.${name}` } })),
    category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
  };
  const dataFilter = { ...clipDataFilter, data: [{ $: { 'android:mimeType': PDF_MIME_TYPE } }] };
  return [
    {
      $: {
        'android:name': ACTION_ACTIVITY,
        'android:configChanges': CONFIGURATION_CHANGES,
        ...INVISIBLE_ACTIVITY_ATTRIBUTES,
      },
      'intent-filter': [clipDataFilter, dataFilter],
    },
    {
      $: {
        'android:name': SHORTCUT_ACTIVITY,
        'android:taskAffinity': '',
        'android:excludeFromRecents': 'true',
        ...INVISIBLE_ACTIVITY_ATTRIBUTES,
      },
    },
  ];
}

function createShortcut(name: ActionName): XML.XMLObject {
  const title = `@string/${getTitleResourceName(name)}`;
  return {
    $: { 'android:shortcutId': name, 'android:shortcutShortLabel': title, 'android:icon': '@mipmap/ic_launcher' },
    intent: { $: SHORTCUT_INTENT_ATTRIBUTES, extra: { $: { 'android:name': 'feature', 'android:value': name } } },
    'capability-binding': {
      $: { 'android:key': ASSISTANT_CAPABILITY },
      'parameter-binding': { $: { 'android:key': 'feature', 'android:value': title } },
    },
  };
}

/** The assistant matches the spoken feature to a title, and sends that shortcut's ID in the `feature` extra. */
function createShortcutsXml(): XML.XMLObject {
  const parameter = { $: { 'android:name': 'feature', 'android:key': 'feature' } };
  return {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      capability: { $: { 'android:name': ASSISTANT_CAPABILITY }, intent: { $: SHORTCUT_INTENT_ATTRIBUTES, parameter } },
      shortcut: ACTION_NAMES.map(createShortcut),
    },
  };
}

const withActivities: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherActivities = (application.activity ?? []).filter(
      ({ $ }) => ![ACTION_ACTIVITY, SHORTCUT_ACTIVITY].includes($['android:name']),
    );
    application.activity = [...otherActivities, ...createActivities()];
    Object.assign(mainActivity, { 'meta-data': [{ $: SHORTCUTS_METADATA }] });
    return modConfig;
  });

const withShortcutsResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', 'shortcuts.xml'),
        xml: createShortcutsXml(),
      });
      return modConfig;
    },
  ]);

/** Declares the activities of `modules/automation`, and a launcher and assistant shortcut for each action. */
export const withAndroidAutomation: ConfigPlugin = (config) => withShortcutsResource(withActivities(config));
