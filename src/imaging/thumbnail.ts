import type { SkImage } from '@shopify/react-native-skia';

import { consumeImage, encodeJpeg, getImageSize, scaleImage } from './bitmap';
import { limitLongEdge } from './geometry';

const THUMBNAIL_EDGE = 400;
const THUMBNAIL_QUALITY = 75;

export function renderThumbnail(image: SkImage): Uint8Array {
  const size = limitLongEdge(getImageSize(image), THUMBNAIL_EDGE);
  return consumeImage(scaleImage(image, size), scaled => encodeJpeg(scaled, THUMBNAIL_QUALITY));
}
