import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { imageColors } from '@/theme/imageColors';

import { getImageSize, renderImage } from './bitmap';
import type { Size } from './geometry';
import { createFillPaint, createStrokePaint } from './paint';
import { type ImageFonts, type ImageTextStyle, layOutText } from './text';

export interface StampLine {
  role: 'title' | 'detail' | 'warning';
  text: string;
}

// The layout's unit is 1/360 of the short edge, so the preview and the photo look the same.
const SHORT_EDGE = 360;
const MARGIN = 10;
const PADDING = 12;
const VERTICAL_PADDING = 9;
const CORNER_RADIUS = 12;
const ICON_SIZE = 24;
const PANEL_WIDTH = SHORT_EDGE - 2 * MARGIN;
const TEXT_OFFSET = 2 * PADDING + ICON_SIZE;
const TEXT_WIDTH = PANEL_WIDTH - TEXT_OFFSET - PADDING;

const PIN_OUTLINE =
  'M20 10c0 6-8 12-8 12s-8-6-8-12a8 8 0 0 1 16 0zM9 10a3 3 0 1 0 6 0a3 3 0 1 0-6 0';

const LINE_STYLES: Record<StampLine['role'], ImageTextStyle> = {
  title: { color: imageColors.white, fontSize: 15, isStrong: true, maxLineCount: 2 },
  detail: { color: imageColors.white, fontSize: 13 },
  warning: { color: imageColors.accent, fontSize: 13, isStrong: true },
};

function drawPin(canvas: SkCanvas, panelHeight: number): void {
  const path = Skia.Path.MakeFromSVGString(PIN_OUTLINE);
  if (!path) throw new Error('Cannot parse PIN_OUTLINE.');
  canvas.save();
  canvas.translate(PADDING, (panelHeight - ICON_SIZE) / 2);
  canvas.drawPath(path, createStrokePaint(imageColors.accent, 2));
  canvas.restore();
}

/** Draws the stamp along the bottom edge of an area of `size`. */
export function drawStamp(
  canvas: SkCanvas,
  size: Size,
  lines: StampLine[],
  fonts: ImageFonts,
): void {
  const paragraphs = lines.map(line =>
    layOutText(line.text, LINE_STYLES[line.role], TEXT_WIDTH, fonts),
  );
  const textHeight = paragraphs.reduce((sum, paragraph) => sum + paragraph.getHeight(), 0);
  const panelHeight = textHeight + 2 * VERTICAL_PADDING;
  const scale = Math.min(size.width, size.height) / SHORT_EDGE;

  canvas.save();
  canvas.scale(scale, scale);
  canvas.translate(MARGIN, size.height / scale - MARGIN - panelHeight);
  canvas.drawRRect(
    Skia.RRectXY(Skia.XYWHRect(0, 0, PANEL_WIDTH, panelHeight), CORNER_RADIUS, CORNER_RADIUS),
    createFillPaint(imageColors.stampPanel),
  );
  drawPin(canvas, panelHeight);
  let lineTop = VERTICAL_PADDING;
  for (const paragraph of paragraphs) {
    paragraph.paint(canvas, TEXT_OFFSET, lineTop);
    lineTop += paragraph.getHeight();
    paragraph.dispose();
  }
  canvas.restore();
}

/** With no lines, the result is an upright copy. The caller disposes of it. */
export function renderStampedImage(photo: SkImage, lines: StampLine[], fonts: ImageFonts): SkImage {
  return renderImage(getImageSize(photo), (canvas, size) => {
    canvas.drawImage(photo, 0, 0);
    if (lines.length > 0) drawStamp(canvas, size, lines, fonts);
  });
}
