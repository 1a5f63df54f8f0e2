import type { ReactElement } from 'react';

import { useAccountSync } from '@/features/account/hooks/useAccountSync';
import { useAutomaticBackup } from '@/features/backup/hooks/useAutomaticBackup';
import { usePendingCaptures } from '@/features/camera/hooks/usePendingCaptures';
import { usePurchaseSync } from '@/features/passes/hooks/usePurchaseSync';
import { useReminderSync } from '@/features/reminders/hooks/useReminderSync';
import { useRecognitionQueue } from '@/features/scanner/hooks/useRecognitionQueue';
import { useShareLinks } from '@/features/shares/hooks/useShareLinks';
import { useInterruptedRecordings } from '@/features/voiceNotes/hooks/useInterruptedRecordings';
import { SharedFileReceiver } from '@/features/work/components/SharedFileReceiver';
import { useTrashExpiry } from '@/features/work/hooks/useTrashExpiry';

/** Work that runs for as long as the app is open, whichever screen is shown. */
export function BackgroundTasks(): ReactElement {
  useInterruptedRecordings();
  usePendingCaptures();
  useRecognitionQueue();
  useReminderSync();
  useAccountSync();
  usePurchaseSync();
  useAutomaticBackup();
  useShareLinks();
  useTrashExpiry();
  return <SharedFileReceiver />;
}
