import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import type { KeyValueStore } from '@/ports/platform';
import type { Account } from '@contracts/api/accounts';

export const BACKUP_STATE_KEY = 'backupState';
export const AUTOMATIC_MODES = ['off', 'wifi', 'anyNetwork'] as const;

const backupStateSchema = z.object({
  automaticMode: z.enum(AUTOMATIC_MODES),
  /** The account that this phone's data may be backed up to without a question. */
  owner: z.object({ uid: z.string(), email: z.string() }).nullable(),
  lastBackupAt: z.iso.datetime().nullable(),
});

export type BackupState = z.infer<typeof backupStateSchema>;

const INITIAL_STATE: BackupState = { automaticMode: 'off', owner: null, lastBackupAt: null };

export async function readBackupState(store: KeyValueStore): Promise<BackupState> {
  return (await readStoredValue(store, BACKUP_STATE_KEY, backupStateSchema)) ?? INITIAL_STATE;
}

export async function updateBackupState(
  store: KeyValueStore,
  changes: Partial<BackupState>,
): Promise<void> {
  await writeStoredValue(store, BACKUP_STATE_KEY, {
    ...(await readBackupState(store)),
    ...changes,
  });
}

export function createOwnerChanges({ uid, email }: Account): Partial<BackupState> {
  return { owner: { uid, email }, lastBackupAt: null };
}

/** The account that owns this phone's data, if it is not `account`. */
export function findOtherOwner({ owner }: BackupState, account: Account): BackupState['owner'] {
  return owner?.uid === account.uid ? null : owner;
}
