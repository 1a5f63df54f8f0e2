import type { ScreenTable } from '@/navigation/types';

export interface MeasureRoutes {
  Measure: { itemId?: string; workFileId?: string } | undefined;
  Measurement: { itemId: string };
}

export const measureScreens: ScreenTable<MeasureRoutes> = {};
