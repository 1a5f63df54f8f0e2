import type { PlatformPorts } from '@/ports/platform';
import type { Notifications, ReminderPorts, ScheduledNotification } from '@/ports/reminders';

const POLL_INTERVAL_MS = 5000;

/** Shows each due notification as a browser prompt; accepting it is a tap. */
function createPromptNotifications({ clock }: PlatformPorts): Notifications {
  const scheduled = new Map<string, ScheduledNotification>();
  return {
    schedule: async notification => void scheduled.set(notification.id, notification),
    listScheduledIds: async () => [...scheduled.keys()],
    cancel: async id => void scheduled.delete(id),
    subscribeToPresses(onPress) {
      const timer = setInterval(() => {
        for (const { id, reminderId, title, body, fireAt } of scheduled.values()) {
          if (fireAt > clock.now()) continue;
          scheduled.delete(id);
          if (window.confirm(`${title}\n${body}`)) onPress(reminderId);
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    registerBackgroundHandler: () => undefined,
    canScheduleExactAlarms: async () => true,
    openExactAlarmSettings: async () => window.alert('A phone opens its alarm settings here.'),
    // One of the makes that get battery guidance, so that the preview shows it.
    getManufacturer: () => 'Xiaomi',
    openBatterySettings: async () => window.alert('A phone opens its battery settings here.'),
  };
}

export function createPreviewReminderPorts(platform: PlatformPorts): ReminderPorts {
  return {
    notifications: createPromptNotifications(platform),
    widgets: { update: async () => undefined, registerContentLoader: () => undefined },
  };
}
