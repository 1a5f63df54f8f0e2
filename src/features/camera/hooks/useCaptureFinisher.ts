import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useImageFontLoader } from '@/modules/photos';
import { useServices } from '@/modules/services';

import { finishCapture } from '../services/pendingCaptures';

export const SAVE_PHOTO_MUTATION_KEY = ['savePhoto'];

/**
 * Returns the function that queues a stored capture for stamping. The queue outlives the screen,
 * and runs one capture at a time because each holds two full-size bitmaps.
 */
export function useCaptureFinisher(): (captureId: string) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const loadFonts = useImageFontLoader();
  return useMutation({
    mutationKey: SAVE_PHOTO_MUTATION_KEY,
    scope: { id: 'finishCapture' },
    // A finite value would poll on a timer for as long as a queued capture has no observer.
    gcTime: Infinity,
    mutationFn: async (captureId: string) =>
      finishCapture(services, captureId, {
        fonts: await loadFonts(),
        recoveredTitle: t('recoveredFile'),
      }),
  }).mutateAsync;
}

export function useIsSavingPhotos(): boolean {
  return useIsMutating({ mutationKey: SAVE_PHOTO_MUTATION_KEY }) > 0;
}
