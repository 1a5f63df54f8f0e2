import NetInfo from '@react-native-community/netinfo';
import { getReactNativePersistence } from 'firebase/auth';
import { getBrand, getModel } from 'react-native-device-info';

import { createFirebaseSession } from '@/api/createFirebaseSession';
import type { BackendConfig, BackendPorts } from '@/ports/backend';
import type { PlatformPorts } from '@/ports/platform';

import { cipher } from './cipher';
import { sendHttpRequest } from './sendHttpRequest';

export function createBackendPorts(
  { keyValueStore }: PlatformPorts,
  config: BackendConfig | null,
): BackendPorts {
  return {
    backend: config && {
      apiUrl: config.apiUrl,
      auth: createFirebaseSession(config, () => getReactNativePersistence(keyValueStore)),
    },
    sendHttpRequest,
    cipher,
    // The name that the owner gave the phone needs a permission, and often names a person.
    getDeviceName: async () => `${getBrand()} ${getModel()}`,
    isOnWifi: async () => (await NetInfo.fetch()).type === 'wifi',
  };
}
