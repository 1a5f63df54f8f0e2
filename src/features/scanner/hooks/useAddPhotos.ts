import { useMutation } from '@tanstack/react-query';

import { AppError, hasErrorKind } from '@/domain/AppError';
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

/** Adds every readable picture, and only then reports the damaged ones. Returns the number added. */
async function importFromGallery(
  services: Services,
  destination: ScanDestination,
  replacedPath?: string,
): Promise<number> {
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
  if (unreadableNames.length > 0) {
    const names = unreadableNames.join(', ');
    throw new AppError('scanPicturesSkipped', `Cannot decode ${names}.`, { names });
  }
  return pickedFiles.length;
}

export function useAddPhotos({ camera, destination, replacedPath, onFinished }: AddPhotosOptions): {
  capturePhoto(): void;
  importPhotos(): void;
  isBusy: boolean;
} {
  const services = useServices();
  const capture = useMutation({
    mutationFn: () => addDraftPhoto(services, destination, camera.takePhoto, replacedPath),
    onSuccess: () => services.ports.haptics.trigger('tick'),
  });
  const galleryImport = useMutation({
    mutationFn: () => importFromGallery(services, destination, replacedPath),
  });
  return {
    capturePhoto: () =>
      capture.mutate(undefined, { onSuccess: () => replacedPath && onFinished() }),
    importPhotos: () =>
      galleryImport.mutate(undefined, { onSuccess: addedCount => addedCount > 0 && onFinished() }),
    isBusy: capture.isPending || galleryImport.isPending,
  };
}
