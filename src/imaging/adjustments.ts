import { Skia, type SkCanvas, type SkImage, type SkPaint } from '@shopify/react-native-skia';

import { drawScaledImage, getImageSize, renderImage, rotateCanvas } from './bitmap';
import { getRotatedSize, type Rect, type Size } from './geometry';

export interface Adjustments {
  /** Clockwise. */
  quarterTurnCount: number;
  /** In fractions of the rotated image's width and height. */
  crop: Rect;
  /** From -1 to 1, where 0 changes nothing. */
  brightness: number;
  /** From -1 to 1, where 0 changes nothing. */
  contrast: number;
}

export const NO_ADJUSTMENTS: Adjustments = {
  quarterTurnCount: 0,
  crop: { x: 0, y: 0, width: 1, height: 1 },
  brightness: 0,
  contrast: 0,
};

const MAX_BRIGHTNESS_OFFSET = 0.4;

/** Turns clockwise by a quarter, with the crop following the same part of the picture. */
export function rotateAdjustments(adjustments: Adjustments): Adjustments {
  const { x, y, width, height } = adjustments.crop;
  return {
    ...adjustments,
    quarterTurnCount: (adjustments.quarterTurnCount + 1) % 4,
    crop: { x: 1 - y - height, y: x, width: height, height: width },
  };
}

function createTonePaint({ brightness, contrast }: Adjustments): SkPaint {
  // Contrast pivots on mid grey, from half to twice the original slope.
  const slope = 2 ** contrast;
  const offset = (1 - slope) / 2 + brightness * MAX_BRIGHTNESS_OFFSET;
  const paint = Skia.Paint();
  paint.setColorFilter(
    Skia.ColorFilter.MakeMatrix([
      ...[slope, 0, 0, 0, offset],
      ...[0, slope, 0, 0, offset],
      ...[0, 0, slope, 0, offset],
      ...[0, 0, 0, 1, 0],
    ]),
  );
  return paint;
}

/** Fills `size` with the rotated and toned image, uncropped. */
export function drawAdjustedImage(
  canvas: SkCanvas,
  size: Size,
  image: SkImage,
  adjustments: Adjustments,
): void {
  canvas.save();
  const unrotatedSize = rotateCanvas(canvas, size, adjustments.quarterTurnCount);
  drawScaledImage(canvas, image, unrotatedSize, createTonePaint(adjustments));
  canvas.restore();
}

/** The caller disposes of the result. */
export function renderAdjustedImage(image: SkImage, adjustments: Adjustments): SkImage {
  const { crop, quarterTurnCount } = adjustments;
  const size = getRotatedSize(getImageSize(image), quarterTurnCount);
  const left = Math.floor(crop.x * size.width);
  const top = Math.floor(crop.y * size.height);
  const croppedSize = {
    width: Math.max(1, Math.round(crop.width * size.width)),
    height: Math.max(1, Math.round(crop.height * size.height)),
  };
  return renderImage(croppedSize, canvas => {
    canvas.translate(-left, -top);
    drawAdjustedImage(canvas, size, image, adjustments);
  });
}
