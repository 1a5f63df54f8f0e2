import type { HttpRequest, HttpResponse } from '@/ports/backend';

/** Uses XMLHttpRequest because React Native's fetch reports no progress. */
export function sendHttpRequest({
  method,
  url,
  headers,
  body,
  signal,
  onActivity,
}: HttpRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'arraybuffer';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    // React Native sends progress only to a request that has a `progress` listener of its own.
    request.addEventListener('progress', onActivity);
    request.upload.addEventListener('progress', onActivity);
    request.addEventListener('load', () =>
      resolve({ status: request.status, body: new Uint8Array(request.response) }),
    );
    request.addEventListener('error', () => reject(new Error('The network request failed.')));
    request.addEventListener('timeout', () => reject(new Error('The network request timed out.')));
    request.addEventListener('abort', () => reject(new Error('The network request was aborted.')));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}
