import { toByteArray } from 'base64-js';

import { DocumentWorkerClient } from '@/modules/documents/client/DocumentWorkerClient';
import type { ConnectWorker } from '@/modules/documents/client/transport';
import type { DocumentPorts } from '@/ports/documents';
import type { PlatformPorts } from '@/ports/platform';

import { appendRanges } from './appendRanges';

const connectIframe: ConnectWorker = listener =>
  new Promise((resolve, reject) => {
    const iframe = document.createElement('iframe');
    iframe.hidden = true;
    iframe.src = '/document-worker/index.html';
    iframe.onload = () => {
      const page = iframe.contentWindow;
      if (!page) return reject(new Error('The worker iframe has no window.'));
      Object.assign(page, { ReactNativeWebView: { postMessage: listener.onMessage } });
      resolve({
        send: message => page.postMessage(message, window.location.origin),
        close: () => iframe.remove(),
      });
    };
    document.body.append(iframe);
  });

export function createPreviewDocumentPorts(platform: PlatformPorts): DocumentPorts {
  return {
    documentWorker: new DocumentWorkerClient(connectIframe, {
      ...platform,
      appendBase64: (path, base64) => platform.files.append(path, toByteArray(base64)),
      appendRanges: (path, ranges) => appendRanges(platform.files, path, ranges),
    }),
    DocumentWorkerHost: () => null,
  };
}
