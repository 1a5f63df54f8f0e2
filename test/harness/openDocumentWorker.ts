import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import type { PdfSource } from '@contracts/documentWorker/files';
import { createNodeDocumentWorker } from '@dev/node/createNodeDocumentWorker';

/** The real worker for all tests of a file. Call it at the top level. Its reader is PDFium. */
export function openDocumentWorker() {
  const { worker, transport, resolvePath, close } = createNodeDocumentWorker();
  afterAll(close);
  const readFile = ({ path }: { path: string }) => new Uint8Array(readFileSync(resolvePath(path)));
  return {
    worker,
    transport,
    resolvePath,
    readFile,
    async writeFile(bytes: Uint8Array | Promise<Uint8Array>) {
      const path = randomUUID();
      writeFileSync(resolvePath(path), await bytes);
      return { path };
    },
    readTexts: async (source: PdfSource) => (await worker.run('extract-text', source)).pageTexts,
    /** Returns a JPEG with one pixel per point. */
    async renderPage(source: PdfSource, pageIndex = 0) {
      const { pageSizes } = await worker.run('read-info', source);
      const widthPx = pageSizes[pageIndex]!.width;
      return readFile(await worker.run('render-page', { ...source, pageIndex, widthPx }));
    },
  };
}
