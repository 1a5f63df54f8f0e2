import type { ScreenTable } from '@/navigation/types';

import { AboutScreen } from './screens/AboutScreen';
import { LicensesScreen } from './screens/LicensesScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export interface SettingsRoutes {
  Profile: undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
}

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Profile: () => ProfileScreen,
  About: () => AboutScreen,
  Privacy: () => PrivacyScreen,
  Licenses: () => LicensesScreen,
};
