import { AppError } from '@/domain/AppError';
import type { FileSystem } from '@/ports/files';

import {
  type ArchiveJobOptions,
  parseArchiveValue,
  readJson,
  throwIfCancelled,
} from './archiveFiles';
import {
  FORMAT_VERSION,
  type Manifest,
  MANIFEST_NAME,
  manifestHeaderSchema,
  manifestSchema,
  RECORD_FILE_PATH,
  SCHEMA_VERSION,
} from './manifest';
import { readRecordFile } from './recordFiles';

export interface StagedFile {
  stagedPath: string;
  sha256: string;
}

export interface VerifiedArchive {
  /** In the order in which they must be merged. */
  recordFilePaths: string[];
  /** By the path that rows use. */
  userFiles: Map<string, StagedFile>;
}

async function readManifest(files: FileSystem, partDirectory: string): Promise<Manifest> {
  const path = `${partDirectory}/${MANIFEST_NAME}`;
  const content = (await files.exists(path)) ? await readJson(files, path) : undefined;
  const header = manifestHeaderSchema.safeParse(content).data;
  if (!header) throw new AppError('archiveUnrecognized', `"${path}" is not a Sihadda manifest.`);
  if (header.formatVersion > FORMAT_VERSION || header.schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'archiveTooNew',
      `The archive has formatVersion ${header.formatVersion} and schemaVersion ${header.schemaVersion}.`,
    );
  }
  return parseArchiveValue(manifestSchema, content, path);
}

function requireAllParts(manifests: Manifest[]): void {
  if (new Set(manifests.map(manifest => manifest.archiveId)).size !== 1) {
    throw new AppError('archivePartsMixed', 'The parts do not share one archiveId.');
  }
  const partCount = Math.max(...manifests.map(manifest => manifest.partCount));
  const missingNumbers = Array.from({ length: partCount }, (_, index) => index + 1)
    .filter(partNumber => !manifests.some(manifest => manifest.partNumber === partNumber))
    .join(', ');
  if (missingNumbers) {
    throw new AppError(
      'archivePartsMissing',
      `Parts ${missingNumbers} of ${partCount} are missing.`,
      { missingNumbers, partCount },
    );
  }
}

async function requireIntactFile(
  files: FileSystem,
  { stagedPath, sha256 }: StagedFile,
): Promise<void> {
  const isIntact =
    (await files.exists(stagedPath)) && (await files.getSha256(stagedPath)) === sha256;
  if (!isIntact)
    throw new AppError(
      'archiveDamaged',
      `"${stagedPath}" is missing, or its SHA-256 is not ${sha256}.`,
    );
}

/** Checks the parts, every file's hash and every row. It changes nothing. */
export async function verifyArchive(
  files: FileSystem,
  partDirectories: string[],
  { signal, onProgress }: ArchiveJobOptions,
): Promise<VerifiedArchive> {
  const manifests: Manifest[] = [];
  const stagedFiles = new Map<string, StagedFile>();
  for (const partDirectory of partDirectories) {
    const manifest = await readManifest(files, partDirectory);
    manifests.push(manifest);
    for (const { path, sha256 } of manifest.files)
      stagedFiles.set(path, { stagedPath: `${partDirectory}/${path}`, sha256 });
  }
  requireAllParts(manifests);

  const archive: VerifiedArchive = { recordFilePaths: [], userFiles: new Map() };
  const sortedFiles = [...stagedFiles].sort(([first], [second]) => (first < second ? -1 : 1));
  for (const [index, [path, stagedFile]] of sortedFiles.entries()) {
    throwIfCancelled(signal);
    await requireIntactFile(files, stagedFile);
    if (RECORD_FILE_PATH.test(path)) {
      await readRecordFile(files, stagedFile.stagedPath);
      archive.recordFilePaths.push(stagedFile.stagedPath);
    } else {
      archive.userFiles.set(path, stagedFile);
    }
    onProgress?.((index + 1) / sortedFiles.length);
  }
  return archive;
}
