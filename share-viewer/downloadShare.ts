import { AppError, hasErrorKind } from '@/domain/AppError';
import { decodeBase64Url } from '@/domain/base64Url';
import { getMimeType } from '@/domain/fileNames';
import type { OpenedShare, ShareSummary } from '@contracts/api/shares';
import { CHUNK_NONCE_BYTES, formatAssociatedData } from '@contracts/mediaStore';
import {
  getChunkContext,
  getChunkId,
  SHARE_TICKET_HEADER,
  type ShareLink,
} from '@contracts/shareAccess';
import { countChunks, type ShareIndex, sumFileBytes } from '@contracts/sharePayload';

const OPEN_TIMEOUT_MS = 15_000;
const CHUNK_TIMEOUT_MS = 180_000;
const MAX_TEXT_PREVIEW_BYTES = 100_000;

export interface ViewerFile {
  name: string;
  sizeBytes: number;
  /** Chosen from a fixed list by extension, which has no type that a browser runs. */
  mimeType: string;
  url: string;
  /** The beginning of a text file. */
  text: string | null;
}

export interface DownloadedShare {
  share: ShareSummary;
  title: string;
  files: ViewerFile[];
}

async function sendRequest(path: string, init: RequestInit, timeoutMs: number): Promise<Blob> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const { isOk, body } = await fetch(`../${path}`, { ...init, signal: controller.signal })
    .then(async response => ({ isOk: response.ok, body: await response.blob() }))
    .catch(error => {
      throw new AppError('offline', `${path} failed: ${error}`);
    })
    .finally(() => clearTimeout(timer));
  if (isOk) return body;
  const { kind, message, details } = JSON.parse(await body.text()).error;
  throw new AppError(kind, message, details);
}

async function openShare(shareId: string, pin: string | null): Promise<OpenedShare> {
  const headers = { 'Content-Type': 'application/json' };
  const init = { method: 'POST', headers, body: JSON.stringify({ shareId, pin }) };
  return JSON.parse(await (await sendRequest('openShare', init, OPEN_TIMEOUT_MS)).text());
}

async function decryptChunk(
  { shareId, key }: ShareLink,
  index: number,
  stored: Blob,
): Promise<Blob> {
  const keyBytes = new Uint8Array(decodeBase64Url(key));
  const cryptoKey = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt']);
  const bytes = await stored.arrayBuffer();
  const associatedData = formatAssociatedData({ context: getChunkContext(shareId), index });
  const algorithm = {
    name: 'AES-GCM',
    iv: bytes.slice(0, CHUNK_NONCE_BYTES),
    additionalData: new TextEncoder().encode(associatedData),
  };
  try {
    return new Blob([
      await crypto.subtle.decrypt(algorithm, cryptoKey, bytes.slice(CHUNK_NONCE_BYTES)),
    ]);
  } catch {
    throw new AppError('chunkDamaged', `Chunk ${index} failed authentication.`);
  }
}

async function splitPayload(payload: Blob, index: ShareIndex): Promise<ViewerFile[]> {
  const files: ViewerFile[] = [];
  let offset = 0;
  for (const { name, sizeBytes } of index.files) {
    if (name) {
      const mimeType = getMimeType(name);
      const content = payload.slice(offset, offset + sizeBytes, mimeType);
      const text =
        mimeType === 'text/plain' ? await content.slice(0, MAX_TEXT_PREVIEW_BYTES).text() : null;
      files.push({ name, sizeBytes, mimeType, text, url: URL.createObjectURL(content) });
    }
    offset += sizeBytes;
  }
  return files;
}

/** Returns the function that opens the share. After a failure, it resumes at the failed chunk. */
export function createShareDownloader(
  link: ShareLink,
  onProgress: (fraction: number) => void,
): (pin: string | null) => Promise<DownloadedShare> {
  const payloadChunks: Blob[] = [];

  return async pin => {
    let opened = await openShare(link.shareId, pin);

    async function readChunk(chunkIndex: number): Promise<Blob> {
      const fetchChunk = (): Promise<Blob> =>
        sendRequest(
          `media/${getChunkId(link.shareId, chunkIndex)}`,
          { headers: { [SHARE_TICKET_HEADER]: opened.ticket } },
          CHUNK_TIMEOUT_MS,
        );
      const stored = await fetchChunk().catch(async error => {
        if (!hasErrorKind(error, 'shareTicketInvalid')) throw error;
        opened = await openShare(link.shareId, pin);
        return fetchChunk();
      });
      return decryptChunk(link, chunkIndex, stored);
    }

    const index: ShareIndex = JSON.parse(await (await readChunk(0)).text());
    const chunkCount = countChunks(sumFileBytes(index.files));
    for (let chunkIndex = payloadChunks.length + 1; chunkIndex < chunkCount; chunkIndex++) {
      onProgress(chunkIndex / chunkCount);
      payloadChunks.push(await readChunk(chunkIndex));
    }
    const files = await splitPayload(new Blob(payloadChunks), index);
    return { share: opened.share, title: index.title, files };
  };
}
