import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PORTAL_IDS } from '@/domain/portals/portalList';

import { recordColumns } from '../recordColumns';
import { items } from './items';

export const portalPdfs = sqliteTable(
  'portal_pdfs',
  {
    ...recordColumns,
    itemId: text()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    sourcePortal: text({ enum: PORTAL_IDS }).notNull(),
    sourceUrl: text().notNull(),
    /** What the user searched for, in words. Empty for a page that they browsed to. */
    query: text().notNull(),
    /** A land record kind such as `khatauni`, or `case`. */
    lookupKind: text(),
    villageCode: text(),
    fetchedAt: integer({ mode: 'timestamp_ms' }).notNull(),
    /** The portal's own file, byte for byte, as opposed to a stamped capture of its page. */
    isOriginal: integer({ mode: 'boolean' }).notNull(),
  },
  table => [index('portal_pdfs_by_item').on(table.itemId)],
);

export type PortalPdf = typeof portalPdfs.$inferSelect;
