import type { ScreenTable } from '@/navigation/types';

export interface RemindersRoutes {
  Reminders: undefined;
  Reminder: { reminderId?: string; workFileId?: string } | undefined;
}

export const remindersScreens: ScreenTable<RemindersRoutes> = {};
