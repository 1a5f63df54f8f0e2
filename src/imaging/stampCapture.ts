import { consumeImage, decodeImage, encodeJpeg } from './bitmap';
import { addCaptureExif, type CaptureDetails } from './exif';
import { renderStampedImage, type StampLine } from './stamp';
import type { ImageFonts } from './text';
import { renderThumbnail } from './thumbnail';
import { yieldToEventLoop } from './yieldToEventLoop';

export interface StampedCapture {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
}

/** Turns the camera's JPEG into the saved photo: upright, stamped and with new EXIF data. */
export async function stampCapture(
  cameraJpeg: Uint8Array,
  capture: CaptureDetails & { stampLines: StampLine[] },
  fonts: ImageFonts,
): Promise<StampedCapture> {
  const stamped = consumeImage(decodeImage(cameraJpeg), photo =>
    renderStampedImage(photo, capture.stampLines, fonts),
  );
  try {
    await yieldToEventLoop();
    const jpeg = addCaptureExif(encodeJpeg(stamped), capture);
    await yieldToEventLoop();
    return { jpeg, thumbnail: renderThumbnail(stamped) };
  } finally {
    stamped.dispose();
  }
}
