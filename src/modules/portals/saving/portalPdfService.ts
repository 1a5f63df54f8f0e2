import type { UseQueryResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';

import type { Item } from '@/database/schema/items';
import { type PortalPdf, portalPdfs } from '@/database/schema/portals';
import { savePdfItem } from '@/modules/documents/savePdfItem';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';

export type PortalSource = Omit<
  PortalPdf,
  'id' | 'itemId' | 'createdAt' | 'updatedAt' | 'deletedAt'
>;

export interface NewPortalPdf {
  path: string;
  title: string;
  workFileId: string | null;
  source: PortalSource;
  /** The page's own text. Devanagari extracted from a printed PDF is often out of order. */
  pageText?: string;
}

/** Moves the PDF at `path`, unchanged, into a new item and records its source beside it. */
export function savePortalPdf(
  services: Services,
  { source, pageText, ...fields }: NewPortalPdf,
): Promise<Item> {
  return savePdfItem(
    services,
    { ...fields, kind: 'portalPdf', body: source.query, ...(pageText && { ocrText: pageText }) },
    (transaction, item) =>
      transaction
        .insert(portalPdfs)
        .values({ ...createRecordFields(services), ...source, itemId: item.id }),
  );
}

export function usePortalPdf(itemId: string): UseQueryResult<PortalPdf | null> {
  return useDatabaseQuery({
    key: ['portalPdf', itemId],
    tables: [portalPdfs],
    read: async ({ database }) =>
      (await database.select().from(portalPdfs).where(eq(portalPdfs.itemId, itemId)).get()) ?? null,
  });
}
