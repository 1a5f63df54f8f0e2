import { Fragment } from 'react';
import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';
import { pbkdf2, randomBytes } from 'react-native-quick-crypto';
import { FullWindowOverlay } from 'react-native-screens';

import type { PlatformPorts } from '@/ports/platform';
import type { Biometrics, KeyDerivation, SecretStore, SecurityPorts } from '@/ports/security';

import PlatformSupport from '../specs/NativePlatformSupport';

const SALT_BYTES = 16;
const KEY_BYTES = 32;

const getService = (key: string): string => `app.sihadda.${key}`;

const secrets: SecretStore = {
  async getSecret(key) {
    const credentials = await Keychain.getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: getService(key),
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword failed for key "${key}".`);
  },
  async removeSecret(key) {
    await Keychain.resetGenericPassword({ service: getService(key) });
  },
};

const keyDerivation: KeyDerivation = {
  createSalt: () => randomBytes(SALT_BYTES).toString('hex'),
  deriveKey: (secret, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, iterationCount, KEY_BYTES, 'sha256', (error, key) =>
        key ? resolve(key.toString('hex')) : reject(error),
      );
    }),
};

function createBiometrics(): Biometrics {
  const sensor = new ReactNativeBiometrics();
  return {
    isAvailable: async () => (await sensor.isSensorAvailable()).available,
    // The library rejects after too many attempts, when the system has already shown the reason.
    authenticate: ({ title, cancelLabel }) =>
      sensor.simplePrompt({ promptMessage: title, cancelButtonText: cancelLabel }).then(
        ({ success }) => success,
        () => false,
      ),
  };
}

export function createSecurityPorts(_platform: PlatformPorts): SecurityPorts {
  return {
    secrets,
    keyDerivation,
    biometrics: createBiometrics(),
    screenLock: {
      isEnabled: () => PlatformSupport.hasScreenLock(),
      authenticate: reason => PlatformSupport.confirmScreenLock(reason),
    },
    appSwitcher: { setContentHidden: isHidden => PlatformSupport.setContentHidden(isHidden) },
    // Android's system sheets are activities of their own, outside the app's window.
    WindowOverlay: Platform.OS === 'ios' ? FullWindowOverlay : Fragment,
  };
}
