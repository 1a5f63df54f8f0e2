import { randomUUID } from 'node:crypto';

import { logger } from 'firebase-functions';

import {
  deleteAccount,
  getAccount,
  removeDevice,
  requestCode,
  verifyCode,
} from '@contracts/api/accounts';
import { getOutcome } from '@test/backend/getOutcome';
import { createEmail, startTestServer } from '@test/backend/startTestServer';

import { finishAccountDeletions } from '../accounts/deletion';
import { readAccount } from '../accounts/readAccount';

const MINUTE_MS = 60_000;

let server;
let client;
let email;
beforeEach(async () => {
  server = await startTestServer({ maxHourlyCodesPerCaller: 8 });
  client = server.createClient();
  email = createEmail();
});

const sendCode = (address = email, headers = {}) =>
  getOutcome(client.callPublic(requestCode, { email: address, language: 'hi' }, { headers }));
const submitCode = (code: string, requestId = randomUUID()) =>
  getOutcome(client.callPublic(verifyCode, { email, code, requestId, deviceName: 'Phone' }));
const getWrongCode = () => (server.readCode(email) === '000000' ? '111111' : '000000');

describe('sign-in codes', () => {
  beforeEach(() => sendCode());

  test('a code is used once', async () => {
    const code = server.readCode(email);
    expect([await submitCode(code), await submitCode(code)]).toEqual(['accepted', 'codeExpired']);
  });

  test('a retry of the same request succeeds', async () => {
    const [code, requestId] = [server.readCode(email), randomUUID()];
    expect([await submitCode(code, requestId), await submitCode(code, requestId)]).toEqual([
      'accepted',
      'accepted',
    ]);
  });

  test('a code ends after 10 minutes', async () => {
    server.clock.advance(10 * MINUTE_MS);
    expect(await submitCode(server.readCode(email))).toBe('codeExpired');
  });

  test('five wrong attempts end the code', async () => {
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await submitCode(getWrongCode());
    expect(await submitCode(server.readCode(email))).toBe('codeExpired');
  });

  test('neither the code nor the address is stored', async () => {
    const { docs } = await server.dependencies.firestore.collection('signInCodes').get();
    const storedText = JSON.stringify(
      docs.map(document => [document.id, document.get('codeHash')]),
    );
    expect(storedText).not.toMatch(new RegExp(`${server.readCode(email)}|${email}`));
  });

  test('an address gets five codes an hour', async () => {
    const outcomes = [];
    for (let sendIndex = 0; sendIndex < 5; sendIndex++) outcomes.push(await sendCode());
    expect(outcomes).toEqual([...Array(4).fill('accepted'), 'tooManyRequests']);
  });

  test('a caller is limited by the last forwarded address, whatever it puts before that', async () => {
    const outcomes = [];
    for (let sendIndex = 0; sendIndex < 9; sendIndex++) {
      outcomes.push(
        await sendCode(createEmail(), { 'X-Forwarded-For': `claimed-${sendIndex}, actual` }),
      );
    }
    expect(outcomes).toEqual([...Array(8).fill('accepted'), 'tooManyRequests']);
  });

  test('an invalid address is refused', async () => {
    expect(await sendCode('a@b.test\r\nBcc: c@d.test')).toBe('invalidRequest');
  });
});

test('an address in another letter case reaches the same account', async () => {
  const { uid } = await server.signIn({ email });
  await sendCode(` ${email.toUpperCase()} `);
  const body = {
    email,
    code: server.readCode(email),
    requestId: randomUUID(),
    deviceName: 'Phone',
  };
  await client.ports.backend.auth.signIn((await client.callPublic(verifyCode, body)).customToken);
  expect((await client.call(getAccount)).uid).toBe(uid);
});

describe.each([getAccount, removeDevice, deleteAccount])('$name', endpoint => {
  test('refuses a request with no token', async () => {
    expect(await getOutcome(client.callPublic(endpoint, { deviceId: randomUUID() }))).toBe(
      'signInRequired',
    );
  });

  test('refuses a malformed token', async () => {
    const headers = { Authorization: 'Bearer not-a-token' };
    expect(await getOutcome(client.callPublic(endpoint, {}, { headers }))).toBe('signInRequired');
  });
});

