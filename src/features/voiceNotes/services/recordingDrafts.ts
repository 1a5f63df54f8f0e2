import { like } from 'drizzle-orm';
import { z } from 'zod';

import { waveforms } from '@/database/schema/fieldwork';
import { type Item } from '@/database/schema/items';
import { drafts } from '@/database/schema/user';
import { deleteDraft, saveDraft } from '@/modules/drafts';
import { createItem } from '@/modules/items/itemService';
import { createRecordFields, type Services } from '@/modules/services';
import { attachItemsToVisit } from '@/modules/visits';

import { levelsSchema } from './waveform';

const DRAFT_ID_PREFIX = 'recording:';

const recordingDraftSchema = z.object({
  path: z.string(),
  title: z.string(),
  workFileId: z.string().nullable(),
  visitId: z.string().nullable(),
  startedAtMs: z.number(),
  durationMs: z.number(),
  levels: levelsSchema,
});

/** Written while recording, so that the file can be saved after the process is killed. */
export type RecordingDraft = z.infer<typeof recordingDraftSchema>;

export function saveRecordingDraft(services: Services, draft: RecordingDraft): Promise<void> {
  return saveDraft(services, DRAFT_ID_PREFIX + draft.path, draft);
}

export async function discardRecording({ database, ports }: Services, path: string): Promise<void> {
  await ports.files.remove(path);
  await deleteDraft(database, DRAFT_ID_PREFIX + path);
}

/** Turns the draft into a voice note. Resolves to null if it holds no sound. */
export async function saveRecording(
  services: Services,
  draft: RecordingDraft,
): Promise<Item | null> {
  const { path, title, workFileId, visitId, startedAtMs, durationMs, levels } = draft;
  const { files } = services.ports;
  if (!(await files.exists(path)) || (await files.getSize(path)) === 0) {
    await discardRecording(services, path);
    return null;
  }
  const fields = {
    title,
    workFileId,
    durationMs: Math.round(durationMs),
    createdAt: new Date(startedAtMs),
  };
  return createItem(
    services,
    { ...fields, kind: 'voice', sourcePath: path },
    async (transaction, item) => {
      await transaction
        .insert(waveforms)
        .values({ ...createRecordFields(services), id: item.id, levels });
      if (visitId) await attachItemsToVisit(services, visitId, [item.id], transaction);
      await deleteDraft(transaction, DRAFT_ID_PREFIX + path);
    },
  );
}

/** Saves the recordings that an earlier process left unfinished. Resolves to their items. */
export async function saveInterruptedRecordings(services: Services): Promise<Item[]> {
  const rows = await services.database
    .select()
    .from(drafts)
    .where(like(drafts.id, `${DRAFT_ID_PREFIX}%`));
  const savedItems: Item[] = [];
  for (const row of rows) {
    const item = await saveRecording(services, recordingDraftSchema.parse(row.value));
    if (item) savedItems.push(item);
  }
  return savedItems;
}
