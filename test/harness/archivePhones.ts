import { getTableName } from 'drizzle-orm';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { items } from '@/database/schema/items';
import { exportZipFiles } from '@/features/dataExport/services/exportZipFiles';
import { importZipFiles } from '@/features/dataExport/services/importZipFiles';
import { ARCHIVE_TABLES } from '@/modules/archive/archiveTables';
import { createItem } from '@/modules/items/itemService';
import { createStandInArchivePorts } from '@dev/standIns/createStandInArchivePorts';

import type { ExternalFile } from '../fakes/platform/exchange';
import { createTestServices } from './createTestServices';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** An empty install whose clock advances a second on every reading, so that no two edits tie. */
export async function createPhone(startTime = new Date(2027, 0, 14)) {
  const services = await createTestServices(createStandInArchivePorts);
  let tickCount = 0;
  services.ports.clock.now = () => new Date(startTime.getTime() + 1000 * tickCount++);
  return services;
}

export async function writeSource(phone: Phone, content: string | Uint8Array) {
  const path = `tmp/${phone.ports.createUuid()}.pdf`;
  await phone.ports.files.write(path, typeof content === 'string' ? strToU8(content) : content);
  return path;
}

export async function addPdf(
  phone: Phone,
  title: string,
  content: string | Uint8Array = title,
  workFileId: string | null = null,
) {
  return createItem(phone, {
    kind: 'pdf',
    title,
    workFileId,
    sourcePath: await writeSource(phone, content),
  });
}

export async function exportFrom(phone: Phone, maxPartBytes?: number): Promise<ExternalFile[]> {
  await exportZipFiles(phone, { signal: new AbortController().signal, maxPartBytes });
  return phone.ports.pickers.savedFiles.splice(0);
}

export async function importInto(phone: Phone, zipFiles: ExternalFile[], options = {}) {
  phone.ports.pickers.nextFiles = [...zipFiles];
  return importZipFiles(phone, await phone.ports.pickers.pickFiles(), {
    signal: new AbortController().signal,
    formatCopyTitle: title => `${title} (imported)`,
    ...options,
  });
}

export async function transfer(source: Phone, target: Phone) {
  return importInto(target, await exportFrom(source));
}

/** Every archived row, and the hash of every file under the data root. */
export async function readState({ database, ports: { files } }: Phone) {
  const rows = {};
  for (const { table } of ARCHIVE_TABLES)
    rows[getTableName(table)] = await database.select().from(table);
  const hashes = {};
  for (const { path } of await files.list('.')) hashes[path] = await files.getSha256(path);
  return { rows, hashes };
}

export async function listTitles({ database }: Phone) {
  const rows = await database.select().from(items).orderBy(items.title);
  return rows.filter(row => !row.deletedAt).map(row => row.title);
}

export function editZip(
  { name, bytes }: ExternalFile,
  edit: (entries: Record<string, Uint8Array>) => unknown,
): ExternalFile {
  const entries = unzipSync(bytes);
  edit(entries);
  return { name, bytes: zipSync(entries) };
}
