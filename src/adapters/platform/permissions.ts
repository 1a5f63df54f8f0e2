import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  type PermissionStatus as LibraryStatus,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '@/ports/permissions';

const { ANDROID, IOS } = PERMISSIONS;

// The library's `denied` means "not granted yet". Android reports `blocked` only after a request.
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

async function resolveAndroidLocation(shouldPrompt: boolean): Promise<PermissionStatus> {
  // Android 12 and later ignore a request for precise location that omits approximate location.
  const names = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  const statuses = await (shouldPrompt ? requestMultiple(names) : checkMultiple(names));
  const preciseStatus = STATUSES[statuses[ANDROID.ACCESS_FINE_LOCATION]];
  const hasApproximate = statuses[ANDROID.ACCESS_COARSE_LOCATION] === 'granted';
  return preciseStatus !== 'granted' && hasApproximate ? 'approximate' : preciseStatus;
}

async function resolveIosLocation(shouldPrompt: boolean): Promise<PermissionStatus> {
  const status = STATUSES[await (shouldPrompt ? request : check)(IOS.LOCATION_WHEN_IN_USE)];
  if (status !== 'granted') return status;
  return (await checkLocationAccuracy()) === 'reduced' ? 'approximate' : 'granted';
}

async function resolveStatus(
  name: PermissionName,
  shouldPrompt: boolean,
): Promise<PermissionStatus> {
  const isAndroid = Platform.OS === 'android';
  const resolvePermission = shouldPrompt ? request : check;
  switch (name) {
    case 'location':
      return isAndroid ? resolveAndroidLocation(shouldPrompt) : resolveIosLocation(shouldPrompt);
    case 'camera':
      return STATUSES[await resolvePermission(isAndroid ? ANDROID.CAMERA : IOS.CAMERA)];
    case 'microphone':
      return STATUSES[await resolvePermission(isAndroid ? ANDROID.RECORD_AUDIO : IOS.MICROPHONE)];
    case 'notifications': {
      const response = shouldPrompt
        ? await requestNotifications(['alert', 'sound'])
        : await checkNotifications();
      return STATUSES[response.status];
    }
  }
}

export const permissions: Permissions = {
  getStatus: name => resolveStatus(name, false),
  async request(name) {
    const status = await resolveStatus(name, true);
    return status === 'requestable' ? 'denied' : status;
  },
  openSettings: () => openSettings('application'),
};
