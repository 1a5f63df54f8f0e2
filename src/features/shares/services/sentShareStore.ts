import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import type { KeyValueStore } from '@/ports/platform';

const STORAGE_KEY = 'sentShares';
/** Longer than the server keeps any share. */
const RETENTION_MS = 45 * 24 * 60 * 60 * 1000;

const sentShareSchema = z.object({
  shareId: z.string(),
  title: z.string(),
  /** Null for a share to a colleague. */
  linkKey: z.string().nullable(),
  createdAtMs: z.number(),
});

/** What only the sending phone knows about a share. */
export type SentShare = z.infer<typeof sentShareSchema>;

export async function readSentShares(store: KeyValueStore): Promise<SentShare[]> {
  return (await readStoredValue(store, STORAGE_KEY, z.array(sentShareSchema))) ?? [];
}

export async function saveSentShare(store: KeyValueStore, share: SentShare): Promise<void> {
  const keptShares = (await readSentShares(store)).filter(
    ({ shareId, createdAtMs }) =>
      shareId !== share.shareId && createdAtMs > share.createdAtMs - RETENTION_MS,
  );
  await writeStoredValue(store, STORAGE_KEY, [...keptShares, share]);
}
