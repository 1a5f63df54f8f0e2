import { Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';

import type { LocationFailure, LocationFix, LocationProvider } from '@/ports/location';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;
const FIX_INTERVAL_MS = 1000;
const START_TIMEOUT_MS = 5000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS,
  // Continues on GPS alone when network-assisted location is off.
  forceRequestLocation: true,
  // Android's settings dialog pauses the activity. A caller that restarts its watch on resume
  // would reopen the dialog after every refusal.
  showLocationDialog: false,
};

function getFailure({ code }: GeoError): LocationFailure {
  if (code === PERMISSION_DENIED) return 'permissionDenied';
  if (code === SETTINGS_NOT_SATISFIED) return 'servicesDisabled';
  // Android sends this code only when every provider is off; iOS sends it for a lost signal.
  if (code === POSITION_UNAVAILABLE && Platform.OS === 'android') return 'servicesDisabled';
  return 'unavailable';
}

function convertPosition({ coords, timestamp, mocked }: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
    isMocked: mocked ?? false,
  };
}

export const location: LocationProvider = {
  // On Android the library starts the receiver after an asynchronous settings check, and a watch
  // cleared before then leaves it on. An early stop therefore waits for an event or a timeout.
  watch(onFix, onFailure) {
    let isStarting = Platform.OS === 'android';
    let isStopped = false;
    let stopTimer: ReturnType<typeof setTimeout> | undefined;

    function clearWatch(): void {
      clearTimeout(stopTimer);
      Geolocation.clearWatch(watchId);
    }

    function handleEvent(notifyCaller: () => void): void {
      isStarting = false;
      if (isStopped) clearWatch();
      else notifyCaller();
    }

    const watchId = Geolocation.watchPosition(
      position => handleEvent(() => onFix(convertPosition(position))),
      error => handleEvent(() => onFailure(getFailure(error))),
      WATCH_OPTIONS,
    );

    return () => {
      // The library reuses a watch's id, so a second clear could end another watch.
      if (isStopped) return;
      isStopped = true;
      if (isStarting) stopTimer = setTimeout(clearWatch, START_TIMEOUT_MS);
      else clearWatch();
    };
  },
};
