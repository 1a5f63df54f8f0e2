import type { HostMessage } from '@contracts/documentWorker/messages';

import { coreHandlers } from './coreHandlers';
import { geoHandlers } from './geo';
import { pdfToolHandlers } from './pdfTools';
import { qrHandlers } from './qr';
import { JobRunner } from './runtime/JobRunner';
import { scanHandlers } from './scan';

declare const ReactNativeWebView: { postMessage(message: string): void };

const runner = new JobRunner(
  { ...coreHandlers, ...geoHandlers, ...pdfToolHandlers, ...qrHandlers, ...scanHandlers },
  message => ReactNativeWebView.postMessage(JSON.stringify(message)),
);

function receiveMessage(event: Event): void {
  runner.receive(JSON.parse((event as MessageEvent<string>).data) as HostMessage);
}

// react-native-webview dispatches on `window` on iOS and on `document` on Android.
window.addEventListener('message', receiveMessage);
document.addEventListener('message', receiveMessage);
