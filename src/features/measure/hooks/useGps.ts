import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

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
  const { status: permission, request, openSettings } = usePermission('location');
  const { fix, failure, retry } = useFreshFix(isActive && permission === 'granted');

  useEffect(() => {
    if (isActive && permission === 'requestable') void request();
  }, [isActive, permission, request]);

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
