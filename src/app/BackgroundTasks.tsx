import type { ReactElement } from 'react';

import { usePendingCaptures } from '@/features/camera/hooks/usePendingCaptures';
import { useReminderSync } from '@/features/reminders/hooks/useReminderSync';
import { useRecognitionQueue } from '@/features/scanner/hooks/useRecognitionQueue';
import { useInterruptedRecordings } from '@/features/voiceNotes/hooks/useInterruptedRecordings';
import { SharedFileReceiver } from '@/features/work/components/SharedFileReceiver';
import { useTrashExpiry } from '@/features/work/hooks/useTrashExpiry';

/** Work that runs for as long as the app is open, whichever screen is shown. */
export function BackgroundTasks(): ReactElement {
  useInterruptedRecordings();
  usePendingCaptures();
  useRecognitionQueue();
  useReminderSync();
  useTrashExpiry();
  return <SharedFileReceiver />;
}
