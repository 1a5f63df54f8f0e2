import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { averageFixes } from '@/domain/location/averageFixes';
import type { Corner } from '@/domain/measurement/plot';
import { useLatest } from '@/hooks/useLatest';
import { useToast } from '@/hooks/useToast';
import type { LocationFix } from '@/ports/location';
import { usePorts } from '@/ports/PortsContext';

export const FIX_COUNT_PER_CORNER = 5;

export interface CornerRecorder {
  /** The number of fixes collected so far, or null when not recording. */
  sampleCount: number | null;
  start(): void;
  cancel(): void;
}

interface Recording {
  samples: LocationFix[];
  lastFix: LocationFix;
}

/**
 * Averages the fixes that arrive after the tap; an earlier one may be from the walk to the corner.
 * `fix` becoming null ends the recording with a message.
 */
export function useCornerRecorder(
  fix: LocationFix | null,
  onRecorded: (corner: Corner) => void,
): CornerRecorder {
  const { t } = useTranslation('measure');
  const { haptics } = usePorts();
  const showToast = useToast();
  const onRecordedRef = useLatest(onRecorded);
  const [recording, setRecording] = useState<Recording | null>(null);

  useEffect(() => {
    if (!recording || fix === recording.lastFix) return;
    if (!fix) {
      setRecording(null);
      haptics.trigger('warning');
      showToast({ message: t('gps.lost'), isError: true });
      return;
    }
    const samples = [...recording.samples, fix];
    if (samples.length < FIX_COUNT_PER_CORNER) {
      setRecording({ samples, lastFix: fix });
      return;
    }
    setRecording(null);
    const { lat, lng, accuracyM, isMocked } = averageFixes(samples);
    onRecordedRef.current({ lat, lng, acc: accuracyM, isMocked });
  }, [fix, recording, haptics, onRecordedRef, showToast, t]);

  return {
    sampleCount: recording?.samples.length ?? null,
    start: () => {
      haptics.trigger('tick');
      setRecording(fix && { samples: [], lastFix: fix });
    },
    cancel: useCallback(() => setRecording(null), []),
  };
}
