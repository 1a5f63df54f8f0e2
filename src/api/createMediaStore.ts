import { hasErrorKind } from '@/domain/AppError';
import type { HttpRequest } from '@/ports/backend';
import { getMediaUsage, MEDIA_PATH, QUOTA_FULL_KIND } from '@contracts/api/media';
import { type MediaStore, MediaStoreError } from '@contracts/mediaStore';

import { type ApiPorts, callApi, type CallOptions, sendApiRequest } from './sendApiRequest';

/** A chunk may take minutes on a rural connection, so only silence this long counts as failure. */
const STALL_TIMEOUT_MS = 45_000;

function throwMediaStoreError(error: unknown): never {
  if (hasErrorKind(error, 'cancelled')) throw error;
  if (hasErrorKind(error, QUOTA_FULL_KIND))
    throw new MediaStoreError('QuotaFull', String(error), error);
  const isOffline = hasErrorKind(error, 'offline') || hasErrorKind(error, 'timeout');
  throw new MediaStoreError(isOffline ? 'Offline' : 'Refused', String(error), error);
}

/** The app's MediaStore, which goes through the functions. `options` apply to every request. */
export function createMediaStore(ports: ApiPorts, options: CallOptions = {}): MediaStore {
  const transfer = (
    method: HttpRequest['method'],
    id: string,
    body?: Uint8Array,
  ): Promise<Uint8Array> =>
    sendApiRequest(ports, {
      ...options,
      method,
      body,
      path: `${MEDIA_PATH}/${id}`,
      headers: { ...options.headers, ...(body && { 'Content-Type': 'application/octet-stream' }) },
      timeoutMs: STALL_TIMEOUT_MS,
      isStallTimeout: true,
    }).catch(throwMediaStoreError);

  return {
    put: (path, bytes) => transfer('PUT', path, bytes).then(() => path),
    get: id => transfer('GET', id),
    delete: async id => void (await transfer('DELETE', id)),
    usage: () => callApi(ports, getMediaUsage, {}, options).catch(throwMediaStoreError),
  };
}
