import type { ScreenTable } from '@/navigation/types';

import { VillageMapScreen } from './screens/VillageMapScreen';
import { VillageMapsScreen } from './screens/VillageMapsScreen';

export interface VillageMapsRoutes {
  VillageMaps: { workFileId?: string } | undefined;
  VillageMap: { overlayId: string; workFileId?: string };
}

export const villageMapsScreens: ScreenTable<VillageMapsRoutes> = {
  VillageMaps: () => VillageMapsScreen,
  VillageMap: () => VillageMapScreen,
};
