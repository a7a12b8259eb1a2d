// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';
import { withAndroidAutomation } from './plugins/withAndroidAutomation';
import { withIncomingFiles } from './plugins/withIncomingFiles';
import { withNativeStrings } from './plugins/withNativeStrings';

/** Adds to `app.json` what derives from the app's own tables: file types, actions and translations. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  return withPlugins(config as ExpoConfig, [withIncomingFiles, withAndroidAutomation, withNativeStrings]);
}
