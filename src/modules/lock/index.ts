import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { createRequiredContext } from '@/hooks/createRequiredContext';
import type { KeyValueStore } from '@/ports/platform';

// Not in the keychain, which on iOS outlives the app and would lock an empty reinstall.
const LOCK_MODE_KEY = 'lockMode';

/** `bio` offers a fingerprint or face first, and the PIN as well. */
const lockModeSchema = z.enum(['off', 'bio', 'pin']);
export type LockMode = z.infer<typeof lockModeSchema>;

export async function readLockMode(store: KeyValueStore): Promise<LockMode> {
  return (await readStoredValue(store, LOCK_MODE_KEY, lockModeSchema)) ?? 'off';
}

export function writeLockMode(store: KeyValueStore, lockMode: LockMode): Promise<void> {
  return writeStoredValue(store, LOCK_MODE_KEY, lockMode);
}

export interface LockModeState {
  lockMode: LockMode;
  saveLockMode: (lockMode: LockMode) => Promise<void>;
}

export const [LockModeContext, useLockMode] =
  createRequiredContext<LockModeState>('LockModeContext');
