import type { ScreenTable } from '@/navigation/types';

export interface ReportsRoutes {
  Report: { workFileId?: string; visitId?: string } | undefined;
}

export const reportsScreens: ScreenTable<ReportsRoutes> = {};
