import { type FixArrival, isLiveFix } from '@/domain/location/freshness';
import type { LocationFailure, LocationFix } from '@/ports/location';
import type { Ports } from '@/ports/types';

/** Watches the receiver and drops cached and repeated fixes. Returns the unsubscribe. */
export function watchLiveFixes(
  { location, clock }: Pick<Ports, 'location' | 'clock'>,
  onFix: (fix: LocationFix, receivedAtMs: number) => void,
  onFailure: (failure: LocationFailure) => void,
): () => void {
  let previousArrival: FixArrival | null = null;
  return location.watch(fix => {
    const arrival = { timestampMs: fix.timestampMs, receivedAtMs: clock.now().getTime() };
    const isLive = isLiveFix(arrival, previousArrival);
    previousArrival = arrival;
    if (isLive) onFix(fix, arrival.receivedAtMs);
  }, onFailure);
}
