import { randomUUID } from 'node:crypto';

import { createMediaStore } from '@/api';
import { deleteAccount } from '@contracts/api/accounts';
import {
  completeSnapshot,
  createSnapshot,
  deleteSnapshot,
  listSnapshots,
  openSnapshot,
  saveSnapshotPage,
} from '@contracts/api/backup';
import { getMediaUsage } from '@contracts/api/media';
import { startTestServer } from '@test/backend/startTestServer';

import { backupModule } from '../backup';
import { storeChunk } from '../backup/chunks';
import { cleanUpBackup, deleteBackup } from '../backup/cleanup';
import { getBackupReferences } from '../backup/records';

const QUOTA_BYTES = 25e9;
const DAY_MS = 86_400_000;
const CHUNK = new Uint8Array(100).fill(1);
const COMPLETION = { pageCount: 1, sizeBytes: 100, encryptedIndex: 'AAAA' };

const getChunkId = (index: number) => `${'a'.repeat(32)}-${index}`;
const putChunk = (client, index: number, bytes = CHUNK) =>
  createMediaStore(client.ports).put(`backup/${getChunkId(index)}`, bytes);
const getChunk = (client, index: number) =>
  createMediaStore(client.ports).get(`backup/${getChunkId(index)}`);
const savePage = (client, snapshotId: string, chunkIndexes: number[]) =>
  client.call(saveSnapshotPage, {
    snapshotId,
    pageIndex: 0,
    chunkIds: chunkIndexes.map(getChunkId),
  });
const listSnapshotIds = async client =>
  (await client.call(listSnapshots)).snapshots.map(({ id }) => id);

async function addUnfinishedSnapshot(client, chunkIndexes: number[]) {
  const { snapshotId } = await client.call(createSnapshot);
  for (const index of chunkIndexes) await putChunk(client, index);
  await savePage(client, snapshotId, chunkIndexes);
  return snapshotId;
}

async function addSnapshot(client, chunkIndexes: number[]) {
  const snapshotId = await addUnfinishedSnapshot(client, chunkIndexes);
  await client.call(completeSnapshot, { snapshotId, ...COMPLETION });
  return snapshotId;
}

async function createFixture() {
  const server = await startTestServer();
  const owner = await server.signIn({ isPro: true });
  const references = getBackupReferences(server.dependencies.firestore, owner.uid);
  return {
    server,
    owner,
    references,
    runCleanup: () => cleanUpBackup(server.dependencies, owner.uid),
    listChunkIds: async () => (await references.chunks.get()).docs.map(({ id }) => id),
  };
}

