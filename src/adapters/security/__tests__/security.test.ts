import { FullWindowOverlay } from 'react-native-screens';

import type { PlatformPorts } from '@/ports/platform';
import { mockNativeModule } from '@test/native/mockNativeModule';

import type * as SecurityModule from '..';

// The library is a native implementation of Node's crypto API.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
mockNativeModule('PlatformSupport', []);
const sensor = mockNativeModule('ReactNativeBiometrics', ['simplePrompt']);
const keychain = mockNativeModule('RNKeychainManager', [
  'getGenericPasswordForOptions',
  'setGenericPasswordForOptions',
]);

const { createSecurityPorts }: typeof SecurityModule = require('..');

const ports = createSecurityPorts({} as PlatformPorts);

it('derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914', async () => {
  expect(await ports.keyDerivation.deriveKey('passwd', 'salt', 1)).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});

it('stores a secret that cannot move to another phone', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'app.sihadda.pin' });
  await ports.secrets.setSecret('pin', 'value');
  expect(keychain.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    service: 'app.sihadda.pin',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
  });
});

it('reads an absent secret as null', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await ports.secrets.getSecret('pin')).toBeNull();
});

it('treats a locked-out sensor as a failed prompt', async () => {
  sensor.simplePrompt.mockRejectedValue(new Error('Too many attempts'));
  expect(await ports.biometrics.authenticate({ title: 'a', cancelLabel: 'b' })).toBe(false);
});

it('draws the lock above a presented sheet on iOS', () => {
  expect(ports.WindowOverlay).toBe(FullWindowOverlay);
});
