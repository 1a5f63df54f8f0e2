import type { LatLng } from '@/domain/geometry/types';

export interface LocationFix extends LatLng {
  /** Horizontal radius of 68% confidence. */
  accuracyM: number;
  /** Reported by the receiver. It can disagree with the phone's clock and can be a cached value. */
  timestampMs: number;
  isMocked: boolean;
}

export type LocationFailure = 'servicesDisabled' | 'permissionDenied' | 'unavailable';

export interface LocationProvider {
  /** Delivers high-accuracy fixes about once a second, with no network. Returns the unsubscribe. */
  watch(
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): () => void;
}
