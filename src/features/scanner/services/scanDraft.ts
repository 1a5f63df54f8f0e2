import { z } from 'zod';

import { deleteDraft, readDraft, saveDraft } from '@/modules/drafts';
import type { Services } from '@/modules/services';
import { SCAN_FILTERS } from '@contracts/documentWorker/scanOperations';

export const SCAN_DRAFT_ID = 'scan';
export const SCAN_DRAFT_DIRECTORY = 'drafts/scan';

const pointSchema = z.object({ x: z.number(), y: z.number() });

const pageSchema = z.object({
  /** The photo, which also identifies the page. */
  path: z.string(),
  /** Null while the user has not changed the detected outline. */
  corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).nullable(),
  quarterTurns: z.number().int().min(0).max(3),
  filter: z.enum(SCAN_FILTERS),
});

const destinationSchema = z.object({
  workFileId: z.string().optional(),
  /** The saved scan that the pages are added to. */
  itemId: z.string().optional(),
});

const draftSchema = z.object({ destination: destinationSchema, pages: z.array(pageSchema) });

export type DraftPage = z.infer<typeof pageSchema>;
export type ScanDestination = z.infer<typeof destinationSchema>;
export type ScanDraft = z.infer<typeof draftSchema>;
export type PagesChange = (pages: DraftPage[]) => DraftPage[];

export function readScanDraft(services: Services): Promise<ScanDraft | null> {
  return readDraft(services, SCAN_DRAFT_ID, draftSchema);
}

/** A draft exists only while it has pages. Photos stay until it is saved or discarded, for Undo. */
export function changeDraftPages(
  services: Services,
  destination: ScanDestination,
  change: PagesChange,
): Promise<void> {
  return services.database.transaction(async database => {
    const transactionServices = { ...services, database };
    const pages = change((await readScanDraft(transactionServices))?.pages ?? []);
    if (pages.length === 0) await deleteDraft(database, SCAN_DRAFT_ID);
    else await saveDraft(transactionServices, SCAN_DRAFT_ID, { destination, pages });
  });
}

export async function discardScanDraft({ database, ports }: Services): Promise<void> {
  await deleteDraft(database, SCAN_DRAFT_ID);
  await ports.files.remove(SCAN_DRAFT_DIRECTORY);
}

/**
 * Adds the photo that `writePhoto` creates, with the filter of the page before it. With
 * `replacedPath` it takes that page's position and filter.
 */
export async function addDraftPhoto(
  services: Services,
  destination: ScanDestination,
  writePhoto: (path: string) => Promise<unknown>,
  replacedPath?: string,
): Promise<void> {
  const path = `${SCAN_DRAFT_DIRECTORY}/${services.ports.createUuid()}.jpg`;
  await writePhoto(path);
  await services.ports.files.flush(path);
  const newPage = { path, corners: null, quarterTurns: 0 };
  await changeDraftPages(services, destination, pages =>
    pages.some(page => page.path === replacedPath)
      ? pages.map(page => (page.path === replacedPath ? { ...page, ...newPage } : page))
      : [...pages, { ...newPage, filter: pages.at(-1)?.filter ?? 'colour' }],
  );
}
