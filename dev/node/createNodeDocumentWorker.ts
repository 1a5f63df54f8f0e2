import { randomUUID } from 'node:crypto';
import {
  appendFileSync,
  closeSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readSync,
  statSync,
} from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { AppError } from '@/domain/AppError';
import {
  type ClientPorts,
  DocumentWorkerClient,
} from '@/modules/documents/client/DocumentWorkerClient';
import type { DocumentWorker } from '@/ports/documents';
import type { FileRange } from '@contracts/documentWorker/messages';

import { ChromiumTransport } from './ChromiumTransport';

export interface NodeDocumentWorker {
  /** Accepts absolute input paths as well as paths under the temporary data root. */
  worker: DocumentWorker;
  transport: ChromiumTransport;
  /** Returns the absolute path of a path under the temporary data root. */
  resolvePath(filePath: string): string;
  /** The next job loads the page again. */
  unloadPage(): void;
  /** Closes Chromium and removes the data root. */
  close(): Promise<void>;
}

/** The real worker without the app, for the command line, benchmarks and worker tests. */
export function createNodeDocumentWorker(): NodeDocumentWorker {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'sihadda-documents-'));
  const resolvePath = (filePath: string) => path.resolve(rootDirectory, filePath);
  // Synchronous, because the asynchronous calls take four thread pool round trips per chunk.
  async function appendBase64(filePath: string, base64: string): Promise<void> {
    mkdirSync(path.dirname(resolvePath(filePath)), { recursive: true });
    appendFileSync(resolvePath(filePath), base64, 'base64');
  }
  async function appendRanges(filePath: string, ranges: FileRange[]): Promise<void> {
    const target = openSync(resolvePath(filePath), 'a');
    for (const range of ranges) {
      const source = openSync(resolvePath(range.path), 'r');
      const bytes = Buffer.allocUnsafe(range.byteCount);
      readSync(source, bytes, { position: range.offset });
      closeSync(source);
      appendFileSync(target, bytes);
    }
    closeSync(target);
  }
  const files: ClientPorts['files'] = {
    remove: filePath => rm(resolvePath(filePath), { recursive: true, force: true }),
    async getSize(filePath) {
      if (!existsSync(resolvePath(filePath))) {
        throw new AppError('fileMissing', `File "${filePath}" does not exist.`);
      }
      return statSync(resolvePath(filePath)).size;
    },
    getUri: filePath => pathToFileURL(resolvePath(filePath)).href,
  };
  const transport = new ChromiumTransport();
  const worker = new DocumentWorkerClient(transport.connect, {
    files,
    appendBase64,
    appendRanges,
    createUuid: randomUUID,
  });
  return {
    worker,
    transport,
    resolvePath,
    unloadPage: () => worker.close(),
    async close() {
      worker.close();
      await transport.close();
      await files.remove('.');
    },
  };
}
