import type { ScreenTable } from '@/navigation/types';

export interface MapsRoutes {
  OfflineMaps: undefined;
}

export const mapsScreens: ScreenTable<MapsRoutes> = {};
