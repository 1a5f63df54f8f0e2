import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';

import { saveInterruptedRecordings } from '../services/recordingDrafts';

/** At launch, saves any recording that a kill or a flat battery cut short. */
export function useInterruptedRecordings(): void {
  const { t } = useTranslation('voiceNotes');
  const services = useServices();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationFn: () => saveInterruptedRecordings(services),
    onSuccess: savedItems => savedItems.length > 0 && showToast({ message: t('recovered') }),
  });
  useEffect(() => mutate(), [mutate]);
}
