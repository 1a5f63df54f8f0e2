import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';

import type { JobPortal } from './useJobPortal';

/** Returns the function that ends a recording. It asks first if there are steps to lose. */
export function useRecordingCancellation(
  { recorder, recording }: JobPortal,
  onCancelled: () => void,
): () => void {
  const { t } = useTranslation(['survey', 'common']);
  const confirm = useConfirm();
  const { mutate } = useMutation({
    mutationFn: async () => {
      const isConfirmed =
        recording.steps.length === 0 ||
        (await confirm({
          title: t('record.cancelTitle'),
          message: t('record.cancelMessage'),
          confirmLabel: t('common:discard'),
          cancelLabel: t('record.keepRecording'),
          isDestructive: true,
        }));
      if (!isConfirmed) return;
      await recorder.cancel();
      onCancelled();
    },
  });
  return () => mutate();
}
