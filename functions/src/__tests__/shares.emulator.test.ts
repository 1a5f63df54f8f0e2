import { randomBytes, randomUUID } from 'node:crypto';

import { createMediaStore } from '@/api';
import { deleteAccount } from '@contracts/api/accounts';
import {
  createShare,
  enableShare,
  findColleague,
  finishShare,
  listShares,
  openShare,
  revokeShare,
} from '@contracts/api/shares';
import { getChunkId, SHARE_TICKET_HEADER } from '@contracts/shareAccess';
import { getOutcome } from '@test/backend/getOutcome';
import { startTestServer } from '@test/backend/startTestServer';

import { removeEndedShares } from '../shares/cleanup';
import { grantAccess } from '../shares/opening';
import { reserveShare } from '../shares/sending';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const CHUNK = new Uint8Array(40);
const KEY = randomBytes(32).toString('base64url');

let server;
let owner;
let nowMs: number;

beforeEach(async () => {
  // Frozen, and in the past, so that maintenance never reaches the shares of other test files.
  nowMs = Date.parse('2020-01-01T00:00:00Z');
  server = await startTestServer({ now: () => new Date(nowMs) });
  server.clock.set(new Date(nowMs - DAY_MS));
  owner = await server.signIn();
});

const advanceClock = (durationMs: number) => void (nowMs += durationMs);

function createBody(fields = {}) {
  return {
    shareId: randomUUID(),
    sizeBytes: 12,
    expiryDays: 7,
    pin: null,
    colleague: null,
    ...fields,
  };
}

async function reserve(fields = {}, user = owner) {
  const body = createBody(fields);
  await user.call(createShare, body);
  return body.shareId;
}

const putChunk = (shareId: string, index: number, user = owner, options = {}) =>
  createMediaStore(user.ports, options).put(getChunkId(shareId, index), CHUNK);

async function publish(fields = {}) {
  const shareId = await reserve(fields);
  await putChunk(shareId, 0);
  await putChunk(shareId, 1);
  await owner.call(finishShare, { shareId });
  return shareId;
}

const open = (shareId: string, pin: string | null = null) =>
  server.createClient().callPublic(openShare, { shareId, pin });

const getChunk = (shareId: string, ticket: string) =>
  createMediaStore(server.createClient().ports, {
    isPublic: true,
    headers: { [SHARE_TICKET_HEADER]: ticket },
  }).get(getChunkId(shareId, 0));

async function enterWrongPins(shareId: string, count: number) {
  for (let attempt = 0; attempt < count; attempt++) await getOutcome(open(shareId, '0000'));
}

async function signInColleague() {
  const colleague = await server.signIn();
  await colleague.ports.backend.auth.saveDisplayName('Halka 12');
  return { ...colleague, recipient: { code: colleague.account.colleagueCode, key: KEY } };
}

describe('the free limit', () => {
  const reserveThree = async (user = owner) => [
    await reserve({}, user),
    await reserve({}, user),
    await reserve({}, user),
  ];

  test('20 parallel requests create 3 shares', async () => {
    const caller = { uid: owner.uid, deviceId: owner.deviceId, isPro: false };
    await Promise.allSettled(
      Array.from({ length: 20 }, () => reserveShare(server.dependencies, caller, createBody())),
    );
    expect((await owner.call(listShares)).sent).toHaveLength(3);
  });

  test('does not apply to Pro', async () => {
    const proUser = await server.signIn({ isPro: true });
    await reserveThree(proUser);
    expect(await getOutcome(reserve({}, proUser))).toBe('accepted');
  });

  test('does not count a revoked share', async () => {
    const [shareId] = await reserveThree();
    await owner.call(revokeShare, { shareId });
    expect(await getOutcome(reserve())).toBe('accepted');
  });

  test('does not count an abandoned upload', async () => {
    await reserveThree();
    advanceClock(DAY_MS);
    expect(await getOutcome(reserve())).toBe('accepted');
  });

  test('accepts a retry of the third share', async () => {
    const [, , shareId] = await reserveThree();
    expect(await getOutcome(reserve({ shareId }))).toBe('accepted');
  });
});

describe('the PIN', () => {
  test('20 parallel wrong PINs count as exactly 5 attempts', async () => {
    const shareId = await publish({ pin: '1234' });
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, () =>
        getOutcome(grantAccess(server.dependencies, { shareId, pin: '0000' }, jest.fn())),
      ),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(16).fill('shareLocked'),
      ...Array(4).fill('sharePinIncorrect'),
    ]);
    expect(
      (await server.dependencies.firestore.doc(`shares/${shareId}`).get()).get('wrongPinCount'),
    ).toBe(5);
  });

  test('a lock refuses the right PIN for exactly 15 minutes', async () => {
    const shareId = await publish({ pin: '1234' });
    await enterWrongPins(shareId, 5);
    advanceClock(15 * MINUTE_MS - 1);
    expect(await getOutcome(open(shareId, '1234'))).toBe('shareLocked');
    advanceClock(1);
    expect(await getOutcome(open(shareId, '1234'))).toBe('accepted');
  });

  test('after 25 wrong PINs the link opens only once its owner enables it', async () => {
    const shareId = await publish({ pin: '1234' });
    for (let lockCount = 0; lockCount < 5; lockCount++) {
      await enterWrongPins(shareId, 5);
      advanceClock(15 * MINUTE_MS);
    }
    expect(await getOutcome(open(shareId, '1234'))).toBe('shareDisabled');
    await owner.call(enableShare, { shareId });
    expect(await getOutcome(open(shareId, '1234'))).toBe('accepted');
  });
});

