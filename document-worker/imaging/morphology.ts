import { createGreyImage, type GreyImage, WHITE } from './raster';

/** Takes each row's running maximum and transposes, so that two calls cover a square window. */
function spreadLightAndTranspose({ width, height, luminance }: GreyImage, radius: number) {
  const result = createGreyImage({ width: height, height: width });
  const row = new Uint8Array(width + 2 * radius);
  const windowLength = 2 * radius + 1;
  for (let y = 0; y < height; y++) {
    row.fill(0).set(luminance.subarray(y * width, (y + 1) * width), radius);
    // Each pass joins two windows, which at most doubles their length.
    for (let length = 1; length < windowLength; length *= 2) {
      const shift = Math.min(length, windowLength - length);
      for (let x = 0; x + shift < row.length; x++) {
        row[x] = Math.max(row[x] ?? 0, row[x + shift] ?? 0);
      }
    }
    for (let x = 0; x < width; x++) result.luminance[x * height + y] = row[x] ?? 0;
  }
  return result;
}

function invertInPlace(image: GreyImage): GreyImage {
  const { luminance } = image;
  for (let index = 0; index < luminance.length; index++) {
    luminance[index] = WHITE - (luminance[index] ?? 0);
  }
  return image;
}

/** Dilation: each pixel becomes the lightest within `radiusPx`. */
function spreadLight(image: GreyImage, radiusPx: number): GreyImage {
  return spreadLightAndTranspose(spreadLightAndTranspose(image, radiusPx), radiusPx);
}

/** Erosion: each pixel becomes the darkest within `radiusPx`. */
export function spreadDark(image: GreyImage, radiusPx: number): GreyImage {
  const inverse = invertInPlace({ ...image, luminance: image.luminance.slice() });
  return invertInPlace(spreadLight(inverse, radiusPx));
}

/** Closing: removes dark marks narrower than the window and keeps larger edges. */
export function removeDarkDetail(image: GreyImage, radiusPx: number): GreyImage {
  return spreadDark(spreadLight(image, radiusPx), radiusPx);
}
