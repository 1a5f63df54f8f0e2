import { DocumentWorkerClient } from '@/modules/documents/client/DocumentWorkerClient';
import type { DocumentPorts } from '@/ports/documents';
import type { PlatformPorts } from '@/ports/platform';

import { appendBase64, appendRanges } from '../platform/files';
import { createWebViewTransport } from './createWebViewTransport';
import { prepareWorkerPage } from './prepareWorkerPage';

export function createDocumentPorts(platform: PlatformPorts): DocumentPorts {
  const { connect, Host } = createWebViewTransport(() => prepareWorkerPage(platform.files));
  return {
    documentWorker: new DocumentWorkerClient(connect, { ...platform, appendBase64, appendRanges }),
    DocumentWorkerHost: Host,
  };
}
