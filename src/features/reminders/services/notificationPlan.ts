import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { TFunction } from 'i18next';

import type { Database } from '@/database/createDatabase';
import type { Reminder } from '@/database/schema/reminders';
import { formatTime } from '@/i18n/dates';
import { describeCase, listOpenReminders } from '@/modules/reminders/agenda';
import type { Notifications, ScheduledNotification } from '@/ports/reminders';

const DAY_BEFORE_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };
/** Android keeps 50 of Notifee's triggers and iOS 64. Later ones are added as these fire. */
const MAX_SCHEDULED_COUNT = 48;

interface Trigger {
  reminder: Reminder;
  fireAt: Date;
}

export interface Presentation {
  t: TFunction<'reminders'>;
  /** Leaves out the title, court and case number. */
  hidesDetails: boolean;
}

export interface NotificationPlan {
  upcoming: ScheduledNotification[];
  /** Triggers whose time has passed but which the system may be about to deliver late. */
  elapsedIds: string[];
}

/** Every time at which a reminder notifies, past ones included, in order. */
export function listFireTimes({ kind, dueAt }: Pick<Reminder, 'kind' | 'dueAt'>): Date[] {
  return kind === 'hearing' ? [set(subDays(dueAt, 1), DAY_BEFORE_TIME), dueAt] : [dueAt];
}

function getTriggerId({ reminder, fireAt }: Trigger): string {
  return `${reminder.id}.${fireAt.getTime()}`;
}

function createNotification(
  { reminder, fireAt }: Trigger,
  { t, hidesDetails }: Presentation,
): ScheduledNotification {
  const textKey = fireAt < reminder.dueAt ? 'dayBefore' : reminder.kind;
  const summary = t(`notification.${textKey}`, { time: formatTime(reminder.dueAt) });
  const details = [reminder.title, describeCase(reminder)].filter(Boolean).join(' · ');
  return {
    id: getTriggerId({ reminder, fireAt }),
    reminderId: reminder.id,
    title: summary,
    body: hidesDetails ? t('notification.hidden') : details,
    fireAt,
    channelName: t('notification.channel'),
  };
}

export async function readNotificationPlan(
  database: Database,
  now: Date,
  presentation: Presentation,
): Promise<NotificationPlan> {
  const limit = MAX_SCHEDULED_COUNT;
  const openReminders = [
    ...(await listOpenReminders(database, { end: now, limit, isLatestFirst: true })),
    ...(await listOpenReminders(database, { start: now, limit })),
  ];
  const triggers = openReminders
    .flatMap(reminder => listFireTimes(reminder).map(fireAt => ({ reminder, fireAt })))
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
  return {
    upcoming: triggers
      .filter(({ fireAt }) => fireAt > now)
      .slice(0, limit)
      .map(trigger => createNotification(trigger, presentation)),
    elapsedIds: triggers.filter(({ fireAt }) => fireAt <= now).map(getTriggerId),
  };
}

/** Makes the system's triggers match the plan. */
export async function applyNotificationPlan(
  notifications: Notifications,
  { upcoming, elapsedIds }: NotificationPlan,
): Promise<void> {
  const validIds = new Set([...upcoming.map(({ id }) => id), ...elapsedIds]);
  for (const id of await notifications.listScheduledIds()) {
    if (!validIds.has(id)) await notifications.cancel(id);
  }
  // Listed triggers are set again too: a force stop clears the alarm but not Notifee's record.
  for (const notification of upcoming) await notifications.schedule(notification);
}
