import { randomUUID } from 'node:crypto';

import { DocumentWorkerClient } from '@/modules/documents/client/DocumentWorkerClient';
import type { DocumentPorts, DocumentWorker } from '@/ports/documents';
import type { FileSystem } from '@/ports/files';
import type { PlatformPorts } from '@/ports/platform';
import type { FileRange } from '@contracts/documentWorker/messages';
import { ChromiumTransport } from '@dev/node/ChromiumTransport';
import { appendRanges } from '@dev/preview/documents/appendRanges';

// Jest evaluates this module once per test file, so the tests of a file share one loaded page.
// It works on the files of the test that queued the latest job.
const transport = new ChromiumTransport();
const clientPorts = {
  files: undefined as unknown as FileSystem,
  createUuid: randomUUID,
  appendBase64: (path: string, base64: string) =>
    clientPorts.files.append(path, Buffer.from(base64, 'base64')),
  appendRanges: (path: string, ranges: FileRange[]) =>
    appendRanges(clientPorts.files, path, ranges),
};
const client = new DocumentWorkerClient(transport.connect, clientPorts);

afterAll(() => {
  client.close();
  return transport.close();
});

export interface FakeDocumentPorts extends DocumentPorts {
  /** Cancels the jobs that have not ended. */
  closeDocumentWorker(): Promise<void>;
}

/** The real worker bundle, in Chromium instead of a web view. */
export function createFakeDocumentPorts({ files }: PlatformPorts): FakeDocumentPorts {
  const controllers: AbortController[] = [];
  const documentWorker: DocumentWorker = {
    run(operation, input, options = {}) {
      const controller = new AbortController();
      controllers.push(controller);
      if (options.signal?.aborted) controller.abort();
      options.signal?.addEventListener('abort', () => controller.abort());
      clientPorts.files = files;
      return client.run(operation, input, { ...options, signal: controller.signal });
    },
  };
  return {
    documentWorker,
    DocumentWorkerHost: () => null,
    closeDocumentWorker: async () =>
      controllers.splice(0).forEach(controller => controller.abort()),
  };
}