describe('access', () => {
  test('every endpoint refuses a request with no token', async () => {
    const { apiUrl } = await startTestServer();
    const endpoints = [
      getMediaUsage,
      listSnapshots,
      createSnapshot,
      saveSnapshotPage,
      completeSnapshot,
      openSnapshot,
      deleteSnapshot,
    ];
    const responses = await Promise.all([
      ...endpoints.map(({ name }) => fetch(`${apiUrl}/${name}`, { method: 'POST' })),
      ...['GET', 'PUT'].map(method => fetch(`${apiUrl}/media/backup/${getChunkId(0)}`, { method })),
    ]);
    expect(responses.map(({ status }) => status)).toEqual(Array(9).fill(401));
  });

  test("another user's ids reveal nothing", async () => {
    const { server, owner } = await createFixture();
    const snapshotId = await addSnapshot(owner, [0]);
    const otherUser = await server.signIn({ isPro: true });
    await expect(otherUser.call(openSnapshot, { snapshotId })).rejects.toMatchObject({
      kind: 'snapshotNotFound',
    });
    await expect(getChunk(otherUser, 0)).rejects.toMatchObject({ kind: 'Refused' });
    expect(await listSnapshotIds(otherUser)).toEqual([]);
    expect(await otherUser.call(getMediaUsage)).toEqual({ usedBytes: 0 });
  });

  test("another user's ids change nothing", async () => {
    const { server, owner } = await createFixture();
    const completeId = await addSnapshot(owner, [0]);
    const snapshotId = await addUnfinishedSnapshot(owner, [0]);
    const otherUser = await server.signIn({ isPro: true });
    await otherUser.call(createSnapshot);
    await putChunk(otherUser, 0, new Uint8Array(100));
    await otherUser.call(deleteSnapshot, { snapshotId: completeId });
    const refusal = { kind: 'snapshotNotFound' };
    await expect(savePage(otherUser, snapshotId, [0])).rejects.toMatchObject(refusal);
    await expect(
      otherUser.call(completeSnapshot, { snapshotId, ...COMPLETION }),
    ).rejects.toMatchObject(refusal);
    expect(await listSnapshotIds(owner)).toEqual([completeId]);
    expect(await getChunk(owner, 0)).toEqual(CHUNK);
  });

  test('once Pro has ended, every upload step is refused', async () => {
    const { server, owner } = await createFixture();
    const snapshotId = await addUnfinishedSnapshot(owner, [0]);
    server.clock.advance(400 * DAY_MS);
    const refusal = { kind: 'backupNeedsPro' };
    await expect(owner.call(createSnapshot)).rejects.toMatchObject(refusal);
    await expect(savePage(owner, snapshotId, [0])).rejects.toMatchObject(refusal);
    await expect(putChunk(owner, 1)).rejects.toMatchObject({ cause: refusal });
    await expect(owner.call(completeSnapshot, { snapshotId, ...COMPLETION })).rejects.toMatchObject(
      refusal,
    );
  });

  test('a malformed chunk id is refused', async () => {
    const { owner } = await createFixture();
    await expect(
      createMediaStore(owner.ports).put('backup/photo.jpg', CHUNK),
    ).rejects.toMatchObject({
      cause: { kind: 'invalidRequest' },
    });
  });
});

describe('quota', () => {
  test('20 parallel uploads never exceed it', async () => {
    const { server, owner, references } = await createFixture();
    await owner.call(createSnapshot);
    await references.backup.update({ usedBytes: QUOTA_BYTES - 300 });
    const caller = { uid: owner.uid, deviceId: owner.deviceId, isPro: true };
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, (_, index) =>
        storeChunk(server.dependencies, caller, getChunkId(index), CHUNK),
      ),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
    expect(await server.mediaStore.usage()).toEqual({ usedBytes: 300 });
    expect(await owner.call(getMediaUsage)).toEqual({ usedBytes: QUOTA_BYTES });
  });

  test('an upload beyond it fails with QuotaFull', async () => {
    const { owner, references } = await createFixture();
    await owner.call(createSnapshot);
    await references.backup.update({ usedBytes: QUOTA_BYTES - 99 });
    await expect(putChunk(owner, 0)).rejects.toMatchObject({ kind: 'QuotaFull' });
  });
});

describe('snapshots', () => {
  test('one with a missing chunk cannot be completed, and is not listed', async () => {
    const { owner } = await createFixture();
    const snapshotId = await addUnfinishedSnapshot(owner, [0]);
    expect(await savePage(owner, snapshotId, [0, 1])).toEqual({ missingChunkIds: [getChunkId(1)] });
    await expect(owner.call(completeSnapshot, { snapshotId, ...COMPLETION })).rejects.toMatchObject(
      {
        kind: 'snapshotIncomplete',
      },
    );
    expect(await listSnapshotIds(owner)).toEqual([]);
  });

  test('a stored chunk is never replaced', async () => {
    const { owner } = await createFixture();
    await addSnapshot(owner, [0]);
    await putChunk(owner, 0, new Uint8Array(100));
    expect(await getChunk(owner, 0)).toEqual(CHUNK);
  });

  test("three are kept per device, and another device's stay", async () => {
    const { server, owner } = await createFixture();
    const firstPhoneId = await addSnapshot(owner, [0]);
    const secondPhone = await server.signIn({ email: owner.email });
    const ids = [];
    for (let count = 0; count < 4; count++) ids.push(await addSnapshot(secondPhone, [1]));
    expect(await listSnapshotIds(owner)).toEqual([ids[3], ids[2], ids[1], firstPhoneId]);
  });
});

