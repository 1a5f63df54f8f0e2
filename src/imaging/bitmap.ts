import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';

import { AppError } from '@/domain/AppError';
import { imageColors } from '@/theme/imageColors';

import { getRotatedSize, type Rect, type Size } from './geometry';

const DEFAULT_JPEG_QUALITY = 88;

export type Drawing = (canvas: SkCanvas, size: Size) => void;

/** Skia applies the EXIF orientation, so the result is upright. The caller disposes of it. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new AppError('imageUnreadable', `Cannot decode ${bytes.length} bytes.`);
  return image;
}

/**
 * Disposes of `image` after `operation`. A 12-megapixel bitmap holds 48 MB of native memory, which
 * must not wait for the garbage collector.
 */
export function consumeImage<Result>(
  image: SkImage,
  operation: (image: SkImage) => Result,
): Result {
  try {
    return operation(image);
  } finally {
    image.dispose();
  }
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Draws on white, since JPEG has no transparency. The caller disposes of the result. */
export function renderImage(size: Size, draw: Drawing): SkImage {
  // A raster surface: a GPU surface is limited to 4,096 pixels a side on some phones.
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width}x${size.height} surface.`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(imageColors.white));
    draw(canvas, size);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** The result holds no EXIF data. */
export function encodeJpeg(image: SkImage, quality = DEFAULT_JPEG_QUALITY): Uint8Array {
  return image.encodeToBytes(ImageFormat.JPEG, quality);
}

export function renderJpeg(size: Size, draw: Drawing, quality?: number): Uint8Array {
  return consumeImage(renderImage(size, draw), image => encodeJpeg(image, quality));
}

/** Scales the whole of `image` to `target`. Mipmaps keep small print legible when reducing. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  target: Size & Partial<Rect>,
  paint?: SkPaint,
): void {
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(target.x ?? 0, target.y ?? 0, target.width, target.height),
    FilterMode.Linear,
    MipmapMode.Linear,
    paint ?? Skia.Paint(),
  );
}

/** Turns later drawing clockwise within an area of `size`. Returns that area's size as turned. */
export function rotateCanvas(canvas: SkCanvas, size: Size, quarterTurnCount: number): Size {
  const rotatedSize = getRotatedSize(size, quarterTurnCount);
  canvas.translate(size.width / 2, size.height / 2);
  canvas.rotate(90 * quarterTurnCount, 0, 0);
  canvas.translate(-rotatedSize.width / 2, -rotatedSize.height / 2);
  return rotatedSize;
}

export function scaleImage(image: SkImage, size: Size): SkImage {
  return renderImage(size, canvas => drawScaledImage(canvas, image, size));
}

export function rasterizeImage(image: SkImage): SkImage {
  return renderImage(getImageSize(image), canvas => canvas.drawImage(image, 0, 0));
}
