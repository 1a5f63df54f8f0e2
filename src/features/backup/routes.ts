import type { ScreenTable } from '@/navigation/types';

import { BackupScreen } from './screens/BackupScreen';

export interface BackupRoutes {
  Backup: undefined;
}

export const backupScreens: ScreenTable<BackupRoutes> = { Backup: () => BackupScreen };