describe('cleanup', () => {
  test('runs in the hourly maintenance', async () => {
    const server = await startTestServer();
    // In the past, so that no other test's backup is due.
    server.clock.set(new Date(2001, 0, 1));
    const owner = await server.signIn({ isPro: true });
    await owner.call(deleteSnapshot, { snapshotId: await addSnapshot(owner, [0]) });
    await backupModule.runMaintenance(server.dependencies);
    expect(server.mediaStore.objects.size).toBe(0);
  });

  test('removes only the chunks that no kept or unfinished snapshot uses', async () => {
    const { server, owner, runCleanup, listChunkIds } = await createFixture();
    const snapshotId = await addSnapshot(owner, [0, 1, 2]);
    await addSnapshot(owner, [1]);
    await addUnfinishedSnapshot(owner, [2]);
    await owner.call(deleteSnapshot, { snapshotId });
    await runCleanup();
    expect(await listChunkIds()).toEqual([1, 2].map(getChunkId));
    expect(await server.mediaStore.usage()).toEqual({ usedBytes: 200 });
    expect(await owner.call(getMediaUsage)).toEqual({ usedBytes: 200 });
  });

  test('removes a snapshot that stays unfinished for seven days', async () => {
    const { server, owner, runCleanup } = await createFixture();
    await addUnfinishedSnapshot(owner, [0]);
    server.clock.advance(7 * DAY_MS);
    await runCleanup();
    expect(server.mediaStore.objects.size).toBe(0);
  });

  test('spares a chunk that a new snapshot declares while it runs', async () => {
    const { server, owner, runCleanup, listChunkIds } = await createFixture();
    await owner.call(deleteSnapshot, { snapshotId: await addSnapshot(owner, [0]) });
    const { firestore } = server.dependencies;
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async update => {
      await addSnapshot(owner, [0]);
      return firestore.runTransaction(update);
    });
    await runCleanup();
    expect(await listChunkIds()).toEqual([getChunkId(0)]);
  });

  test('finishes on the next run after the store has failed', async () => {
    const { server, owner, runCleanup } = await createFixture();
    await owner.call(deleteSnapshot, { snapshotId: await addSnapshot(owner, [0]) });
    server.mediaStore.getFailure = () => 'Offline';
    await expect(runCleanup()).rejects.toMatchObject({ kind: 'Offline' });
    server.mediaStore.getFailure = () => null;
    await runCleanup();
    expect(server.mediaStore.objects.size).toBe(0);
  });
});

describe('account deletion', () => {
  test('leaves no record and no object', async () => {
    const { server, owner, references } = await createFixture();
    await addSnapshot(owner, [0, 1]);
    await owner.call(deleteAccount);
    expect(server.mediaStore.objects.size).toBe(0);
    expect((await references.backup.get()).exists).toBe(false);
    expect(await references.backup.listCollections()).toEqual([]);
  });

  test('of a large backup destroys the key and leaves the rest to the next cleanup', async () => {
    const { server, owner, references, runCleanup } = await createFixture();
    await owner.call(createSnapshot);
    const batch = server.dependencies.firestore.batch();
    for (let index = 0; index < 350; index++)
      batch.set(references.chunks.doc(getChunkId(index)), {
        objectId: randomUUID(),
        sizeBytes: 0,
        isStored: true,
      });
    await batch.commit();
    await deleteBackup(server.dependencies, owner.uid);
    expect((await references.backup.get()).data()).toMatchObject({
      wrappedKey: null,
      cleanupAtMs: expect.any(Number),
    });
    await runCleanup();
    expect(await references.backup.listCollections()).toEqual([]);
  });
});
