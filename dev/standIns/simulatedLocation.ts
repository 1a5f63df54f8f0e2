import type { LatLng } from '@/domain/geometry/types';
import type { LocationFailure, LocationFix, LocationProvider } from '@/ports/location';
import type { Clock } from '@/ports/platform';

import { createSignal } from './createSignal';

export type SimulatedPosition = LatLng & Partial<Pick<LocationFix, 'accuracyM' | 'isMocked'>>;

export interface SimulatedLocation extends LocationProvider {
  /** Reports the position now and at every interval. Null stops the fixes. */
  setPosition(position: SimulatedPosition | null): void;
  /** Delivers one fix, by default dated now. */
  emitFix(fix: SimulatedPosition & Partial<LocationFix>): void;
  emitFailure(failure: LocationFailure): void;
  isWatched(): boolean;
}

export function createSimulatedLocation(clock: Clock, intervalMs: number): SimulatedLocation {
  const fixes = createSignal<LocationFix>();
  const failures = createSignal<LocationFailure>();
  let currentPosition: SimulatedPosition | null = null;
  let lastTimestampMs = 0;

  function createFix(fields: SimulatedPosition & Partial<LocationFix>): LocationFix {
    lastTimestampMs = Math.max(clock.now().getTime(), lastTimestampMs + 1);
    return { accuracyM: 3, isMocked: false, timestampMs: lastTimestampMs, ...fields };
  }

  return {
    watch: (onFix, onFailure) => {
      const timer = setInterval(
        () => currentPosition && onFix(createFix(currentPosition)),
        intervalMs,
      );
      const unsubscribers = [fixes.subscribe(onFix), failures.subscribe(onFailure)];
      return () => {
        clearInterval(timer);
        unsubscribers.forEach(unsubscribe => unsubscribe());
      };
    },
    setPosition: position => {
      currentPosition = position;
      if (position) fixes.emit(createFix(position));
    },
    emitFix: fields => fixes.emit(createFix(fields)),
    emitFailure: failures.emit,
    isWatched: () => fixes.getListenerCount() > 0,
  };
}
