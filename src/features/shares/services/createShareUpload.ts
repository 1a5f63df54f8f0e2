import { callApi, createMediaStore, encryptChunk } from '@/api';
import { encodeBase64Url } from '@/domain/base64Url';
import { type Services, TEMPORARY_DIRECTORY } from '@/modules/services/services';
import type { FileSystem } from '@/ports/files';
import { createShare, finishShare, revokeShare, type ShareSummary } from '@contracts/api/shares';
import { MAX_CHUNK_BYTES } from '@contracts/mediaStore';
import { getChunkContext, getChunkId, SHARE_KEY_BYTES } from '@contracts/shareAccess';
import { countChunks, listFileSpans, type ShareIndex, sumFileBytes } from '@contracts/sharePayload';

import { saveSentShare, type SentShare } from './sentShareStore';
import type { ShareSelection } from './sharedRows';
import { encodeIndex, type StageOptions, stagePayload } from './stagePayload';

export interface ShareSettings {
  /** Null for a link. */
  colleagueCode: string | null;
  pin: string | null;
  expiryDays: number;
}

export interface CreatedShare extends SentShare {
  summary: ShareSummary;
}

export interface ShareUpload {
  /** After a failure, another call resumes the same share at the chunk that failed. */
  run(options: StageOptions & { onProgress?: (fraction: number) => void }): Promise<CreatedShare>;
  /** Gives up an unfinished share. Offline, it stays listed until it is stopped or times out. */
  discard(): Promise<void>;
}

async function readChunk(
  files: FileSystem,
  directory: string,
  index: ShareIndex,
  chunkIndex: number,
): Promise<Uint8Array> {
  if (chunkIndex === 0) return encodeIndex(index);
  const chunk = new Uint8Array(MAX_CHUNK_BYTES);
  let chunkBytes = 0;
  for (const { path, fileOffset, chunkOffset, byteCount } of listFileSpans(
    index.files,
    chunkIndex,
  )) {
    chunk.set(await files.readRange(`${directory}/${path}`, fileOffset, byteCount), chunkOffset);
    chunkBytes += byteCount;
  }
  return chunk.slice(0, chunkBytes);
}

export function createShareUpload(
  services: Services,
  selection: ShareSelection,
  { colleagueCode, pin, expiryDays }: ShareSettings,
): ShareUpload {
  const { ports } = services;
  const shareId = ports.createUuid();
  const keyBytes = ports.cipher.createRandomBytes(SHARE_KEY_BYTES);
  const key = encodeBase64Url(keyBytes);
  const directory = `${TEMPORARY_DIRECTORY}/${shareId}`;
  let stagedIndex: ShareIndex | undefined;
  let nextChunkIndex = 0;

  return {
    async run(options) {
      const { signal, onProgress } = options;
      if (!stagedIndex) await ports.files.remove(directory);
      const index = (stagedIndex ??= await stagePayload(services, selection, directory, options));
      const sizeBytes = sumFileBytes(index.files);
      const colleague = colleagueCode === null ? null : { code: colleagueCode, key };
      await callApi(
        ports,
        createShare,
        { shareId, sizeBytes, expiryDays, pin, colleague },
        { signal },
      );
      const sentShare = {
        shareId,
        title: index.title,
        linkKey: colleague ? null : key,
        createdAtMs: ports.clock.now().getTime(),
      };
      await saveSentShare(ports.keyValueStore, sentShare);

      const mediaStore = createMediaStore(ports, { signal });
      const chunkCount = countChunks(sizeBytes);
      for (; nextChunkIndex < chunkCount; nextChunkIndex++) {
        onProgress?.(nextChunkIndex / chunkCount);
        const position = { context: getChunkContext(shareId), index: nextChunkIndex };
        const plaintext = await readChunk(ports.files, directory, index, nextChunkIndex);
        const stored = await encryptChunk(ports.cipher, keyBytes, position, plaintext);
        await mediaStore.put(getChunkId(shareId, nextChunkIndex), stored);
      }
      const summary = await callApi(ports, finishShare, { shareId }, { signal });
      await ports.files.remove(directory);
      return { ...sentShare, summary };
    },

    async discard() {
      await ports.files.remove(directory);
      if (stagedIndex) await callApi(ports, revokeShare, { shareId }).catch(() => undefined);
    },
  };
}
