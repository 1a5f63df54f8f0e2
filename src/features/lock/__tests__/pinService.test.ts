import { createFakeSecurityPorts } from '@test/fakes/security';
import { createTestPlatform } from '@test/harness/createTestServices';

import { readRemainingLockoutMs, savePin, verifyPin } from '../services/pinService';

async function createPorts() {
  let nowMs = Date.parse('2027-01-14T10:00');
  const ports = {
    ...createFakeSecurityPorts(createTestPlatform()),
    clock: { now: () => new Date(nowMs) },
    advanceClock: (durationMs: number) => (nowMs += durationMs),
  };
  await savePin(ports, '258014');
  return ports;
}

async function enterWrongPins(ports: Awaited<ReturnType<typeof createPorts>>, count: number) {
  for (let index = 0; index < count; index++) await verifyPin(ports, '0000');
}

it('stores a slow hash and never the PIN', async () => {
  const { secrets } = await createPorts();
  expect(JSON.parse(secrets.values.get('pin')!)).toEqual({
    salt: expect.stringMatching(/^[0-9a-f]{32}$/),
    hash: expect.stringMatching(/^[0-9a-f]{64}$/),
    iterationCount: 600_000,
    failureCount: 0,
    lockedOutAtMs: null,
  });
});

it('gives the same PIN a different hash each time', async () => {
  const readHash = async () => JSON.parse((await createPorts()).secrets.values.get('pin')!).hash;
  expect(await readHash()).not.toBe(await readHash());
});

it('refuses the first digits of the PIN', async () => {
  expect(await verifyPin(await createPorts(), '2580')).toEqual({
    status: 'wrong',
    remainingAttemptCount: 4,
  });
});

it('accepts the PIN as the fifth attempt, with no wait afterwards', async () => {
  const ports = await createPorts();
  await enterWrongPins(ports, 4);
  expect(await verifyPin(ports, '258014')).toEqual({ status: 'correct' });
  expect(await readRemainingLockoutMs(ports)).toBe(0);
});

it.each([
  [29_999, 'lockedOut'],
  [30_000, 'correct'],
])('%d ms after five wrong PINs, the right one is %s', async (elapsedMs, expectedStatus) => {
  const ports = await createPorts();
  await enterWrongPins(ports, 5);
  ports.advanceClock(elapsedMs);
  expect((await verifyPin(ports, '258014')).status).toBe(expectedStatus);
});

it('ends the wait after 30 seconds although the clock was set back a year', async () => {
  const ports = await createPorts();
  await enterWrongPins(ports, 5);
  ports.advanceClock(-365 * 86_400_000);
  expect(await readRemainingLockoutMs(ports)).toBe(30_000);
  ports.advanceClock(30_000);
  expect(await readRemainingLockoutMs(ports)).toBe(0);
});

it('counts an attempt that was interrupted before its result', async () => {
  const ports = await createPorts();
  jest.spyOn(ports.keyDerivation, 'deriveKey').mockRejectedValueOnce(new Error('killed'));
  await verifyPin(ports, '0000').catch(() => undefined);
  expect(await verifyPin(ports, '0000')).toEqual({ status: 'wrong', remainingAttemptCount: 3 });
});

it('accepts the PIN while the disk is too full to count attempts', async () => {
  const ports = await createPorts();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(ports.secrets, 'setSecret').mockRejectedValue(new Error('ENOSPC'));
  expect(await verifyPin(ports, '258014')).toEqual({ status: 'correct' });
});

it('accepts no PIN when the keychain has lost the record', async () => {
  const ports = await createPorts();
  ports.secrets.values.clear();
  await expect(verifyPin(ports, '258014')).rejects.toMatchObject({ kind: 'pinUnavailable' });
});
