import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type UpdateData,
} from 'firebase-admin/firestore';

import { ApiError } from '../core/ApiError';
import type { Caller } from '../core/authenticate';

export interface BackupRecord {
  /** Null once the account is deleted, while its chunks await removal. */
  wrappedKey: string | null;
  /** The size of every chunk record, whether or not its upload has finished. */
  usedBytes: number;
  /** Incremented by every change to the snapshots, pages or chunks, except those of a cleanup. */
  revision: number;
  /** When the next cleanup is due; null if none is. */
  cleanupAtMs: number | null;
}

export interface SnapshotRecord {
  deviceId: string;
  deviceName: string;
  createdAtMs: number;
  /** Null while the snapshot is unfinished. */
  completion: { completedAt: string; sizeBytes: number; encryptedIndex: string } | null;
}

export interface PageRecord {
  snapshotId: string;
  pageIndex: number;
  chunkIds: string[];
  isComplete: boolean;
}

export interface ChunkRecord {
  /** Random, so that removing an old object cannot hit a later upload of the same chunk. */
  objectId: string;
  sizeBytes: number;
  isStored: boolean;
}

export interface BackupReferences {
  backup: DocumentReference<BackupRecord>;
  snapshots: CollectionReference<SnapshotRecord>;
  pages: CollectionReference<PageRecord>;
  chunks: CollectionReference<ChunkRecord>;
  /** Objects that have lost their chunk record and are still to be deleted from the store. */
  removals: CollectionReference<{ objectIds: string[] }>;
}

export const BACKUPS_COLLECTION = 'backups';

export function getBackupReferences(firestore: Firestore, uid: string): BackupReferences {
  const backup = firestore.collection(BACKUPS_COLLECTION).doc(uid);
  return {
    backup,
    snapshots: backup.collection('backupSnapshots'),
    pages: backup.collection('backupPages'),
    chunks: backup.collection('backupChunks'),
    removals: backup.collection('backupRemovals'),
  } as BackupReferences;
}

/** Stops a cleanup that is running on older data, and schedules a new one. */
export function createRevisionUpdate(now: Date): UpdateData<BackupRecord> {
  return { revision: FieldValue.increment(1), cleanupAtMs: now.getTime() };
}

export function requirePro({ isPro }: Caller): void {
  if (!isPro) throw new ApiError(403, 'backupNeedsPro', 'Pro is not active on this device.');
}
