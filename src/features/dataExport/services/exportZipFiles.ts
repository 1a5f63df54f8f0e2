import { format } from 'date-fns/format';

import { AppError } from '@/domain/AppError';
import { getMimeType } from '@/domain/fileNames';
import {
  type ArchiveJobOptions,
  type ArchivePlan,
  planArchive,
  recordCompletedExport,
  requireFreeSpace,
  stageArchivePart,
  throwIfCancelled,
} from '@/modules/archive';
import { type Services, TEMPORARY_DIRECTORY } from '@/modules/services';
import { BYTES_PER_MB } from '@contracts/limits';

const MAX_PART_BYTES = 1_000 * BYTES_PER_MB;
const MIN_PART_BYTES = 50 * BYTES_PER_MB;
/** A part exists twice at a time: staged and zipped, then zipped and handed to the picker. */
const PART_COPY_COUNT = 2;
/** The share of a part's progress that staging takes; zipping and saving report none. */
const STAGING_PROGRESS_SHARE = 0.8;

export interface ExportPart {
  partNumber: number;
  partCount: number;
}

export interface ExportOptions extends ArchiveJobOptions {
  onPartStart?: (part: ExportPart) => void;
  maxPartBytes?: number;
}

export interface ExportSummary {
  fileNames: string[];
  sizeBytes: number;
  omittedFileCount: number;
}

/** Smaller parts on a nearly full phone, so that it can still export to a card or a drive. */
function choosePartBytes(freeBytes: number): number {
  return Math.min(MAX_PART_BYTES, Math.max(MIN_PART_BYTES, freeBytes / (2 * PART_COPY_COUNT)));
}

function getPartFileName({ createdAt, partSizesBytes }: ArchivePlan, partIndex: number): string {
  const partSuffix =
    partSizesBytes.length > 1 ? `-part-${partIndex + 1}-of-${partSizesBytes.length}` : '';
  return `Sihadda-${format(createdAt, 'yyyy-MM-dd-HHmm')}${partSuffix}.zip`;
}

async function savePart(
  { ports }: Services,
  plan: ArchivePlan,
  partIndex: number,
  { signal, onProgress }: ArchiveJobOptions,
): Promise<string> {
  const { files, pickers, zipArchiver } = ports;
  const partDirectory = `${plan.directory}/part`;
  const path = `${plan.directory}/part.zip`;
  const name = getPartFileName(plan, partIndex);
  await stageArchivePart(files, plan, { partIndex, partDirectory, signal, onProgress });
  await zipArchiver.zipDirectory(partDirectory, path, signal);
  await files.remove(partDirectory);
  throwIfCancelled(signal);
  if (!(await pickers.saveFile({ path, name, mimeType: getMimeType(name) }))) {
    throw new AppError('exportNotSaved', `The picker was closed without saving "${name}".`);
  }
  await files.remove(path);
  return name;
}

/** Writes one part at a time, and asks the user where to save each. */
export async function exportZipFiles(
  services: Services,
  { signal, onProgress, onPartStart, maxPartBytes }: ExportOptions,
): Promise<ExportSummary> {
  const { files, createUuid } = services.ports;
  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  try {
    const plan = await planArchive(services, {
      directory,
      signal,
      maxPartBytes: maxPartBytes ?? choosePartBytes(await files.getFreeBytes()),
    });
    const partCount = plan.partSizesBytes.length;
    await requireFreeSpace(files, PART_COPY_COUNT * Math.max(...plan.partSizesBytes));

    const fileNames: string[] = [];
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      onPartStart?.({ partNumber: partIndex + 1, partCount });
      const reportStaging = (fraction: number): void =>
        onProgress?.((partIndex + fraction * STAGING_PROGRESS_SHARE) / partCount);
      fileNames.push(
        await savePart(services, plan, partIndex, { signal, onProgress: reportStaging }),
      );
    }
    await recordCompletedExport(services, plan.archiveId);
    const sizeBytes = plan.partSizesBytes.reduce((sum, partBytes) => sum + partBytes, 0);
    return { fileNames, sizeBytes, omittedFileCount: plan.omittedFileCount };
  } finally {
    await files.remove(directory);
  }
}
