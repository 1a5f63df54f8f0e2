import { z } from 'zod';

import migrations from '@/database/migrations/statements.json';

import { USER_FILE_PATH } from './filePaths';

export const MANIFEST_NAME = 'manifest.json';
export const ARCHIVE_FORMAT = 'sihadda-archive';
export const FORMAT_VERSION = 1;
export const SCHEMA_VERSION = migrations.length;
export const ROWS_PER_RECORD_FILE = 100;

/** Record files are numbered in the order in which they must be merged. */
export const RECORD_FILE_PATH = /^records\/\d{6}\.json$/;

export function getRecordFilePath(index: number): string {
  return `records/${String(index + 1).padStart(6, '0')}.json`;
}

/** The fields that every version of the format keeps, so that a newer one is recognised as such. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  formatVersion: z.int(),
  schemaVersion: z.int(),
});

export const manifestFileSchema = z.object({
  path: z.union([z.string().regex(USER_FILE_PATH), z.string().regex(RECORD_FILE_PATH)]),
  sizeBytes: z.int().nonnegative(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

/** Describes one part of an archive: a directory that holds this manifest and `files`. */
export const manifestSchema = manifestHeaderSchema
  .extend({
    archiveId: z.string(),
    createdAt: z.iso.datetime(),
    partNumber: z.int().positive(),
    partCount: z.int().positive().max(10_000),
    files: z.array(manifestFileSchema),
  })
  .refine(({ partNumber, partCount }) => partNumber <= partCount);

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestFile = z.infer<typeof manifestFileSchema>;
