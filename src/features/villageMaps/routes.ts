import type { ScreenTable } from '@/navigation/types';

export interface VillageMapsRoutes {
  VillageMap: { villageCode?: string; workFileId?: string } | undefined;
}

export const villageMapsScreens: ScreenTable<VillageMapsRoutes> = {};
