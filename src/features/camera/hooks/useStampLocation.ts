import { useEffect } from 'react';

import { usePermission } from '@/hooks/usePermission';
import { type FreshFix, useFreshFix } from '@/modules/location';

export interface StampLocation extends FreshFix {
  /** Photos have no stamp at all while this is true. */
  isDenied: boolean;
  isApproximate: boolean;
  openSettings: () => void;
}

/** Asks for the location permission, and runs the receiver while `isActive`. */
export function useStampLocation(isActive: boolean): StampLocation {
  const { status, request, openSettings } = usePermission('location');
  const isApproximate = status === 'approximate';
  const freshFix = useFreshFix(isActive && (status === 'granted' || isApproximate));

  useEffect(() => {
    if (status === 'requestable') void request();
  }, [status, request]);

  const isDenied = status === 'denied' || freshFix.failure === 'permissionDenied';
  return { ...freshFix, isDenied, isApproximate, openSettings };
}
