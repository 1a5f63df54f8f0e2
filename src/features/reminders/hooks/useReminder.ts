import type { UseQueryResult } from '@tanstack/react-query';

import { type Reminder, reminders } from '@/database/schema/reminders';
import { listSeries, readReminder } from '@/modules/reminders';
import { useDatabaseQuery } from '@/modules/services';

export interface ReminderWithSeries {
  reminder: Reminder;
  /** Every date of the same case, this one included, the latest first. */
  series: Reminder[];
}

export function useReminder(reminderId: string): UseQueryResult<ReminderWithSeries> {
  return useDatabaseQuery({
    key: ['reminder', reminderId],
    tables: [reminders],
    read: async ({ database }) => {
      const reminder = await readReminder(database, reminderId);
      return { reminder, series: await listSeries(database, reminder.seriesId) };
    },
  });
}
