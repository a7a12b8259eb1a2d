import { AboutScreen } from './AboutScreen';
import { LanguageScreen } from './LanguageScreen';
import { LicensesScreen } from './LicensesScreen';
import { TimeServerScreen } from './TimeServerScreen';

export const SETTINGS_SCREENS = {
  Language: LanguageScreen,
  TimeServer: TimeServerScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
};
