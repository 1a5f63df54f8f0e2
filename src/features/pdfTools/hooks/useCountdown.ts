import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useLatest } from '@/hooks/useLatest';
import { usePorts } from '@/ports/PortsContext';

const TICK_INTERVAL_MS = 200;

interface Countdown {
  start: () => void;
  /** Undefined until it is started, and again after the user has left the app. */
  remainingMs: number | undefined;
}

/** Calls `onFinish` once, and only if the app stayed in front for the whole duration. */
export function useCountdown(durationMs: number, onFinish: () => void): Countdown {
  const { clock } = usePorts();
  const [endMs, setEndMs] = useState<number>();
  const [remainingMs, setRemainingMs] = useState<number>();
  const onFinishRef = useLatest(onFinish);

  useEffect(() => {
    if (endMs === undefined) return;
    const timer = setInterval(() => {
      const newRemainingMs = Math.max(0, endMs - clock.now().getTime());
      setRemainingMs(newRemainingMs);
      if (newRemainingMs > 0) return;
      clearInterval(timer);
      onFinishRef.current();
    }, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'background') return;
      clearInterval(timer);
      setRemainingMs(undefined);
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, endMs, onFinishRef]);

  function start(): void {
    setEndMs(clock.now().getTime() + durationMs);
    setRemainingMs(durationMs);
  }
  return { start, remainingMs };
}
