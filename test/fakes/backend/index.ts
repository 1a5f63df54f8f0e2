import { randomUUID } from 'node:crypto';

import { createEmulatorConfig } from '@dev/backend/addresses';
import { createStandInBackendPorts } from '@dev/standIns/createStandInBackendPorts';

import { getEmulatorPorts } from '../../backend/emulatorPorts';

/** The real Firebase SDK on the Auth emulator, with a session of its own. */
export function createEmulatorBackend(apiUrl?: string) {
  const { inMemoryPersistence } = require('firebase/auth');
  const { createFirebaseSession } = require('@/api/createFirebaseSession');
  const config = createEmulatorConfig(getEmulatorPorts());
  const auth = createFirebaseSession(config, () => inMemoryPersistence, randomUUID());
  return { apiUrl: apiUrl ?? config.apiUrl, auth };
}

/** A *.emulator.test file gets the emulators; any other is a build with no Firebase configuration. */
export function createFakeBackendPorts(platform) {
  const hasEmulators = expect.getState().testPath!.includes('.emulator.test.');
  return createStandInBackendPorts(platform, hasEmulators ? createEmulatorBackend() : null);
}