describe('chunks', () => {
  test('a revocation ends a ticket that was already issued', async () => {
    const shareId = await publish();
    const { ticket } = await open(shareId);
    await owner.call(revokeShare, { shareId });
    expect(await getOutcome(getChunk(shareId, ticket))).toBe('shareRevoked');
  });

  test('a chunk is refused with no ticket', async () => {
    expect(await getOutcome(getChunk(await publish(), ''))).toBe('shareTicketInvalid');
  });

  test('a ticket opens no other share', async () => {
    const { ticket } = await open(await publish());
    expect(await getOutcome(getChunk(await publish(), ticket))).toBe('shareTicketInvalid');
  });

  test('a ticket expires after 10 minutes', async () => {
    const shareId = await publish();
    const { ticket } = await open(shareId);
    advanceClock(10 * MINUTE_MS);
    expect(await getOutcome(getChunk(shareId, ticket))).toBe('shareTicketInvalid');
  });

  test('a chunk beyond the declared size is refused', async () => {
    expect(await getOutcome(putChunk(await reserve(), 2))).toBe('invalidRequest');
  });

  test('a finished share cannot be changed', async () => {
    expect(await getOutcome(putChunk(await publish(), 0))).toBe('invalidRequest');
  });

  test('a share with a missing chunk cannot be finished', async () => {
    const shareId = await reserve();
    await putChunk(shareId, 0);
    expect(await getOutcome(owner.call(finishShare, { shareId }))).toBe('invalidRequest');
  });
});

describe('access', () => {
  test('every owner endpoint refuses a request with no token', async () => {
    const body = { ...createBody({ shareId: await reserve() }), code: 'ABCD2345' };
    const endpoints = [
      createShare,
      finishShare,
      revokeShare,
      enableShare,
      listShares,
      findColleague,
    ];
    const requests = [
      ...endpoints.map(endpoint => owner.callPublic(endpoint, body)),
      putChunk(body.shareId, 0, owner, { isPublic: true }),
    ];
    expect(await Promise.all(requests.map(getOutcome))).toEqual(Array(7).fill('signInRequired'));
  });

  test('every owner endpoint refuses the id of another user’s share', async () => {
    const body = createBody({ shareId: await reserve() });
    const otherUser = await server.signIn();
    const requests = [
      ...[createShare, finishShare, revokeShare, enableShare].map(endpoint =>
        otherUser.call(endpoint, body),
      ),
      putChunk(body.shareId, 0, otherUser),
    ];
    expect(await Promise.all(requests.map(getOutcome))).toEqual(Array(5).fill('shareNotFound'));
  });

  test('a share to a colleague opens for nobody else', async () => {
    const shareId = await publish({ colleague: (await signInColleague()).recipient });
    const otherUser = await server.signIn();
    expect(await getOutcome(open(shareId))).toBe('signInRequired');
    expect(await getOutcome(otherUser.call(openShare, { shareId, pin: null }))).toBe(
      'shareNotFound',
    );
  });

  test('a share is listed only for its sender and its recipient', async () => {
    const colleague = await signInColleague();
    const id = await publish({ colleague: colleague.recipient });
    expect(await owner.call(listShares)).toMatchObject({ sent: [{ id }], received: [] });
    expect(await colleague.call(listShares)).toMatchObject({ sent: [], received: [{ id }] });
    expect(await (await server.signIn()).call(listShares)).toEqual({ sent: [], received: [] });
  });

  test('a colleague is found by a code in lower case with a space', async () => {
    const code = (await signInColleague()).recipient.code.toLowerCase().replace(/^..../, '$& ');
    expect(await owner.call(findColleague, { code })).toEqual({ name: 'Halka 12' });
  });

  test('the record holds neither the key nor the PIN', async () => {
    const shareId = await publish({
      pin: '918273',
      colleague: (await signInColleague()).recipient,
    });
    const record = await server.dependencies.firestore.doc(`shares/${shareId}`).get();
    expect(JSON.stringify(record.data())).not.toMatch(new RegExp(`${KEY}|"918273"`));
  });

  test('values outside the limits are refused', async () => {
    const fieldSets = [
      { pin: '123' },
      { pin: '1234567' },
      { expiryDays: 0 },
      { expiryDays: 31 },
      { sizeBytes: 200_000_001 },
    ];
    const outcomes = await Promise.all(fieldSets.map(fields => getOutcome(reserve(fields))));
    expect(outcomes).toEqual(Array(5).fill('invalidRequest'));
  });
});

describe('removal', () => {
  test('maintenance removes expired, revoked and abandoned chunks, and no others', async () => {
    await owner.call(revokeShare, { shareId: await publish() });
    await publish({ expiryDays: 1 });
    await putChunk(await reserve(), 0);
    const activeId = await publish();
    advanceClock(DAY_MS);
    await removeEndedShares(server.dependencies);
    expect([...server.mediaStore.objects.keys()]).toEqual([
      getChunkId(activeId, 0),
      getChunkId(activeId, 1),
    ]);
  });

  test('an expired link says so for a week, and is then forgotten', async () => {
    const shareId = await publish({ expiryDays: 1 });
    advanceClock(DAY_MS);
    await removeEndedShares(server.dependencies);
    expect(await getOutcome(open(shareId))).toBe('shareExpired');
    advanceClock(7 * DAY_MS);
    await removeEndedShares(server.dependencies);
    expect(await getOutcome(open(shareId))).toBe('shareNotFound');
  });

  test('deleting the account deletes its shares', async () => {
    const shareId = await publish();
    await owner.call(deleteAccount);
    expect(server.mediaStore.objects.size).toBe(0);
    expect(await getOutcome(open(shareId))).toBe('shareNotFound');
  });
});
