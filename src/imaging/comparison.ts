import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { imageColors } from '@/theme/imageColors';

import { drawScaledImage, getImageSize } from './bitmap';
import { fitSize, type Size } from './geometry';
import { type ImageFonts, layOutText } from './text';

export type ComparisonLayout = 'sideBySide' | 'stacked';

export interface ComparisonPanel {
  image: SkImage;
  label: string;
}

/** The edge that both photos share: their height side by side, their width when stacked. */
export const COMPARISON_PHOTO_EDGE = 1600;
/** Keeps a panorama from making the result too large to allocate. */
const MAX_PHOTO_LENGTH = 2 * COMPARISON_PHOTO_EDGE;
const GAP = 32;
const LABEL_HEIGHT = 130;
const LABEL_STYLE = { color: imageColors.black, fontSize: 72, isStrong: true, maxLineCount: 1 };

function getPhotoSize({ image }: ComparisonPanel, layout: ComparisonLayout): Size {
  const bounds =
    layout === 'sideBySide'
      ? { width: MAX_PHOTO_LENGTH, height: COMPARISON_PHOTO_EDGE }
      : { width: COMPARISON_PHOTO_EDGE, height: MAX_PHOTO_LENGTH };
  return fitSize(getImageSize(image), bounds);
}

export function getComparisonSize(panels: ComparisonPanel[], layout: ComparisonLayout): Size {
  const sizes = panels.map(panel => getPhotoSize(panel, layout));
  if (layout === 'sideBySide') {
    const width = sizes.reduce((sum, size) => sum + size.width + GAP, GAP);
    return { width, height: LABEL_HEIGHT + COMPARISON_PHOTO_EDGE + GAP };
  }
  const height = sizes.reduce((sum, size) => sum + LABEL_HEIGHT + size.height, GAP);
  return { width: COMPARISON_PHOTO_EDGE + 2 * GAP, height };
}

/** Draws at `getComparisonSize`. Labels go above the photos, so that no stamp is covered. */
export function drawComparison(
  canvas: SkCanvas,
  panels: ComparisonPanel[],
  layout: ComparisonLayout,
  fonts: ImageFonts,
): void {
  let x = GAP;
  let y = 0;
  for (const panel of panels) {
    const size = getPhotoSize(panel, layout);
    const label = layOutText(panel.label, LABEL_STYLE, size.width, fonts);
    label.paint(canvas, x, y + (LABEL_HEIGHT - label.getHeight()) / 2);
    label.dispose();
    drawScaledImage(canvas, panel.image, { x, y: y + LABEL_HEIGHT, ...size });
    if (layout === 'sideBySide') x += size.width + GAP;
    else y += LABEL_HEIGHT + size.height;
  }
}
