import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsRecognitionPaused } from '@/modules/recognition/recognitionPause';
import { useRecognitionFailures } from '@/modules/recognition/useRecognitionFailures';
import { useServices } from '@/modules/services';

import { startRecognitionQueue, sweepPageImages } from '../services/recognitionQueue';

export const SAVE_SCAN_MUTATION_KEY = ['saveScan'];

/** Reads the text of saved scans in the background. Mounted once, for the whole app. */
export function useRecognitionQueue(): void {
  const services = useServices();
  // Adding pages and adding a text layer both replace a scan's file, so they never overlap.
  const isSavingScan = useIsMutating({ mutationKey: SAVE_SCAN_MUTATION_KEY }) > 0;
  const isPaused = useIsRecognitionPaused();
  const { errorsByItemId, addFailure } = useRecognitionFailures();
  const { mutate: sweepImages } = useMutation({ mutationFn: sweepPageImages });

  useEffect(() => sweepImages(services), [services, sweepImages]);
  useEffect(() => {
    if (isSavingScan || isPaused) return;
    return startRecognitionQueue(services, Object.keys(errorsByItemId), addFailure);
  }, [addFailure, errorsByItemId, isPaused, isSavingScan, services]);
}
