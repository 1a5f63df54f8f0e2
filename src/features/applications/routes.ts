import type { ScreenTable } from '@/navigation/types';

import { ApplicationScreen } from './screens/ApplicationScreen';

export interface ApplicationsRoutes {
  Application: { applicationId?: string; workFileId?: string } | undefined;
}

export const applicationsScreens: ScreenTable<ApplicationsRoutes> = {
  Application: () => ApplicationScreen,
};
