import type { ScreenTable } from '@/navigation/types';

import { EditReminderScreen } from './screens/EditReminderScreen';
import { ReminderScreen } from './screens/ReminderScreen';
import { RemindersScreen } from './screens/RemindersScreen';

export interface RemindersRoutes {
  Reminders: undefined;
  /** Shows a reminder, or with no `reminderId`, the form for a new one. */
  Reminder: { reminderId?: string; workFileId?: string } | undefined;
  EditReminder: { reminderId: string };
}

export const remindersScreens: ScreenTable<RemindersRoutes> = {
  Reminders: () => RemindersScreen,
  Reminder: () => ReminderScreen,
  EditReminder: () => EditReminderScreen,
};
