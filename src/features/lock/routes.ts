import type { ScreenTable } from '@/navigation/types';

export interface LockRoutes {
  LockSettings: undefined;
}

export const lockScreens: ScreenTable<LockRoutes> = {};
