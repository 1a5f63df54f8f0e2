import type { CameraSubject } from '@/ports/camera';

import { drawField } from './drawField';
import { drawPageOnDesk, drawQrCodeOnDesk } from './drawPage';

export interface Scene {
  subject: CameraSubject;
  /** In pixels. The height is 4/3 of it. */
  width: number;
  zoom: number;
  /** Varies the picture from one photo to the next. */
  variant: number;
}

/** Each painter fills a coordinate space of 900 by 1200. */
const PAINTERS = { scene: drawField, document: drawPageOnDesk, qrCode: drawQrCodeOnDesk };

export async function renderScene({
  subject,
  width,
  zoom,
  variant,
}: Scene): Promise<OffscreenCanvas> {
  const canvas = new OffscreenCanvas(width, (width * 4) / 3);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');
  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale((zoom * width) / 900, (zoom * width) / 900);
  context.translate(-450, -600);
  await PAINTERS[subject](context, variant);
  return canvas;
}

export async function encodeScene(scene: Scene): Promise<Uint8Array> {
  const blob = await (await renderScene(scene)).convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return new Uint8Array(await blob.arrayBuffer());
}
