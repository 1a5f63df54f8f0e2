import { max } from 'date-fns/max';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { usePorts } from '@/ports/PortsContext';
import { type Account, getCurrentDevice } from '@contracts/api/accounts';

const UPDATE_INTERVAL_MS = 30_000;

/**
 * The phone's time, but never earlier than the server's time at the last refresh. A slow clock
 * therefore neither delays a period that has just started nor revives one that has ended.
 */
export function getAccountTime(account: Account | null | undefined, phoneTime: Date): Date {
  const serverTime = getCurrentDevice(account)?.lastSeen;
  return max([phoneTime, serverTime ?? phoneTime]);
}

/** Renders again as time passes, so that a period's end shows on an open screen. */
export function useAccountTime(account: Account | null | undefined): Date {
  const { clock } = usePorts();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', rerender);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return getAccountTime(account, clock.now());
}
