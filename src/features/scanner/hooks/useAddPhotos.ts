import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorKind } from '@/domain/AppError';
import { useToast } from '@/hooks/useToast';
import type { Camera } from '@/modules/capture';
import { prepareJpeg } from '@/modules/photos';
import { type Services, useServices } from '@/modules/services';

import { addDraftPhoto, type ScanDestination } from '../services/scanDraft';

interface AddPhotosOptions {
  camera: Camera;
  destination: ScanDestination;
  replacedPath?: string;
  /** Called after a gallery import or a retake, which both end the capture. */
  onFinished(): void;
}

/** Adds every readable picture, and returns the names of the others. */
async function importFromGallery(
  services: Services,
  destination: ScanDestination,
  replacedPath?: string,
): Promise<{ addedCount: number; unreadableNames: string[] }> {
  const { files, pickers } = services.ports;
  const pickedFiles = await pickers.pickImages({ isMultiple: !replacedPath });
  const unreadableNames: string[] = [];
  for (const file of pickedFiles) {
    try {
      const jpegPath = await prepareJpeg(services, file.path);
      await addDraftPhoto(services, destination, path => files.move(jpegPath, path), replacedPath);
    } catch (error) {
      if (!hasErrorKind(error, 'imageUnreadable')) throw error;
      unreadableNames.push(file.name);
    }
  }
  return { addedCount: pickedFiles.length - unreadableNames.length, unreadableNames };
}

export function useAddPhotos({ camera, destination, replacedPath, onFinished }: AddPhotosOptions): {
  capturePhoto(): void;
  importPhotos(): void;
  isBusy: boolean;
} {
  const { t } = useTranslation('scanner');
  const services = useServices();
  const showToast = useToast();
  const capture = useMutation({
    mutationFn: () => addDraftPhoto(services, destination, camera.takePhoto, replacedPath),
    onSuccess: () => services.ports.haptics.trigger('tick'),
  });
  const galleryImport = useMutation({
    mutationFn: () => importFromGallery(services, destination, replacedPath),
    onSuccess: ({ unreadableNames }) => {
      if (unreadableNames.length === 0) return;
      showToast({
        message: t('capture.picturesSkipped', { names: unreadableNames.join(', ') }),
        isError: true,
      });
    },
  });
  return {
    capturePhoto: () =>
      capture.mutate(undefined, { onSuccess: () => replacedPath && onFinished() }),
    importPhotos: () =>
      galleryImport.mutate(undefined, {
        onSuccess: ({ addedCount }) => addedCount > 0 && onFinished(),
      }),
    isBusy: capture.isPending || galleryImport.isPending,
  };
}
