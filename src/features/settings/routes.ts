import type { ScreenTable } from '@/navigation/types';

export interface SettingsRoutes {
  Profile: undefined;
}

export const settingsScreens: ScreenTable<SettingsRoutes> = {};
