import { DOMParser } from '@xmldom/xmldom';
import { AwsClient } from 'aws4fetch';

import { type MediaStore, MediaStoreError } from '@contracts/mediaStore';

export interface S3Config {
  /** Path style (`https://host/bucket`) or virtual-host style (`https://bucket.host`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;
const INSUFFICIENT_STORAGE_STATUS = 507;

function createStatusError(method: string, status: number): MediaStoreError {
  const message = `S3 ${method} answered with status ${status}.`;
  if (status === INSUFFICIENT_STORAGE_STATUS) return new MediaStoreError('QuotaFull', message);
  return new MediaStoreError(status >= 500 || status === 429 ? 'Offline' : 'Refused', message);
}

export function createS3MediaStore({ bucketUrl, ...credentials }: S3Config): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
  const baseUrl = bucketUrl.replace(/\/$/, '');
  const getObjectUrl = (id: string): string =>
    `${baseUrl}/${id.split('/').map(encodeURIComponent).join('/')}`;

  async function sendRequest(method: string, url: string, body?: Uint8Array): Promise<Response> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client
      .fetch(url, { method, body: body as BodyInit, signal })
      .catch(error => {
        throw new MediaStoreError('Offline', `S3 ${method} got no answer.`, error);
      });
    const isAlreadyDeleted = method === 'DELETE' && response.status === 404;
    if (!response.ok && !isAlreadyDeleted) throw createStatusError(method, response.status);
    return response;
  }

  async function sumObjectSizes(continuationToken?: string): Promise<number> {
    const query = new URLSearchParams({ 'list-type': '2' });
    if (continuationToken) query.set('continuation-token', continuationToken);
    const xml = await (await sendRequest('GET', `${baseUrl}?${query}`)).text();
    const listing = new DOMParser().parseFromString(xml, 'text/xml');
    const readTexts = (tagName: string): string[] =>
      Array.from(listing.getElementsByTagName(tagName), element => element.textContent ?? '');
    const pageBytes = readTexts('Size').reduce((total, size) => total + Number(size), 0);
    const [nextToken] = readTexts('NextContinuationToken');
    return pageBytes + (nextToken ? await sumObjectSizes(nextToken) : 0);
  }

  return {
    put: (path, bytes) => sendRequest('PUT', getObjectUrl(path), bytes).then(() => path),
    get: async id =>
      new Uint8Array(await (await sendRequest('GET', getObjectUrl(id))).arrayBuffer()),
    delete: async id => void (await sendRequest('DELETE', getObjectUrl(id))),
    usage: async () => ({ usedBytes: await sumObjectSizes() }),
  };
}
