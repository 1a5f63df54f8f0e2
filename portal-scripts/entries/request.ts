import type { PortalRequest, requestScript } from '@contracts/portalScripts/request';

import { encodeBlob } from '../runtime/encodeBlob';
import type { ScriptHandler } from '../runtime/runScript';

function createRequestInit({ form, json }: PortalRequest): RequestInit {
  if (form) return { method: 'POST', body: new URLSearchParams(form) };
  if (!json) return {};
  const headers = { 'Content-Type': 'application/json' };
  return { method: 'POST', headers, body: JSON.stringify(json) };
}

export const handleCall: ScriptHandler<typeof requestScript> = async (request, { signal }) => {
  const query = request.query ? `?${new URLSearchParams(request.query)}` : '';
  const response = await fetch(request.path + query, {
    ...createRequestInit(request),
    mode: 'same-origin',
    signal,
  });
  return { status: response.status, bodyBase64: await encodeBlob(await response.blob()) };
};
