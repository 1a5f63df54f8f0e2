import type { ReminderPorts } from '@/ports/reminders';
import type { PlatformPorts } from '@/ports/platform';

export function createReminderPorts(_platform: PlatformPorts): ReminderPorts {
  return {};
}
