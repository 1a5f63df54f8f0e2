import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/modules/services';

import { recoverRecognitionQueue, startRecognitionQueue } from '../services/recognitionQueue';

export const SAVE_SCAN_MUTATION_KEY = ['saveScan'];

/** Reads the text of saved scans in the background. Mounted once, for the whole app. */
export function useRecognitionQueue(): void {
  const services = useServices();
  // Adding pages and adding a text layer both replace a scan's file, so they never overlap.
  const isSavingScan = useIsMutating({ mutationKey: SAVE_SCAN_MUTATION_KEY }) > 0;
  const { mutate: recoverQueue } = useMutation({ mutationFn: recoverRecognitionQueue });

  useEffect(() => recoverQueue(services), [recoverQueue, services]);
  useEffect(
    () => (isSavingScan ? undefined : startRecognitionQueue(services)),
    [isSavingScan, services],
  );
}
