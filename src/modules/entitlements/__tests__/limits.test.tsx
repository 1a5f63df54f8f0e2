import { ACCOUNT_KEY } from '@/modules/account';
import { createSampleAccount } from '@dev/standIns/createSampleAccount';
import { createTestPlatform } from '@test/harness/createTestServices';

import { getRemainingCount, readUsage, recordBreak, recordUse } from '../dailyUsage';
import { readIsPro } from '../entitlement';

function createPorts(now = new Date(2027, 0, 14, 10)) {
  const ports = createTestPlatform();
  ports.clock.set(now);
  return ports;
}

const readRemaining = async (ports, tool = 'compressPdf') =>
  getRemainingCount(await readUsage(ports, tool));

describe('daily uses', () => {
  test('start at five', async () => {
    expect(await readRemaining(createPorts())).toBe(5);
  });

  test('are counted per tool', async () => {
    const ports = createPorts();
    await recordUse(ports, 'compressPdf');
    expect([await readRemaining(ports), await readRemaining(ports, 'readText')]).toEqual([4, 5]);
  });

  test('do not reset at midnight UTC', async () => {
    const ports = createPorts(new Date('2027-01-14T23:59:00Z'));
    await recordUse(ports, 'compressPdf');
    ports.clock.set(new Date('2027-01-15T00:01:00Z'));
    expect(await readRemaining(ports)).toBe(4);
  });

  test('reset at local midnight, together with the bonus', async () => {
    const ports = createPorts(new Date(2027, 0, 14, 23, 59));
    await recordBreak(ports, 'compressPdf');
    await recordUse(ports, 'compressPdf');
    ports.clock.set(new Date(2027, 0, 15, 0, 0));
    expect(await readRemaining(ports)).toBe(5);
  });

  test('grow by five with each of two breaks, and not with a third', async () => {
    const ports = createPorts();
    const remainingCounts = [];
    for (let breakIndex = 0; breakIndex < 3; breakIndex++) {
      await recordBreak(ports, 'compressPdf');
      remainingCounts.push(await readRemaining(ports));
    }
    expect(remainingCounts).toEqual([10, 15, 15]);
  });
});

describe('the entitlement', () => {
  test.each([
    ['no cached account', undefined, false],
    ['current Pro', createSampleAccount(), true],
    ['ended Pro', createSampleAccount([{ tier: 'pro', endsAt: '2027-01-10T00:00:00Z' }]), false],
    ['an invalid record', { tier: 'pro' }, false],
  ])('with %s', async (_name, account, isPro) => {
    const ports = createPorts();
    if (account) await ports.keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
    expect(await readIsPro(ports)).toBe(isPro);
  });
});
