import { Fragment } from 'react';

import type { PlatformPorts } from '@/ports/platform';
import type { KeyDerivation, SecurityPorts } from '@/ports/security';

function formatHexadecimal(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

const keyDerivation: KeyDerivation = {
  createSalt: () => formatHexadecimal(crypto.getRandomValues(new Uint8Array(16))),
  async deriveKey(secret, salt, iterations) {
    const encoder = new TextEncoder();
    const key = await crypto.subtle.importKey('raw', encoder.encode(secret), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: encoder.encode(salt), iterations };
    return formatHexadecimal(new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256)));
  },
};

export function createPreviewSecurityPorts({ keyValueStore }: PlatformPorts): SecurityPorts {
  return {
    secrets: {
      getSecret: key => keyValueStore.getItem(`secret.${key}`),
      setSecret: (key, value) => keyValueStore.setItem(`secret.${key}`, value),
      removeSecret: key => keyValueStore.removeItem(`secret.${key}`),
    },
    keyDerivation,
    biometrics: {
      isAvailable: async () => true,
      authenticate: async ({ title }) => window.confirm(`Fingerprint stand-in: ${title}`),
    },
    screenLock: {
      isEnabled: async () => true,
      authenticate: async reason => window.confirm(`Screen lock stand-in: ${reason}`),
    },
    appSwitcher: { setContentHidden: async () => undefined },
    WindowOverlay: Fragment,
  };
}
