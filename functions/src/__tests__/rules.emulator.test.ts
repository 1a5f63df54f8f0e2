import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { getEmulatorPorts } from '@test/backend/emulatorPorts';

const SERVER_ONLY_PATHS = [
  'accounts/owner',
  'accountDeletions/owner',
  'purchases/hash',
  'trials/hash',
  'colleagueCodes/ABCD2345',
  'signInCodes/hash',
  'rateLimits/hash',
  'shares/owner',
  'shareOwners/owner',
  'backups/owner',
  'backups/owner/backupSnapshots/id',
  'backups/owner/backupPages/id',
  'backups/owner/backupChunks/id',
  'backups/owner/backupRemovals/id',
  'users/owner/private/role',
  'unknownCollection/owner',
];
const CALLERS = ['anonymous', 'other user', 'owner'];

let environment;
const clients = {};

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-sihadda-rules',
    firestore: {
      host: '127.0.0.1',
      port: getEmulatorPorts().firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    for (const path of [...SERVER_ONLY_PATHS, 'users/owner', 'entitlements/owner'])
      await firestore.doc(path).set({ name: 'Name' });
    for (const uid of ['owner', 'other'])
      await firestore.doc(`accounts/${uid}`).set({ devices: { phone: {} } });
  });
  Object.assign(clients, {
    anonymous: environment.unauthenticatedContext().firestore(),
    'other user': environment.authenticatedContext('other', { deviceId: 'phone' }).firestore(),
    'removed device': environment.authenticatedContext('owner', { deviceId: 'old' }).firestore(),
    owner: environment.authenticatedContext('owner', { deviceId: 'phone' }).firestore(),
  });
});

afterAll(() => environment.cleanup());

const isAllowed = (operation: Promise<unknown>) =>
  operation.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function listAllowedOperations(caller: string, path: string) {
  const document = clients[caller].doc(path);
  const results = {
    get: await isAllowed(document.get()),
    list: await isAllowed(document.parent.get()),
    write: await isAllowed(document.set({ name: 'New name' })),
    delete: await isAllowed(document.delete()),
  };
  return Object.keys(results).filter(operation => results[operation]);
}

describe.each(SERVER_ONLY_PATHS)('%s', path => {
  test.each(CALLERS)('is closed to the %s', async caller => {
    expect(await listAllowedOperations(caller, path)).toEqual([]);
  });
});

describe.each([
  ['users/owner', ['get', 'write']],
  ['entitlements/owner', ['get']],
])('%s', (path, ownerOperations) => {
  test.each(['anonymous', 'other user', 'removed device'])('is closed to the %s', async caller => {
    expect(await listAllowedOperations(caller, path)).toEqual([]);
  });

  test(`lets its owner ${ownerOperations.join(' and ')}`, async () => {
    expect(await listAllowedOperations('owner', path)).toEqual(ownerOperations);
  });
});

test.each([
  ['a role', { name: 'Name', role: 'admin' }],
  ['a tier', { name: 'Name', tier: 'pro' }],
  ['an empty name', { name: '' }],
  ['a name of 61 characters', { name: 'a'.repeat(61) }],
  ['a name that is not text', { name: ['Name'] }],
])('a profile with %s is refused', async (_case, profile) => {
  expect(await isAllowed(clients.owner.doc('users/owner').set(profile))).toBe(false);
});

test.each([
  ['entitlements/owner', { entitlements: [{ tier: 'pro', endsAt: '2100-01-01T00:00:00Z' }] }],
  ['accounts/owner', { 'devices.phone.hasProSlot': true }],
  ['trials/hash', { usedTrials: [] }],
  ['purchases/hash', { uid: 'owner', state: 'granted' }],
])('the owner cannot give themselves a paid feature by updating %s', async (path, fields) => {
  expect(await isAllowed(clients.owner.doc(path).update(fields))).toBe(false);
});

test('a user with no entitlements cannot create them', async () => {
  expect(
    await isAllowed(clients['other user'].doc('entitlements/other').set({ entitlements: [] })),
  ).toBe(false);
});
