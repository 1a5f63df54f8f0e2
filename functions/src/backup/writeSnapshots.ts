import { randomBytes, randomUUID } from 'node:crypto';

import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { KEPT_SNAPSHOT_COUNT } from '@contracts/api/backup';

import { getAccountReference } from '../core/accountRecords';
import { ApiError } from '../core/ApiError';
import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';
import { consumeRateLimit, HOUR_MS } from '../core/rateLimit';
import { wrapKey } from '../core/secrets';
import { createNotFoundError, unwrapBackupKey } from './readSnapshots';
import {
  createRevisionUpdate,
  getBackupReferences,
  requirePro,
  type SnapshotRecord,
} from './records';

const KEY_BYTES = 32;
const MAX_HOURLY_SNAPSHOT_COUNT = 60;

/** The account's first snapshot also creates its key. */
export async function createSnapshot(
  dependencies: Dependencies,
  caller: Caller,
): Promise<{ snapshotId: string; key: string }> {
  requirePro(caller);
  const { firestore, serverSecret, now } = dependencies;
  const { uid, deviceId } = caller;
  await consumeRateLimit(dependencies, {
    key: `snapshots ${uid}`,
    maxCount: MAX_HOURLY_SNAPSHOT_COUNT,
    windowMs: HOUR_MS,
  });
  const references = getBackupReferences(firestore, uid);
  const account = (await getAccountReference(firestore, uid).get()).data();
  const snapshotId = randomUUID();

  return firestore.runTransaction(async transaction => {
    const backup = (await transaction.get(references.backup)).data();
    const wrappedKey =
      backup?.wrappedKey ??
      wrapKey(serverSecret, uid, randomBytes(KEY_BYTES).toString('base64url'));
    transaction.set(references.backup, {
      wrappedKey,
      usedBytes: backup?.usedBytes ?? 0,
      revision: (backup?.revision ?? 0) + 1,
      cleanupAtMs: now().getTime(),
    });
    transaction.create(references.snapshots.doc(snapshotId), {
      deviceId,
      deviceName: account?.devices[deviceId]?.name ?? '',
      createdAtMs: now().getTime(),
      completion: null,
    });
    return { snapshotId, key: unwrapBackupKey(serverSecret, uid, wrappedKey) };
  });
}

export async function saveSnapshotPage(
  { firestore, now }: Dependencies,
  caller: Caller,
  page: { snapshotId: string; pageIndex: number; chunkIds: string[] },
): Promise<{ missingChunkIds: string[] }> {
  requirePro(caller);
  const { backup, snapshots, pages, chunks } = getBackupReferences(firestore, caller.uid);
  const pageReference = pages.doc(`${page.snapshotId}-${page.pageIndex}`);
  await firestore.runTransaction(async transaction => {
    const snapshot = (await transaction.get(snapshots.doc(page.snapshotId))).data();
    if (snapshot?.deviceId !== caller.deviceId || snapshot.completion)
      throw createNotFoundError(page.snapshotId);
    transaction.set(pageReference, { ...page, isComplete: false });
    transaction.update(backup, createRevisionUpdate(now()));
  });

  // Read after the page is saved, so that a chunk that is found here can no longer be removed.
  const chunkDocuments = await firestore.getAll(...page.chunkIds.map(id => chunks.doc(id)));
  const missingChunkIds = chunkDocuments
    .filter(chunk => !chunk.get('isStored'))
    .map(({ id }) => id);
  if (missingChunkIds.length === 0) await pageReference.update({ isComplete: true });
  return { missingChunkIds };
}

/** Of a device's earlier snapshots: the unfinished ones, and the complete ones beyond those kept. */
function selectSupersededSnapshots(
  earlierSnapshots: QueryDocumentSnapshot<SnapshotRecord>[],
): QueryDocumentSnapshot<SnapshotRecord>[] {
  const keptSnapshots = earlierSnapshots
    .filter(snapshot => snapshot.data().completion)
    .sort((first, second) => second.data().createdAtMs - first.data().createdAtMs)
    .slice(0, KEPT_SNAPSHOT_COUNT - 1);
  return earlierSnapshots.filter(snapshot => !keptSnapshots.includes(snapshot));
}

interface CompletionRequest {
  snapshotId: string;
  pageCount: number;
  sizeBytes: number;
  encryptedIndex: string;
}

export async function completeSnapshot(
  { firestore, now }: Dependencies,
  caller: Caller,
  { snapshotId, pageCount, sizeBytes, encryptedIndex }: CompletionRequest,
): Promise<Record<string, never>> {
  requirePro(caller);
  const { backup, snapshots, pages } = getBackupReferences(firestore, caller.uid);
  await firestore.runTransaction(async transaction => {
    const { docs } = await transaction.get(snapshots.where('deviceId', '==', caller.deviceId));
    const snapshot = docs.find(({ id }) => id === snapshotId);
    if (!snapshot) throw createNotFoundError(snapshotId);
    if (snapshot.data().completion) return;

    const savedPages = await transaction.get(
      pages.where('snapshotId', '==', snapshotId).select('pageIndex', 'isComplete'),
    );
    const completePageCount = savedPages.docs.filter(
      page => page.get('isComplete') && page.get('pageIndex') < pageCount,
    ).length;
    if (completePageCount < pageCount) {
      const message = `${completePageCount} of ${pageCount} pages are complete.`;
      throw new ApiError(409, 'snapshotIncomplete', message);
    }

    const completion = { completedAt: now().toISOString(), sizeBytes, encryptedIndex };
    transaction.update(snapshot.ref, { completion });
    for (const { ref } of selectSupersededSnapshots(docs.filter(other => other !== snapshot)))
      transaction.delete(ref);
    transaction.update(backup, createRevisionUpdate(now()));
  });
  return {};
}

/** The next cleanup removes the chunks that only this snapshot used. */
export async function deleteSnapshot(
  { firestore, now }: Dependencies,
  { uid }: Caller,
  { snapshotId }: { snapshotId: string },
): Promise<Record<string, never>> {
  const { backup, snapshots } = getBackupReferences(firestore, uid);
  await firestore.runTransaction(async transaction => {
    if (!(await transaction.get(snapshots.doc(snapshotId))).exists) return;
    transaction.delete(snapshots.doc(snapshotId));
    transaction.update(backup, createRevisionUpdate(now()));
  });
  return {};
}
