import type { ScreenTable } from '@/navigation/types';

export interface ApplicationsRoutes {
  Application: { applicationId?: string; workFileId?: string } | undefined;
}

export const applicationsScreens: ScreenTable<ApplicationsRoutes> = {};
