import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { callApi, createMediaStore, decryptChunk } from '@/api';
import { AppError, hasErrorKind } from '@/domain/AppError';
import { decodeBase64Url } from '@/domain/base64Url';
import { type ArchiveJobOptions, parseArchiveValue } from '@/modules/archive/archiveFiles';
import { type Services, TEMPORARY_DIRECTORY } from '@/modules/services/services';
import { type OpenedShare, openShare, type ShareSummary } from '@contracts/api/shares';
import { MediaStoreError } from '@contracts/mediaStore';
import { getChunkContext, getChunkId, SHARE_TICKET_HEADER } from '@contracts/shareAccess';
import {
  countChunks,
  listFileSpans,
  SHARE_FORMAT_VERSION,
  type ShareIndex,
  sumFileBytes,
} from '@contracts/sharePayload';

import { type ImportedShare, importShare } from './importShare';
import { throwShareError } from './throwShareError';

/** No segment starts with a dot, so a file cannot be written outside the download directory. */
const PAYLOAD_PATH = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

const indexSchema = z.object({
  formatVersion: z.literal(SHARE_FORMAT_VERSION),
  title: z.string(),
  files: z.array(
    z.object({
      path: z.string().regex(PAYLOAD_PATH),
      sizeBytes: z.int().min(0),
      name: z.string().optional(),
    }),
  ),
});

export interface ShareAddress {
  shareId: string;
  /** From a link. Absent for a share to a colleague, whose key the server holds. */
  key?: string;
}

export interface ShareReader {
  summary: ShareSummary;
  index: ShareIndex;
  /** Downloads and imports the share. After a failure, another call resumes the download. */
  importContent(options: ArchiveJobOptions): Promise<ImportedShare>;
}

function parseIndex(bytes: Uint8Array): ShareIndex {
  const content = JSON.parse(strFromU8(bytes));
  if (content?.formatVersion > SHARE_FORMAT_VERSION)
    throw new AppError('archiveTooNew', `The share has formatVersion ${content.formatVersion}.`);
  return parseArchiveValue(indexSchema, content, 'index');
}

async function createShareReader(
  services: Services,
  { shareId, key }: ShareAddress,
  pin: string | null,
): Promise<ShareReader> {
  const { ports } = services;
  const requestAccess = (): Promise<OpenedShare> =>
    callApi(ports, openShare, { shareId, pin }, { isPublic: key !== undefined });
  let opened = await requestAccess();
  const encodedKey = opened.key ?? key;
  if (!encodedKey) throw new AppError('shareLinkInvalid', `Share "${shareId}" needs a link's key.`);
  const keyBytes = decodeBase64Url(encodedKey);

  async function readChunk(chunkIndex: number, signal?: AbortSignal): Promise<Uint8Array> {
    const fetchChunk = (): Promise<Uint8Array> =>
      createMediaStore(ports, {
        signal,
        isPublic: true,
        headers: { [SHARE_TICKET_HEADER]: opened.ticket },
      }).get(getChunkId(shareId, chunkIndex));
    const stored = await fetchChunk().catch(async error => {
      if (!(error instanceof MediaStoreError && hasErrorKind(error.cause, 'shareTicketInvalid')))
        throw error;
      opened = await requestAccess();
      return fetchChunk();
    });
    return decryptChunk(
      ports.cipher,
      keyBytes,
      { context: getChunkContext(shareId), index: chunkIndex },
      stored,
    );
  }

  const index = parseIndex(await readChunk(0));
  const chunkCount = countChunks(sumFileBytes(index.files));
  const directory = `${TEMPORARY_DIRECTORY}/${ports.createUuid()}`;
  let nextChunkIndex = 1;

  async function removeDownload(): Promise<void> {
    nextChunkIndex = 1;
    await ports.files.remove(directory);
  }

  async function saveChunk(chunk: Uint8Array, chunkIndex: number): Promise<void> {
    for (const { path, chunkOffset, byteCount } of listFileSpans(index.files, chunkIndex))
      await ports.files.append(
        `${directory}/${path}`,
        chunk.slice(chunkOffset, chunkOffset + byteCount),
      );
  }

  async function importContent({ signal, onProgress }: ArchiveJobOptions): Promise<ImportedShare> {
    for (; nextChunkIndex < chunkCount; nextChunkIndex++) {
      onProgress?.(nextChunkIndex / chunkCount);
      // A chunk that was only partly appended cannot be resumed.
      await saveChunk(await readChunk(nextChunkIndex, signal), nextChunkIndex).catch(
        async error => {
          await removeDownload();
          throw error;
        },
      );
    }
    onProgress?.(1);
    return importShare(services, directory, signal).finally(removeDownload);
  }

  return { summary: opened.share, index, importContent };
}

/** Passes the PIN gate and reads the share's index. */
export function openShareReader(
  services: Services,
  address: ShareAddress,
  pin: string | null,
): Promise<ShareReader> {
  return createShareReader(services, address, pin).catch(throwShareError);
}
