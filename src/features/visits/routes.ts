import type { ScreenTable } from '@/navigation/types';

import { FieldVisitScreen } from './screens/FieldVisitScreen';

export interface VisitsRoutes {
  FieldVisit: { itemId?: string; workFileId?: string } | undefined;
}

export const visitsScreens: ScreenTable<VisitsRoutes> = { FieldVisit: () => FieldVisitScreen };