describe('devices', () => {
  const hasProSlot = account => account.devices.find(device => device.isCurrent).hasProSlot;

  test('a third phone gets Pro only after another is removed', async () => {
    const first = await server.signIn({ email, isPro: true });
    await server.signIn({ email });
    const third = await server.signIn({ email });
    await third.call(removeDevice, { deviceId: first.deviceId });
    expect([third.account, await third.call(getAccount)].map(hasProSlot)).toEqual([false, true]);
  });

  test('a removed phone is refused although its token is valid', async () => {
    const [first, second] = [await server.signIn({ email }), await server.signIn({ email })];
    await second.call(removeDevice, { deviceId: first.deviceId });
    expect(await getOutcome(first.call(getAccount))).toBe('deviceRemoved');
  });

  test('another user cannot remove a phone', async () => {
    const [owner, otherUser] = [await server.signIn(), await server.signIn()];
    await otherUser.call(removeDevice, { deviceId: owner.deviceId });
    expect(await getOutcome(owner.call(getAccount))).toBe('accepted');
  });

  test('20 parallel requests from four phones take two Pro slots', async () => {
    const phones = [];
    for (let phoneIndex = 0; phoneIndex < 4; phoneIndex++)
      phones.push(await server.signIn({ email }));
    await server.grantEntitlement(email);
    await Promise.allSettled(
      Array.from({ length: 20 }, (_, index) => readAccount(server.dependencies, phones[index % 4])),
    );
    const { devices } = await phones[0].call(getAccount);
    expect(devices.filter(device => device.hasProSlot)).toHaveLength(2);
  });
});

test('deleting an account removes its documents and its user', async () => {
  const user = await server.signIn({ isPro: true });
  await user.ports.backend.auth.saveDisplayName('Name');
  await user.call(deleteAccount);
  const { auth, firestore } = server.dependencies;
  const paths = ['users', 'accounts', 'entitlements'].map(name => `${name}/${user.uid}`);
  const snapshots = await firestore.getAll(
    ...[...paths, `colleagueCodes/${user.account.colleagueCode}`].map(path => firestore.doc(path)),
  );
  expect(snapshots.filter(snapshot => snapshot.exists)).toEqual([]);
  expect((await auth.getUsers([{ uid: user.uid }])).users).toEqual([]);
});

describe('a deletion that fails', () => {
  const hasUser = async (uid: string) =>
    (await server.dependencies.auth.getUsers([{ uid }])).users.length === 1;
  const hasAccountDocument = async (uid: string) =>
    (await server.dependencies.firestore.doc(`accounts/${uid}`).get()).exists;
  const failAuthDeletion = () =>
    jest.spyOn(server.dependencies.auth, 'deleteUser').mockRejectedValueOnce(new Error('Outage'));

  beforeEach(() => jest.spyOn(logger, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  test('at the Auth user succeeds when it is requested again', async () => {
    const user = await server.signIn();
    failAuthDeletion();
    const outcomes = [
      await getOutcome(user.call(deleteAccount)),
      await getOutcome(user.call(deleteAccount)),
    ];
    expect(outcomes).toEqual(['serverUnavailable', 'accepted']);
    expect([await hasUser(user.uid), await hasAccountDocument(user.uid)]).toEqual([false, false]);
  });

  test('at the Auth user is not completed without the user', async () => {
    const user = await server.signIn();
    failAuthDeletion();
    await getOutcome(user.call(deleteAccount));
    await finishAccountDeletions(server.dependencies);
    expect(await getOutcome(user.call(getAccount))).toBe('accepted');
  });

  test('after the Auth user is completed by maintenance', async () => {
    const user = await server.signIn();
    const { auth, firestore } = server.dependencies;
    const deleteUser = auth.deleteUser.bind(auth);
    jest.spyOn(auth, 'deleteUser').mockImplementationOnce(async uid => {
      await deleteUser(uid);
      jest.spyOn(firestore, 'batch').mockImplementationOnce(() => {
        throw new Error('Outage');
      });
    });
    await user.call(deleteAccount);
    expect(await hasAccountDocument(user.uid)).toBe(true);
    await finishAccountDeletions(server.dependencies);
    expect(await hasAccountDocument(user.uid)).toBe(false);
  });
});
