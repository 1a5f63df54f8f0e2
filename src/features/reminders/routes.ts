import type { ScreenTable } from '@/navigation/types';

import { EditReminderScreen } from './screens/EditReminderScreen';
import { ReminderScreen } from './screens/ReminderScreen';
import { RemindersScreen } from './screens/RemindersScreen';

/** A case as a court's page gave it. `dayMs` is the start of its next hearing's local day. */
interface NewHearing {
  title: string;
  caseRef: string;
  court: string;
  dayMs?: number;
}

export interface RemindersRoutes {
  Reminders: undefined;
  /** Shows a reminder, or with no `reminderId`, the form for a new one. */
  Reminder: { reminderId?: string; workFileId?: string; hearing?: NewHearing } | undefined;
  EditReminder: { reminderId: string };
}

export const remindersScreens: ScreenTable<RemindersRoutes> = {
  Reminders: () => RemindersScreen,
  Reminder: () => ReminderScreen,
  EditReminder: () => EditReminderScreen,
};
