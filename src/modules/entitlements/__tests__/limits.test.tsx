import { ACCOUNT_KEY, cacheAccount } from '@/modules/account';
import { createSampleAccount } from '@dev/standIns/createSampleAccount';
import { createTestPlatform } from '@test/harness/createTestServices';

import { readActivePass } from '../activePass';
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

describe('the active pass', () => {
  const trial = {
    passKind: 'ansh',
    startsAt: '2027-01-14T00:00:00Z',
    endsAt: '2027-01-15T00:00:00Z',
    isTrial: true,
  };
  const extension = { passKind: 'ansh', startsAt: trial.endsAt, endsAt: '2027-01-18T00:00:00Z' };

  async function readAnshPass(account, phoneTime: string) {
    const ports = createPorts(new Date(phoneTime));
    await ports.keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
    return readActivePass(ports, 'ansh');
  }

  function createRefreshedAccount(serverTime: string) {
    const account = createSampleAccount([trial]);
    account.devices[0].lastSeen = serverTime;
    return account;
  }

  test('joins consecutive periods', async () => {
    const pass = await readAnshPass(createSampleAccount([trial, extension]), trial.startsAt);
    expect(pass).toMatchObject({ endsAt: '2027-01-18T00:00:00Z', isTrial: false });
  });

  test('is null from the moment that it ends', async () => {
    expect(await readAnshPass(createSampleAccount([trial]), trial.endsAt)).toBeNull();
  });

  test('is not given by Pro or by another pass', async () => {
    const account = createSampleAccount([{ tier: 'pro' }, { passKind: 'reviewer' }]);
    expect(await readAnshPass(account, trial.startsAt)).toBeNull();
  });

  test("starts at once on a phone whose clock is behind the server's", async () => {
    const account = createRefreshedAccount(trial.startsAt);
    expect(await readAnshPass(account, '2027-01-13T23:55:00Z')).toMatchObject(trial);
  });

  test("is not revived by setting the phone's clock back", async () => {
    expect(await readAnshPass(createRefreshedAccount(trial.endsAt), trial.startsAt)).toBeNull();
  });
});

test('an account that was cached without usedTrials keeps its Pro', async () => {
  const ports = createPorts();
  const account = { ...createSampleAccount(), usedTrials: undefined };
  await ports.keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
  expect(await readIsPro(ports)).toBe(true);
});

test('a response that is older than the cached account does not replace it', async () => {
  const ports = createPorts();
  const afterPurchase = createSampleAccount();
  afterPurchase.devices[0].lastSeen = '2020-01-01T00:00:01Z';
  await cacheAccount(ports, afterPurchase);
  await cacheAccount(ports, createSampleAccount([]));
  expect(await readIsPro(ports)).toBe(true);
});
