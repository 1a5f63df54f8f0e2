import { DocumentWorkerClient } from '@/modules/documents/client/DocumentWorkerClient';
import type { DocumentPorts } from '@/ports/documents';
import type { PlatformPorts } from '@/ports/platform';
import { ChromiumTransport } from '@dev/node/ChromiumTransport';

// Jest evaluates this module once per test file, so the tests of a file share one browser.
const transport = new ChromiumTransport();
afterAll(() => transport.close());

export interface FakeDocumentPorts extends DocumentPorts {
  /** Cancels the remaining jobs and closes the worker page. */
  closeDocumentWorker(): Promise<void>;
}

/** The real worker bundle, in Chromium instead of a web view. */
export function createFakeDocumentPorts(platform: PlatformPorts): FakeDocumentPorts {
  const documentWorker = new DocumentWorkerClient(transport.connect, platform);
  return {
    documentWorker,
    DocumentWorkerHost: () => null,
    closeDocumentWorker: async () => documentWorker.close(),
  };
}
