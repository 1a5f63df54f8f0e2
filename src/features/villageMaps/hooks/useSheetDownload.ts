import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { MapOverlay } from '@/database/schema/maps';
import type { WorkFile } from '@/database/schema/workFiles';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { BhuNakshaClient } from '@/modules/portals';
import { useServices } from '@/modules/services';
import type { CodedVillage } from '@/modules/villages';
import { updateWorkFile } from '@/modules/workFiles';

import { downloadVillageMap, type SheetProgress } from '../services/downloadVillageMap';

export interface SheetDownload {
  isRunning: boolean;
  /** Null until the sheet's extent is known. */
  progress: SheetProgress | null;
  error: Error | null;
  start: (village: CodedVillage, onSuccess: (overlay: MapOverlay) => void) => void;
  /** Cancels a running download and clears an error. */
  reset: () => void;
}

/** A work file finds its map by village name, so `workFile` takes the downloaded village's name. */
export function useSheetDownload(
  request: BhuNakshaClient,
  workFile: WorkFile | null | undefined,
): SheetDownload {
  const services = useServices();
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<SheetProgress | null>(null);
  const mutation = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: async (village: CodedVillage) => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const options = { request, signal, onProgress: setProgress };
      const overlay = await downloadVillageMap(services, village, options);
      if (workFile && workFile.village !== village.name) {
        await updateWorkFile(services, workFile.id, { village: village.name });
      }
      return overlay;
    },
  });

  useWakeLock(mutation.isPending);
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    isRunning: mutation.isPending,
    progress,
    error: mutation.error,
    start: (village, onSuccess) => {
      setProgress(null);
      mutation.mutate(village, { onSuccess });
    },
    reset: () => {
      abortController.current?.abort();
      mutation.reset();
    },
  };
}
