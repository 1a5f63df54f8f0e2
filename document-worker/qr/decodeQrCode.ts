import { prepareZXingModule, purgeZXingModule, readBarcodes } from 'zxing-wasm/reader';

import type { QrOperations } from '@contracts/documentWorker/qrOperations';

import { decodeImage } from '../images/decodeImage';
import type { Handler, Resource } from '../runtime/JobContext';
import { loadBytes } from '../runtime/loadBytes';

/** Keeps the small code of a certificate readable in a photo of the whole page. */
const MAX_LONG_EDGE = 3000;

// Without `wasmBinary`, the library fetches its module from a CDN.
const barcodeReader: Resource<unknown> = {
  load: async () =>
    prepareZXingModule({
      overrides: { wasmBinary: (await loadBytes('zxing.wasm')).buffer },
      fireImmediately: true,
    }),
  release: purgeZXingModule,
};

export const decodeQrCode: Handler<QrOperations['decode-qr']> = async ({ path }, context) => {
  await context.getResource(barcodeReader);
  const image = await decodeImage(
    await context.readFile(path),
    ({ width, height }) => MAX_LONG_EDGE / Math.max(width, height),
  );
  const [result] = await readBarcodes(image, {
    formats: ['QRCode'],
    maxNumberOfSymbols: 1,
    textMode: 'Plain',
  });
  return { text: result?.text || null };
};
