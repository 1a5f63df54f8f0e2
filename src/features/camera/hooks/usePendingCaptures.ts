import { useEffect } from 'react';

import { useServices } from '@/modules/services';

import { listPendingCaptureIds } from '../services/pendingCaptures';
import { useCaptureFinisher } from './useCaptureFinisher';

/** At launch, finishes the captures that a kill or a full disk interrupted. */
export function usePendingCaptures(): void {
  const services = useServices();
  const finishCapture = useCaptureFinisher();
  useEffect(() => {
    // The mutation reports each failure itself.
    void listPendingCaptureIds(services).then(ids =>
      Promise.allSettled(ids.map(id => finishCapture(id))),
    );
  }, [services, finishCapture]);
}
