import { MAX_PDF_BYTES } from '@contracts/limits';

import { encodeBlob } from '../runtime/encodeBlob';
import { getPageState, postPageEvent } from './pageState';

const CHUNK_BYTES = 384 * 1024;
/** The PDF signature may start anywhere in this many leading bytes. */
const SIGNATURE_SEARCH_BYTES = 1024;

async function sendBlob(blob: Blob, sourceUrl: string): Promise<void> {
  if (blob.size > MAX_PDF_BYTES) {
    return postPageEvent({ type: 'downloadFailure', reason: 'tooLarge' });
  }
  if (!(await blob.slice(0, SIGNATURE_SEARCH_BYTES).text()).includes('%PDF-')) {
    return postPageEvent({ type: 'downloadFailure', reason: 'notPdf' });
  }
  for (let offset = 0; offset < blob.size; offset += CHUNK_BYTES) {
    const base64 = await encodeBlob(blob.slice(offset, offset + CHUNK_BYTES));
    postPageEvent({ type: 'downloadChunk', base64 });
  }
  postPageEvent({ type: 'downloadEnd', sourceUrl });
}

/** Sends the file at `url` to the app. Pass `response` if it has already been requested. */
export async function downloadFile(url: string, response?: Promise<Response>): Promise<void> {
  const state = getPageState();
  if (state.isDownloading) return;
  state.isDownloading = true;
  postPageEvent({ type: 'downloadStart' });
  const sourceUrl = url.startsWith('https:') ? url : location.href;
  try {
    const blob = state.blobs.get(url);
    if (blob) return await sendBlob(blob, sourceUrl);
    const answer = await (response ?? fetch(url));
    if (!answer.ok) throw new Error(`The download answered with status ${answer.status}.`);
    await sendBlob(await answer.blob(), sourceUrl);
  } catch {
    postPageEvent({ type: 'downloadFailure', reason: 'unreachable' });
  } finally {
    state.isDownloading = false;
  }
}
