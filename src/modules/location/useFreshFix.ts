import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { hasFixExpired, MAX_FIX_AGE_MS } from '@/domain/location/freshness';
import type { LocationFailure, LocationFix } from '@/ports/location';
import { usePorts } from '@/ports/PortsContext';

import { watchLiveFixes } from './watchLiveFixes';

export interface FreshFix {
  /** Null until a live fix arrives, and again when none has arrived for `MAX_FIX_AGE_MS`. */
  fix: LocationFix | null;
  failure: LocationFailure | null;
  /** The fix at this instant. Call it in a tap handler, where the rendered `fix` can be stale. */
  readFix(): LocationFix | null;
  /** Restarts the receiver after a failure. */
  retry(): void;
}

/** Runs the receiver while `isEnabled`. The caller obtains the location permission first. */
export function useFreshFix(isEnabled: boolean): FreshFix {
  const { location, clock } = usePorts();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const latestRef = useRef<{ fix: LocationFix; receivedAtMs: number } | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;

    function reset(nextFailure: LocationFailure | null): void {
      clearTimeout(expiryTimer);
      latestRef.current = null;
      setFix(null);
      setFailure(nextFailure);
    }

    function handleFix(liveFix: LocationFix, receivedAtMs: number): void {
      reset(null);
      latestRef.current = { fix: liveFix, receivedAtMs };
      setFix(liveFix);
      expiryTimer = setTimeout(() => reset(null), MAX_FIX_AGE_MS);
    }

    const stopWatching = watchLiveFixes({ location, clock }, handleFix, reset);
    return () => {
      stopWatching();
      reset(null);
    };
  }, [isEnabled, attemptCount, location, clock]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);

  // The user may have switched location on in the system settings.
  useEffect(() => {
    if (!failure) return;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') retry();
    });
    return () => subscription.remove();
  }, [failure, retry]);

  const readFix = useCallback(() => {
    const latest = latestRef.current;
    return latest && !hasFixExpired(latest.receivedAtMs, clock.now().getTime()) ? latest.fix : null;
  }, [clock]);

  return { fix, failure, readFix, retry };
}
