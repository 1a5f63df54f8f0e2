import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { trigger } from 'react-native-haptic-feedback';

import type { Haptics, NetworkStatus, WakeLock } from '@/ports/platform';

const HAPTIC_TYPES = {
  tick: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  trigger: kind => trigger(HAPTIC_TYPES[kind], { enableVibrateFallback: true }),
};

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: onChange =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}

export function createWakeLock(): WakeLock {
  const holders = new Set<symbol>();
  return {
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      activateKeepAwake();
      return () => {
        if (holders.delete(holder) && holders.size === 0) deactivateKeepAwake();
      };
    },
  };
}
