import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import type { Dependencies } from '../core/dependencies';
import { DAY_MS } from '../core/rateLimit';
import {
  type BackupReferences,
  BACKUPS_COLLECTION,
  type ChunkRecord,
  createRevisionUpdate,
  getBackupReferences,
  type SnapshotRecord,
} from './records';

const UNFINISHED_SNAPSHOT_LIFETIME_MS = 7 * DAY_MS;
const CHUNK_BATCH_SIZE = 100;
/** Keeps the request within the app's timeout. The hourly cleanup removes the remaining chunks. */
const ACCOUNT_DELETION_BATCH_COUNT = 3;

/**
 * Commits `write` and resolves to true, unless the backup has changed since the cleanup began. A
 * change may have made a chunk used again, and has scheduled another cleanup.
 */
type GuardedCommit = (
  write: (transaction: Transaction, usedBytes: number) => void,
) => Promise<boolean>;

function createGuardedCommit({ backup }: BackupReferences, revision: number): GuardedCommit {
  return write =>
    backup.firestore.runTransaction(async transaction => {
      const current = (await transaction.get(backup)).data();
      if (current?.revision !== revision) return false;
      write(transaction, current.usedBytes);
      return true;
    });
}

function getExpiryMs({ completion, createdAtMs }: SnapshotRecord): number {
  return completion ? Infinity : createdAtMs + UNFINISHED_SNAPSHOT_LIFETIME_MS;
}

/** Deletes the pages whose snapshot is gone, and returns the chunks that the others name. */
async function collectUsedChunkIds({ pages, snapshots }: BackupReferences): Promise<Set<string>> {
  // Pages are read first, so the snapshot of each one was created before the second read.
  const { docs } = await pages.get();
  const snapshotIds = new Set((await snapshots.select().get()).docs.map(({ id }) => id));
  const usedChunkIds = new Set<string>();
  for (const page of docs) {
    const { snapshotId, chunkIds } = page.data();
    if (snapshotIds.has(snapshotId)) chunkIds.forEach(id => usedChunkIds.add(id));
    else await page.ref.delete();
  }
  return usedChunkIds;
}

/** Frees the chunks' quota and queues their objects for deletion, in one transaction. */
function releaseChunks(
  { backup, removals }: BackupReferences,
  commit: GuardedCommit,
  chunks: QueryDocumentSnapshot<ChunkRecord>[],
): Promise<boolean> {
  const releasedBytes = chunks.reduce((sum, chunk) => sum + chunk.data().sizeBytes, 0);
  return commit((transaction, usedBytes) => {
    chunks.forEach(({ ref }) => transaction.delete(ref));
    transaction.create(removals.doc(), { objectIds: chunks.map(chunk => chunk.data().objectId) });
    transaction.update(backup, { usedBytes: usedBytes - releasedBytes });
  });
}

async function deleteQueuedObjects(
  { mediaStore }: Dependencies,
  { removals }: BackupReferences,
): Promise<void> {
  for (const removal of (await removals.get()).docs) {
    await Promise.all(removal.data().objectIds.map(id => mediaStore.delete(id)));
    await removal.ref.delete();
  }
}

/** Resolves to true if every chunk was examined. */
async function releaseUnusedChunks(
  references: BackupReferences,
  commit: GuardedCommit,
  maxBatchCount: number,
): Promise<boolean> {
  const usedChunkIds = await collectUsedChunkIds(references);
  let query = references.chunks.limit(CHUNK_BATCH_SIZE);
  for (let batchIndex = 0; batchIndex < maxBatchCount; batchIndex++) {
    const { docs } = await query.get();
    const unusedChunks = docs.filter(({ id }) => !usedChunkIds.has(id));
    if (unusedChunks.length > 0 && !(await releaseChunks(references, commit, unusedChunks)))
      return false;
    if (docs.length < CHUNK_BATCH_SIZE) return true;
    query = query.startAfter(docs.at(-1));
  }
  return false;
}

/** Removes expired unfinished snapshots, then every chunk that no remaining snapshot uses. */
export async function cleanUpBackup(
  dependencies: Dependencies,
  uid: string,
  maxBatchCount = Infinity,
): Promise<void> {
  const references = getBackupReferences(dependencies.firestore, uid);
  const backup = (await references.backup.get()).data();
  if (!backup) return;
  const commit = createGuardedCommit(references, backup.revision);

  let nextExpiryMs = Infinity;
  for (const snapshot of (await references.snapshots.get()).docs) {
    const expiryMs = getExpiryMs(snapshot.data());
    if (backup.wrappedKey && expiryMs > dependencies.now().getTime())
      nextExpiryMs = Math.min(nextExpiryMs, expiryMs);
    else await commit(transaction => transaction.delete(snapshot.ref));
  }

  const isFinished = await releaseUnusedChunks(references, commit, maxBatchCount);
  await deleteQueuedObjects(dependencies, references);
  if (!isFinished) return;
  const cleanupAtMs = nextExpiryMs === Infinity ? null : nextExpiryMs;
  await commit(transaction =>
    backup.wrappedKey
      ? transaction.update(references.backup, { cleanupAtMs })
      : transaction.delete(references.backup),
  );
}

export async function cleanUpDueBackups(dependencies: Dependencies): Promise<void> {
  const dueBackups = await dependencies.firestore
    .collection(BACKUPS_COLLECTION)
    .where('cleanupAtMs', '<=', dependencies.now().getTime())
    .get();
  // A failed cleanup stays due, and must not hold up those of other accounts.
  for (const { id } of dueBackups.docs) await cleanUpBackup(dependencies, id).catch(logger.error);
}

/** Destroys the key first, which makes every chunk unreadable at once. */
export async function deleteBackup(dependencies: Dependencies, uid: string): Promise<void> {
  const { backup } = getBackupReferences(dependencies.firestore, uid);
  if (!(await backup.get()).exists) return;
  await backup.update({ ...createRevisionUpdate(dependencies.now()), wrappedKey: null });
  await cleanUpBackup(dependencies, uid, ACCOUNT_DELETION_BATCH_COUNT);
}
