import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { usePermission } from '@/hooks/usePermission';
import { useFreshFix } from '@/modules/location';
import type { LocationFailure, LocationFix } from '@/ports/location';

export type GpsState =
  | { status: 'off' | 'searching' }
  | { status: 'blocked'; reason: 'denied' | 'approximate'; openSettings: () => void }
  | { status: 'failed'; reason: LocationFailure; retry: () => void }
  | { status: 'fixed'; fix: LocationFix };

/** While `isRequested` and the screen is on top, asks for the permission and runs the receiver. */
export function useGps(isRequested: boolean): GpsState {
  const isActive = useIsFocused() && isRequested;
  const isInForeground = useIsInForeground();
  const { status, request, openSettings } = usePermission('location');
  // Android reports a refused permission as requestable again, which must not repeat the prompt.
  const [prompt, setPrompt] = useState<'unshown' | 'shown' | 'answered'>('unshown');
  const permission = status === 'requestable' && prompt === 'answered' ? 'denied' : status;
  const { fix, failure, retry } = useFreshFix(
    isActive && isInForeground && permission === 'granted',
  );

  useEffect(() => {
    if (!isActive || status !== 'requestable' || prompt !== 'unshown') return;
    setPrompt('shown');
    void request().finally(() => setPrompt('answered'));
  }, [isActive, status, prompt, request]);

  if (permission === 'denied' || permission === 'approximate') {
    return { status: 'blocked', reason: permission, openSettings };
  }
  if (!isActive) return { status: 'off' };
  if (failure) return { status: 'failed', reason: failure, retry };
  return fix ? { status: 'fixed', fix } : { status: 'searching' };
}

export function getFix(gps: GpsState): LocationFix | null {
  return gps.status === 'fixed' ? gps.fix : null;
}
