import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { importPhoto } from '@/modules/photos';
import { useServices } from '@/modules/services';
import { attachItemsToVisit } from '@/modules/visits';

import { SAVE_PHOTO_MUTATION_KEY } from './useCaptureFinisher';
import type { CaptureTarget } from './useCaptureTarget';

/** Returns the function that adds gallery pictures to the target, unstamped. */
export function useGalleryImport({ workFileId, visitId }: CaptureTarget): () => void {
  const { t } = useTranslation('camera');
  const services = useServices();
  const showToast = useToast();

  async function importPickedImages(): Promise<number> {
    const files = await services.ports.pickers.pickImages({ isMultiple: true });
    const errors: unknown[] = [];
    for (const file of files) {
      try {
        const item = await importPhoto(services, file, workFileId);
        if (visitId) await attachItemsToVisit(services, visitId, [item.id]);
      } catch (error) {
        errors.push(error);
      }
    }
    // One damaged picture is reported only after the others are in.
    if (errors.length > 0) throw errors[0];
    return files.length;
  }

  const { mutate } = useMutation({
    mutationKey: SAVE_PHOTO_MUTATION_KEY,
    mutationFn: importPickedImages,
    onSuccess: count => count > 0 && showToast({ message: t('imported', { count }) }),
  });
  return () => mutate();
}
