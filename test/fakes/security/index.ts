import { pbkdf2Sync, randomBytes } from 'node:crypto';

import { Fragment } from 'react';

import type { PlatformPorts } from '@/ports/platform';
import type { SecurityPorts } from '@/ports/security';

/** A system prompt: whether the phone offers it, and how the user answers it. */
interface PromptControls {
  isEnrolled: boolean;
  isAccepted: boolean;
}

export interface FakeSecurityPorts extends SecurityPorts {
  secrets: SecurityPorts['secrets'] & { values: Map<string, string> };
  biometrics: SecurityPorts['biometrics'] & PromptControls;
  screenLock: SecurityPorts['screenLock'] & PromptControls;
  appSwitcher: SecurityPorts['appSwitcher'] & { isContentHidden: boolean };
}

// Keeps the cost proportional to iterationCount without spending it in every test.
const ITERATION_DIVISOR = 1000;

export function createFakeSecurityPorts(_platform: PlatformPorts): FakeSecurityPorts {
  const values = new Map<string, string>();
  const fakes: FakeSecurityPorts = {
    secrets: {
      values,
      getSecret: async key => values.get(key) ?? null,
      setSecret: async (key, value) => void values.set(key, value),
      removeSecret: async key => void values.delete(key),
    },
    keyDerivation: {
      createSalt: () => randomBytes(16).toString('hex'),
      deriveKey: async (secret, salt, iterationCount) =>
        pbkdf2Sync(
          secret,
          salt,
          Math.ceil(iterationCount / ITERATION_DIVISOR),
          32,
          'sha256',
        ).toString('hex'),
    },
    biometrics: {
      isEnrolled: true,
      isAccepted: true,
      isAvailable: async () => fakes.biometrics.isEnrolled,
      authenticate: async () => fakes.biometrics.isEnrolled && fakes.biometrics.isAccepted,
    },
    screenLock: {
      isEnrolled: true,
      isAccepted: true,
      isEnabled: async () => fakes.screenLock.isEnrolled,
      authenticate: async () => fakes.screenLock.isEnrolled && fakes.screenLock.isAccepted,
    },
    appSwitcher: {
      isContentHidden: false,
      async setContentHidden(isHidden) {
        fakes.appSwitcher.isContentHidden = isHidden;
      },
    },
    WindowOverlay: Fragment,
  };
  return fakes;
}
