import { z } from 'zod';

import { BYTES_PER_MB } from '../limits';
import { defineEndpoint, emptyBodySchema } from './endpoint';

export const BACKUP_QUOTA_BYTES = 25_000 * BYTES_PER_MB;
export const KEPT_SNAPSHOT_COUNT = 3;
export const MAX_PAGE_CHUNK_COUNT = 500;
const MAX_PAGE_COUNT = 2_000;
const MAX_ENCRYPTED_INDEX_LENGTH = 500_000;

/** Chunks move with PUT and GET on `<api>/media/backup/<chunkId>`, within the caller's account. */
export const BACKUP_MEDIA_PATH = 'backup';

/** A keyed hash of a file's content, then the chunk's index in that file. */
export const chunkIdSchema = z.string().regex(/^[0-9a-f]{32}-\d{1,5}$/);

const snapshotIdSchema = z.object({ snapshotId: z.uuid() });
const encryptedIndexSchema = z.base64().max(MAX_ENCRYPTED_INDEX_LENGTH);

const snapshotSummarySchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  deviceName: z.string(),
  completedAt: z.iso.datetime(),
  /** The size of its files, those that it shares with other snapshots included. */
  sizeBytes: z.number(),
});

export type SnapshotSummary = z.infer<typeof snapshotSummarySchema>;

/** The complete snapshots of all the account's devices, newest first. */
export const listSnapshots = defineEndpoint(
  'listSnapshots',
  emptyBodySchema,
  z.object({ snapshots: z.array(snapshotSummarySchema) }),
);

/** Starts a snapshot. `key` is the account's backup key in base64. */
export const createSnapshot = defineEndpoint(
  'createSnapshot',
  emptyBodySchema,
  z.object({ snapshotId: z.string(), key: z.base64() }),
);

/**
 * Declares chunks that the snapshot uses, which protects them from removal. The page is complete
 * once this call finds none of them missing, so it is repeated after uploading.
 */
export const saveSnapshotPage = defineEndpoint(
  'saveSnapshotPage',
  snapshotIdSchema.extend({
    pageIndex: z.int().nonnegative().lt(MAX_PAGE_COUNT),
    chunkIds: z.array(chunkIdSchema).min(1).max(MAX_PAGE_CHUNK_COUNT),
  }),
  z.object({ missingChunkIds: z.array(z.string()) }),
);

export const completeSnapshot = defineEndpoint(
  'completeSnapshot',
  snapshotIdSchema.extend({
    pageCount: z.int().positive().max(MAX_PAGE_COUNT),
    sizeBytes: z.int().nonnegative(),
    encryptedIndex: encryptedIndexSchema,
  }),
  emptyBodySchema,
);

export const openSnapshot = defineEndpoint(
  'openSnapshot',
  snapshotIdSchema,
  z.object({ key: z.base64(), encryptedIndex: encryptedIndexSchema }),
);

export const deleteSnapshot = defineEndpoint('deleteSnapshot', snapshotIdSchema, emptyBodySchema);
