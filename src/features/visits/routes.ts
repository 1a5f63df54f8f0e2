import type { ScreenTable } from '@/navigation/types';

export interface VisitsRoutes {
  FieldVisit: { itemId?: string; workFileId?: string } | undefined;
}

export const visitsScreens: ScreenTable<VisitsRoutes> = {};
