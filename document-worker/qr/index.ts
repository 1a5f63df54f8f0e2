import type { QrOperations } from '@contracts/documentWorker/qrOperations';

import type { HandlerLoaders } from '../runtime/JobContext';

export const qrHandlers: HandlerLoaders<QrOperations> = {
  'decode-qr': async () => (await import('./decodeQrCode')).decodeQrCode,
};
