import { writeStoredValue } from '@/database/storedValues';
import { ACCOUNT_KEY } from '@/modules/account';
import { createTestPlatform } from '@test/harness/createTestServices';

import { updateBackupState } from '../services/backupState';
import { isAutomaticBackupDue } from '../services/isAutomaticBackupDue';

const OWNER = { uid: 'owner', email: 'owner@sihadda.test' };
const ACCOUNT = {
  ...OWNER,
  name: '',
  colleagueCode: 'ABCD2345',
  devices: [
    {
      id: 'phone',
      name: 'Phone',
      lastSeen: '2027-01-01T00:00:00Z',
      isCurrent: true,
      hasProSlot: true,
    },
  ],
  entitlements: [
    {
      id: 'pro',
      tier: 'pro',
      passKind: null,
      employeeCode: null,
      isTrial: false,
      startsAt: '2027-01-01T00:00:00Z',
      endsAt: '2027-02-01T00:00:00Z',
    },
  ],
};

test.each([
  ['on Wi-Fi', true, {}],
  ['when turned off', false, { automaticMode: 'off' }],
  ['on mobile data', false, { isOnWifi: false }],
  ['on permitted mobile data', true, { isOnWifi: false, automaticMode: 'anyNetwork' }],
  ["after today's backup", false, { lastBackupAt: new Date(2027, 0, 14, 1).toISOString() }],
  ["after yesterday's backup", true, { lastBackupAt: new Date(2027, 0, 13, 23).toISOString() }],
  ['after Pro has ended', false, { now: new Date(2027, 1, 14) }],
  ["for another account's data", false, { owner: { ...OWNER, uid: 'other' } }],
])('%s, isAutomaticBackupDue is %s', async (_name, expected, conditions) => {
  const { isOnWifi = true, now = new Date(2027, 0, 14, 12), ...state } = conditions;
  const ports = { ...createTestPlatform(), isOnWifi: async () => isOnWifi };
  ports.clock.set(now);
  await writeStoredValue(ports.keyValueStore, ACCOUNT_KEY, ACCOUNT);
  await updateBackupState(ports.keyValueStore, { automaticMode: 'wifi', owner: OWNER, ...state });
  expect(await isAutomaticBackupDue(ports)).toBe(expected);
});
