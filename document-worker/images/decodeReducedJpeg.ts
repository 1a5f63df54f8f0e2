import type { Size } from '@contracts/documentWorker/files';

/** A JPEG decoder scales by a whole number of eighths. */
const SCALE_DENOMINATOR = 8;
const MAX_SCALE = 0.5;

/** Safari lacks `ImageDecoder`. Frames without `flip` may not follow the EXIF orientation. */
function canDecodeUpright(): boolean {
  return typeof ImageDecoder === 'function' && 'flip' in VideoFrame.prototype;
}

/**
 * Decodes a JPEG of `size` at `scale` or slightly above, without allocating it at full size. Returns
 * `undefined` if the web view or the file does not allow it. The caller closes the frame.
 */
export async function decodeReducedJpeg(
  bytes: Uint8Array<ArrayBuffer>,
  size: Size,
  scale: number,
): Promise<VideoFrame | undefined> {
  const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
  if (!isJpeg || scale > MAX_SCALE || !canDecodeUpright()) return undefined;
  const decodingScale = Math.ceil(scale * SCALE_DENOMINATOR) / SCALE_DENOMINATOR;
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: bytes,
    desiredWidth: Math.ceil(size.width * decodingScale),
    desiredHeight: Math.ceil(size.height * decodingScale),
  });
  try {
    return (await decoder.decode()).image;
  } catch {
    // The full-size decoder reports the cause.
    return undefined;
  } finally {
    decoder.close();
  }
}
