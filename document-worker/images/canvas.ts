import type { Size } from '@contracts/documentWorker/files';

import { decodeBase64 } from '../runtime/base64';

/** Returns the context of a new software canvas. Pass it to `releaseCanvas` when done. */
export function createCanvas({ width, height }: Size, hasAlpha = true): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true, alpha: hasAlpha });
  if (!context) throw new Error(`Cannot allocate a canvas of ${width}×${height} pixels.`);
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Frees the pixels now instead of at the next garbage collection. */
export function releaseCanvas({ canvas }: CanvasRenderingContext2D): void {
  canvas.width = 0;
  canvas.height = 0;
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function hasTransparency({ data }: ImageData): boolean {
  for (let offset = 3; offset < data.length; offset += 4) {
    if (data[offset] !== 255) return true;
  }
  return false;
}

/** Uses the browser's encoder. `toBlob` waits for idle time, which a hidden view may never get. */
export function encodeImage(
  image: ImageData,
  mimeType: 'image/jpeg' | 'image/png',
  quality?: number,
): Uint8Array {
  const context = createCanvas(image, mimeType === 'image/png');
  context.putImageData(image, 0, 0);
  const dataUrl = context.canvas.toDataURL(mimeType, quality);
  releaseCanvas(context);
  return decodeBase64(dataUrl.slice(dataUrl.indexOf(',') + 1));
}
