import { webCryptoCipher } from '@dev/standIns/createStandInBackendPorts';

import { cipher } from '../cipher';
import { sendHttpRequest } from '../sendHttpRequest';

// The library implements Node's crypto interface.
jest.mock('react-native-quick-crypto', () => ({
  ...require('node:crypto'),
  Buffer: require('node:buffer').Buffer,
}));

describe('cipher', () => {
  const key = new Uint8Array(32).fill(7);
  const plaintext = Uint8Array.of(1, 2, 3);
  const associatedData = Uint8Array.of(0);

  test('seals a chunk that WebCrypto opens', async () => {
    const sealed = await cipher.encrypt(key, plaintext, associatedData);
    expect(await webCryptoCipher.decrypt(key, sealed, associatedData)).toEqual(plaintext);
  });

  test('opens a chunk that WebCrypto sealed', async () => {
    const sealed = await webCryptoCipher.encrypt(key, plaintext, associatedData);
    expect(await cipher.decrypt(key, sealed, associatedData)).toEqual(plaintext);
  });

  test('rejects a chunk with other associated data', async () => {
    const sealed = await cipher.encrypt(key, plaintext, associatedData);
    await expect(cipher.decrypt(key, sealed, Uint8Array.of(1))).rejects.toThrow(
      'unable to authenticate',
    );
  });
});

describe('sendHttpRequest', () => {
  let request;
  class FakeRequest extends EventTarget {
    upload = new EventTarget();
    open = jest.fn();
    setRequestHeader = jest.fn();
    send = jest.fn();
    abort = () => this.dispatchEvent(new Event('abort'));
  }
  beforeAll(() =>
    Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => (request = new FakeRequest())) }),
  );

  const startRequest = (fields = {}) =>
    sendHttpRequest({
      method: 'PUT',
      url: 'url',
      headers: {},
      signal: new AbortController().signal,
      onActivity: () => {},
      ...fields,
    });

  test('resolves a refusal with its status and body', async () => {
    const response = startRequest();
    Object.assign(request, { status: 403, response: Uint8Array.of(9).buffer }).dispatchEvent(
      new Event('load'),
    );
    expect(await response).toEqual({ status: 403, body: Uint8Array.of(9) });
  });

  test('reports upload and download progress as activity', () => {
    const onActivity = jest.fn();
    void startRequest({ onActivity });
    request.upload.dispatchEvent(new Event('progress'));
    request.dispatchEvent(new Event('progress'));
    expect(onActivity).toHaveBeenCalledTimes(2);
  });

  test('rejects when its signal aborts', async () => {
    const controller = new AbortController();
    const response = startRequest({ signal: controller.signal });
    controller.abort();
    await expect(response).rejects.toThrow('aborted');
  });
});
