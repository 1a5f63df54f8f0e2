import { toByteArray } from 'base64-js';

import { AppError } from '@/domain/AppError';
import { type PortalRequest, requestScript } from '@contracts/portalScripts/request';

import type { PortalSession } from '../PortalSession';

const BASE_PATH = '/bhunakshaserver';
const REQUEST_TIMEOUT_MS = 90_000;

/** Resolves to the response body. `path` is relative to the server, as in `/WMS/tile`. */
export type BhuNakshaClient = (request: PortalRequest, signal?: AbortSignal) => Promise<Uint8Array>;

export async function requestBhuNaksha(
  session: PortalSession,
  request: PortalRequest,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const { status, bodyBase64 } = await session.run(
    requestScript,
    { ...request, path: BASE_PATH + request.path },
    { portalId: 'bhuNaksha', signal, timeoutMs: REQUEST_TIMEOUT_MS },
  );
  if (status >= 400) {
    throw new AppError('portalUnavailable', `${request.path} answered with status ${status}.`);
  }
  return toByteArray(bodyBase64);
}
