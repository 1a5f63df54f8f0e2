import { useEffect, useState } from 'react';

import { useLatest } from '@/hooks/useLatest';
import { usePorts } from '@/ports/PortsContext';

export interface Countdown {
  /** Null while it is not running. */
  remainingSeconds: number | null;
  start: (seconds: number) => void;
  cancel: () => void;
}

/** Ticks once a second with a haptic pulse. It is cancelled when `isEnabled` turns false. */
export function useCountdown(isEnabled: boolean, onComplete: () => void): Countdown {
  const { haptics } = usePorts();
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const onCompleteRef = useLatest(onComplete);

  useEffect(() => {
    if (remainingSeconds === null) return;
    if (!isEnabled) return setRemainingSeconds(null);
    haptics.trigger('tick');
    const timer = setTimeout(() => {
      const isComplete = remainingSeconds === 1;
      setRemainingSeconds(isComplete ? null : remainingSeconds - 1);
      if (isComplete) onCompleteRef.current();
    }, 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds, isEnabled, haptics, onCompleteRef]);

  return { remainingSeconds, start: setRemainingSeconds, cancel: () => setRemainingSeconds(null) };
}
