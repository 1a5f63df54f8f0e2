import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorKind } from '@/domain/AppError';
import type { Camera } from '@/modules/capture';
import { useServices } from '@/modules/services';

import { type CaptureRecord, storeCapture } from '../services/pendingCaptures';
import { useCaptureFinisher } from './useCaptureFinisher';

export interface CaptureQueue {
  /** True only until the camera's file is durable. Stamping does not hold the shutter. */
  isCapturing: boolean;
  /** Captures that are on the disk but could not be saved as items. */
  unsavedCount: number;
  capture: (record: CaptureRecord) => void;
  retryUnsaved: () => void;
}

export function useCaptureQueue(camera: Camera): CaptureQueue {
  const services = useServices();
  const finishCapture = useCaptureFinisher();
  const [unsavedIds, setUnsavedIds] = useState<string[]>([]);

  function enqueue(captureId: string): void {
    finishCapture(captureId).catch(error => {
      if (!hasErrorKind(error, 'captureFailed')) setUnsavedIds(ids => [...ids, captureId]);
    });
  }

  const store = useMutation({
    mutationFn: (record: CaptureRecord) => storeCapture(services, record, camera.takePhoto),
    onSuccess: captureId => {
      services.ports.haptics.trigger('success');
      enqueue(captureId);
    },
  });

  return {
    isCapturing: store.isPending,
    unsavedCount: unsavedIds.length,
    capture: store.mutate,
    retryUnsaved: () => {
      setUnsavedIds([]);
      unsavedIds.forEach(enqueue);
    },
  };
}
