import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { usePorts } from '@/ports/PortsContext';

const CHECK_INTERVAL_MS = 30_000;

/** The start of the local day. It changes at midnight, also when that passes in the background. */
export function useToday(): Date {
  const { clock } = usePorts();
  const [todayMs, setTodayMs] = useState(() => startOfDay(clock.now()).getTime());
  useEffect(() => {
    const updateToday = (): void => setTodayMs(startOfDay(clock.now()).getTime());
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);
  return useMemo(() => new Date(todayMs), [todayMs]);
}
