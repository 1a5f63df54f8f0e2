import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { GeoBounds, OverlayContent } from '@/domain/maps/types';
import type { VillageSheet } from '@/domain/maps/villageSheet';

import { recordColumns } from '../recordColumns';

/** Imagery can be large and can be obtained again, so it has no record columns and is not exported. */
export const tilePacks = sqliteTable('tile_packs', {
  id: text().primaryKey(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  name: text().notNull(),
  attribution: text().notNull(),
  path: text().notNull(),
  format: text({ enum: ['mbtiles', 'pmtiles'] }).notNull(),
  sizeBytes: integer().notNull(),
  bounds: text({ mode: 'json' }).$type<GeoBounds>().notNull(),
  minZoom: integer().notNull(),
  maxZoom: integer().notNull(),
});

export const mapOverlays = sqliteTable('map_overlays', {
  ...recordColumns,
  name: text().notNull(),
  content: text({ mode: 'json' }).$type<OverlayContent>().notNull(),
  sizeBytes: integer().notNull(),
  opacity: real().notNull(),
  offsetEastM: real().notNull().default(0),
  offsetNorthM: real().notNull().default(0),
  /** Null unless the overlay was downloaded from BhuNaksha. */
  villageSheet: text({ mode: 'json' }).$type<VillageSheet>(),
});

export type TilePack = typeof tilePacks.$inferSelect;
export type MapOverlay = typeof mapOverlays.$inferSelect;
