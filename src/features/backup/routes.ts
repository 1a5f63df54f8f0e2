import type { ScreenTable } from '@/navigation/types';

export interface BackupRoutes {
  Backup: undefined;
}

export const backupScreens: ScreenTable<BackupRoutes> = {};
