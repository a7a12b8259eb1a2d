import automation from './automation.json';
import common from './common.json';
import compress from './compress.json';
import convert from './convert.json';
import desktop from './desktop.json';
import editor from './editor.json';
import home from './home.json';
import markup from './markup.json';
import scan from './scan.json';
import settings from './settings.json';
import sign from './sign.json';

export const ENGLISH_BUNDLES = [
  automation,
  common,
  compress,
  convert,
  desktop,
  editor,
  home,
  markup,
  scan,
  settings,
  sign,
];

export type Translations = typeof automation &
  typeof common &
  typeof compress &
  typeof convert &
  typeof desktop &
  typeof editor &
  typeof home &
  typeof markup &
  typeof scan &
  typeof settings &
  typeof sign;
