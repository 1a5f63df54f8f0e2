import { deleteAccount } from '@contracts/api/accounts';

import { createMediaStore } from '../createMediaStore';
import { callApi } from '../sendApiRequest';

const createPorts = sendHttpRequest => ({
  backend: { apiUrl: 'http://127.0.0.1/api', auth: { getIdToken: async () => 'token' } },
  sendHttpRequest,
});
const createResponse = (status: number, text: string) => async () => ({
  status,
  body: new TextEncoder().encode(text),
});
const createRefusal = (kind: string) =>
  createResponse(403, JSON.stringify({ error: { kind, message: '', details: {} } }));
const getOutcome = (call: Promise<unknown>) =>
  call.then(
    () => 'accepted',
    error => error.kind,
  );

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [14_999, 'accepted'],
  [15_001, 'timeout'],
])('a call that takes %i ms ends as %s', async (durationMs, expectedOutcome) => {
  const ports = createPorts(
    () =>
      new Promise(resolve => setTimeout(() => resolve(createResponse(200, '{}')()), durationMs)),
  );
  const outcome = getOutcome(callApi(ports, deleteAccount, {}));
  await jest.advanceTimersByTimeAsync(durationMs);
  expect(await outcome).toBe(expectedOutcome);
});

test("a captive portal's page is not taken for success", async () => {
  const ports = createPorts(createResponse(200, '<html>Log in to Wi-Fi</html>'));
  expect(await getOutcome(callApi(ports, deleteAccount, {}))).toBe('serverUnavailable');
});

test('a build with no Firebase configuration says so', async () => {
  expect(await getOutcome(callApi({ backend: null }, deleteAccount, {}))).toBe(
    'backendNotConfigured',
  );
});

test('a slow chunk succeeds for as long as bytes keep moving', async () => {
  const ports = createPorts(async ({ onActivity }) => {
    for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
      await new Promise(resolve => setTimeout(resolve, 30_000));
      onActivity();
    }
    return createResponse(200, '')();
  });
  const outcome = getOutcome(createMediaStore(ports).put('backup/a', new Uint8Array(1)));
  await jest.advanceTimersByTimeAsync(300_000);
  expect(await outcome).toBe('accepted');
});

test.each([
  ['Offline', () => Promise.reject(new Error('no route'))],
  ['QuotaFull', createRefusal('quotaFull')],
  ['Refused', createRefusal('deviceRemoved')],
])('the media store reports %s', async (expectedKind, sendHttpRequest) => {
  const store = createMediaStore(createPorts(sendHttpRequest));
  expect(await getOutcome(store.put('backup/a', new Uint8Array(1)))).toBe(expectedKind);
});
