import { Platform } from 'react-native';
import Geolocation, { type GeoError } from 'react-native-geolocation-service';

import type { LocationFailure, LocationProvider } from '@/ports/location';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;
const FIX_INTERVAL_MS = 1000;

function getFailure({ code }: GeoError): LocationFailure {
  if (code === PERMISSION_DENIED) return 'permissionDenied';
  if (code === SETTINGS_NOT_SATISFIED) return 'servicesDisabled';
  // Android sends this code only when every provider is off; iOS sends it for a lost signal.
  if (code === POSITION_UNAVAILABLE && Platform.OS === 'android') return 'servicesDisabled';
  return 'unavailable';
}

export const location: LocationProvider = {
  watch(onFix, onFailure) {
    const watchId = Geolocation.watchPosition(
      ({ coords, timestamp, mocked }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestampMs: timestamp,
          isMocked: mocked ?? false,
        }),
      error => onFailure(getFailure(error)),
      {
        accuracy: { android: 'high', ios: 'best' },
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: FIX_INTERVAL_MS,
        fastestInterval: FIX_INTERVAL_MS,
        // Continues on GPS alone when network-assisted location is off.
        forceRequestLocation: true,
        // Android's settings dialog pauses the activity. A caller that restarts its watch on
        // resume would reopen the dialog after every refusal.
        showLocationDialog: false,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
