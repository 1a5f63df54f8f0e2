import type { ScreenTable } from '@/navigation/types';

export interface PassesRoutes {
  Passes: undefined;
  Pro: undefined;
}

export const passesScreens: ScreenTable<PassesRoutes> = {};
