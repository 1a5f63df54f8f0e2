import type { PlatformPorts } from '@/ports/platform';
import type { ReminderPorts } from '@/ports/reminders';

import { createNotifications } from './notifications';
import { widgets } from './widgets';

export function createReminderPorts(_platform: PlatformPorts): ReminderPorts {
  return { notifications: createNotifications(), widgets };
}
