import { browserLocalPersistence } from 'firebase/auth';

import { createFirebaseSession } from '@/api/createFirebaseSession';
import { createEmulatorConfig, DEFAULT_PORTS } from '@dev/backend/addresses';
import {
  createStandInBackendPorts,
  type StandInBackendPorts,
} from '@dev/standIns/createStandInBackendPorts';

import type { PreviewPlatformPorts } from '../platform';

/** Browser tests and screenshots store their own emulators' ports before the page loads. */
export function createPreviewBackendPorts(platform: PreviewPlatformPorts): StandInBackendPorts {
  const emulatorPorts =
    JSON.parse(localStorage.getItem('emulatorPorts') ?? 'null') ?? DEFAULT_PORTS;
  const config = createEmulatorConfig(emulatorPorts);
  const auth = createFirebaseSession(config, () => browserLocalPersistence);
  return createStandInBackendPorts(platform, { apiUrl: config.apiUrl, auth });
}
