import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface PreviewServer {
  origin: string;
  close(): void;
}

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function servePreview(): Promise<PreviewServer> {
  // Chromium reuses the compiled code of a script only if it may cache the script.
  const servePreviewFile = sirv('build/preview', { maxAge: 3600, immutable: true });
  const serveBuildFile = sirv('build', { dev: true });
  const server = createServer((request, response) => {
    const isWorkerFile = request.url?.startsWith('/document-worker/');
    (isWorkerFile ? serveBuildFile : servePreviewFile)(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
}
