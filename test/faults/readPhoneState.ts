import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';

import { visitAttachments } from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { markPictures } from '@/database/schema/markPictures';
import { drafts } from '@/database/schema/user';
import { workFiles } from '@/database/schema/workFiles';
import { readScanDraft, SCAN_DRAFT_ID } from '@/features/scanner/services/scanDraft';

import type { TestPhone } from './createTestPhone';

/** One thing that the user has saved. */
export interface Entry {
  /** An item's kind, or `workFile`, `attachment`, `seal` or `draft`. */
  kind: string;
  title: string;
  /** Of the bytes on disk. */
  sha256: string | null;
  /** A value from the row that the item owns, such as a measurement's gata number. */
  detail: string | null;
  workFileId: string | null;
  isDeleted: boolean;
}

/** By row id. */
export type PhoneState = Record<string, Entry>;

const DETAIL_QUERY = sql`
  select item_id, stamp_text from photo_meta
  union all select item_id, query from portal_pdfs
  union all select item_id, gata_number from measurements
  union all select item_id, members ->> '$[0].name' from family_trees
  union all select id, form_values ->> '$.fields.village' from visits`;

export const computeSha256 = (content: Uint8Array | string) =>
  createHash('sha256').update(content).digest('hex');

export function createEntry(fields: Partial<Entry> & Pick<Entry, 'kind'>): Entry {
  return { title: '', sha256: null, detail: null, workFileId: null, isDeleted: false, ...fields };
}

export const isItem = ({ kind }: Entry) =>
  !['workFile', 'attachment', 'seal', 'draft'].includes(kind);

/** Equal for two versions of an entry that differ only in where they are filed or in being deleted. */
export const getContentKey = (id: string, { title, sha256, detail }: Entry) =>
  [id, title, sha256, detail].join();

/** Throws if the file is missing or empty, or differs from the hash in its row. */
function hashFile({ platform }: TestPhone, path: string, rowSha256?: string | null) {
  const filePath = fileURLToPath(platform.files.getUri(path));
  const bytes = existsSync(filePath) ? readFileSync(filePath) : new Uint8Array();
  if (bytes.length === 0) throw new Error(`A row names "${path}", which is missing or empty.`);
  const sha256 = computeSha256(bytes);
  if (rowSha256 && rowSha256 !== sha256) throw new Error(`"${path}" differs from its row's hash.`);
  return sha256;
}

async function readItems(phone: TestPhone): Promise<[string, Entry][]> {
  const { database } = phone.services;
  const details = new Map(await database.values<[string, string]>(DETAIL_QUERY));
  return (await database.select().from(items)).map(row => {
    const { id, kind, title, workFileId } = row;
    if (row.thumbnailPath) hashFile(phone, row.thumbnailPath);
    const sha256 = row.path && hashFile(phone, row.path, row.sha256);
    const detail = details.get(id) ?? null;
    return [id, { kind, title, sha256, detail, workFileId, isDeleted: !!row.deletedAt }];
  });
}

/** A draft's title is its value, and the scan draft's is the hashes of its pages. */
async function readDrafts(phone: TestPhone): Promise<[string, Entry][]> {
  const pages = (await readScanDraft(phone.services))?.pages ?? [];
  const pageHashes = pages.map(page => hashFile(phone, page.path)).join(' ');
  return (await phone.services.database.select().from(drafts)).map(({ id, value }) => [
    id,
    createEntry({
      kind: 'draft',
      title: id === SCAN_DRAFT_ID ? pageHashes : JSON.stringify(value),
    }),
  ]);
}

/** Reads everything that the user has saved, and throws if any row lacks its file. */
export async function readPhoneState(phone: TestPhone): Promise<PhoneState> {
  const readEntries = async (table, getFields) =>
    (await phone.services.database.select().from(table)).map(row => [
      row.id,
      createEntry({ ...getFields(row), isDeleted: !!row.deletedAt }),
    ]);
  return Object.fromEntries([
    ...(await readItems(phone)),
    ...(await readDrafts(phone)),
    ...(await readEntries(workFiles, ({ title }) => ({ kind: 'workFile', title }))),
    ...(await readEntries(markPictures, ({ kind, path, sha256 }) => ({
      kind,
      sha256: hashFile(phone, path, sha256),
    }))),
    ...(await readEntries(visitAttachments, ({ visitId, itemId }) => ({
      kind: 'attachment',
      title: `${visitId} ${itemId}`,
    }))),
  ]);
}
