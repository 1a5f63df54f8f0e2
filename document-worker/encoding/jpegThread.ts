// The script of a web worker that encodes JPEGs. `EncoderPool` starts it.
import encodeJpeg, { init } from '@jsquash/jpeg/encode';

import { releaseImage, type RgbaImage } from '../imaging/raster';

export interface JpegOptions {
  /** From 0 to 100. */
  quality: number;
  hasColour: boolean;
  /** Uses the web view's encoder, which is several times faster than mozjpeg but writes more. */
  prefersSpeed?: boolean;
}

export interface JpegRequest extends JpegOptions {
  /** Only the first request carries it. */
  module?: WebAssembly.Module;
  image: RgbaImage;
}

export type JpegResponse = { jpeg: ArrayBuffer } | { errorMessage: string };

const MOZJPEG_GRAYSCALE = 1;
const MOZJPEG_YCBCR = 3;

async function encodeOnCanvas({ image: { data, width, height }, quality }: JpegRequest) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  context?.putImageData(new ImageData(data, width, height), 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  canvas.width = 0;
  return blob.arrayBuffer();
}

async function handleRequest(request: JpegRequest): Promise<ArrayBuffer> {
  const { module, image, quality, hasColour, prefersSpeed } = request;
  if (module) await init({ module });
  // Web views before iOS 16.4 have no canvas in a web worker.
  if (prefersSpeed && typeof OffscreenCanvas === 'function') return encodeOnCanvas(request);
  return encodeJpeg(image, { quality, color_space: hasColour ? MOZJPEG_YCBCR : MOZJPEG_GRAYSCALE });
}

self.onmessage = async ({ data: request }: MessageEvent<JpegRequest>) => {
  const response: JpegResponse = await handleRequest(request).then(
    jpeg => ({ jpeg }),
    error => ({ errorMessage: String(error) }),
  );
  releaseImage(request.image);
  self.postMessage(response);
};
