import type { ReminderPorts } from '@/ports/reminders';
import type { PlatformPorts } from '@/ports/platform';

export function createPreviewReminderPorts(_platform: PlatformPorts): ReminderPorts {
  return {};
}
