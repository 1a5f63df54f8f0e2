import type { ReminderPorts } from '@/ports/reminders';
import type { PlatformPorts } from '@/ports/platform';

export function createFakeReminderPorts(_platform: PlatformPorts): ReminderPorts {
  return {};
}
