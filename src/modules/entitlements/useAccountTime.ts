import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { usePorts } from '@/ports/PortsContext';
import type { Account } from '@contracts/api/accounts';

import { getAccountTime } from './accountTime';

const UPDATE_INTERVAL_MS = 30_000;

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
