import type { ReactElement } from 'react';

import { usePendingCaptures } from '@/features/camera/hooks/usePendingCaptures';
import { useReminderSync } from '@/features/reminders/hooks/useReminderSync';
import { useRecognitionQueue } from '@/features/scanner/hooks/useRecognitionQueue';
import { useInterruptedRecordings } from '@/features/voiceNotes/hooks/useInterruptedRecordings';

/** Work that runs for as long as the app is open, whichever screen is shown. */
export function BackgroundTasks(): ReactElement | null {
  useInterruptedRecordings();
  usePendingCaptures();
  useRecognitionQueue();
  useReminderSync();
  return null;
}
