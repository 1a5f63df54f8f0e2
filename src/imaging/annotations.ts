import { PointMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { imageColors } from '@/theme/imageColors';

import { drawScaledImage, getImageSize, renderImage } from './bitmap';
import { clamp, getBoundingRect, type Point, type Size, toPixels } from './geometry';
import { createFillPaint, createStrokePaint } from './paint';
import { type ImageFonts, layOutText } from './text';

export type ShapeKind = 'arrow' | 'box' | 'circle' | 'redaction';

/** Points are in fractions of the upright image's width and height. */
export type Annotation = { color: string } & (
  | { kind: 'pen'; points: Point[] }
  | { kind: ShapeKind; start: Point; end: Point }
  | { kind: 'text'; center: Point; text: string }
);

// Fractions of the short edge, so that the preview and the saved image look the same.
const STROKE_WIDTH = 0.011;
const ARROW_HEAD_LENGTH = 0.055;
const FONT_SIZE = 0.05;
const ARROW_HEAD_ANGLE = Math.PI / 6;

function getArrowSegments(start: Point, end: Point, headLength: number): Point[] {
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const headSegments = [-ARROW_HEAD_ANGLE, ARROW_HEAD_ANGLE].flatMap(angle => [
    end,
    {
      x: end.x - headLength * Math.cos(direction + angle),
      y: end.y - headLength * Math.sin(direction + angle),
    },
  ]);
  return [start, end, ...headSegments];
}

function drawLabel(
  canvas: SkCanvas,
  size: Size,
  { text, center, color }: Extract<Annotation, { kind: 'text' }>,
  fonts: ImageFonts,
): void {
  const fontSize = FONT_SIZE * Math.min(size.width, size.height);
  const padding = fontSize / 3;
  const style = { color: getContrastingColor(color), fontSize, isStrong: true };
  const paragraph = layOutText(text, style, size.width - 2 * padding, fonts);
  const width = paragraph.getLongestLine() + 2 * padding;
  const height = paragraph.getHeight() + padding;
  const left = clamp(center.x * size.width - width / 2, 0, size.width - width);
  const top = clamp(center.y * size.height - height / 2, 0, size.height - height);
  const plate = Skia.RRectXY(Skia.XYWHRect(left, top, width, height), padding, padding);
  canvas.drawRRect(plate, createFillPaint(color));
  paragraph.paint(canvas, left + padding, top + padding / 2);
  paragraph.dispose();
}

function getContrastingColor(background: string): string {
  const [red = 0, green = 0, blue = 0] = Skia.Color(background);
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return luma > 0.6 ? imageColors.black : imageColors.white;
}

function drawAnnotation(canvas: SkCanvas, size: Size, annotation: Annotation, fonts: ImageFonts) {
  if (annotation.kind === 'text') return drawLabel(canvas, size, annotation, fonts);

  const shortEdge = Math.min(size.width, size.height);
  const stroke = createStrokePaint(annotation.color, STROKE_WIDTH * shortEdge);
  if (annotation.kind === 'pen') {
    const points = annotation.points.map(point => toPixels(point, size));
    return canvas.drawPoints(PointMode.Polygon, points, stroke);
  }

  const start = toPixels(annotation.start, size);
  const end = toPixels(annotation.end, size);
  const bounds = getBoundingRect(start, end);
  switch (annotation.kind) {
    case 'arrow': {
      const segments = getArrowSegments(start, end, ARROW_HEAD_LENGTH * shortEdge);
      return canvas.drawPoints(PointMode.Lines, segments, stroke);
    }
    case 'box':
      return canvas.drawRect(bounds, stroke);
    case 'circle':
      return canvas.drawOval(bounds, stroke);
    // An opaque fill: blurred or pixelated text can be recovered.
    case 'redaction':
      return canvas.drawRect(bounds, createFillPaint(annotation.color));
  }
}

export function drawAnnotatedImage(
  canvas: SkCanvas,
  size: Size,
  image: SkImage,
  annotations: Annotation[],
  fonts: ImageFonts,
): void {
  drawScaledImage(canvas, image, size);
  for (const annotation of annotations) drawAnnotation(canvas, size, annotation, fonts);
}

/** The caller disposes of the result. */
export function renderAnnotatedImage(
  image: SkImage,
  annotations: Annotation[],
  fonts: ImageFonts,
): SkImage {
  return renderImage(getImageSize(image), (canvas, size) =>
    drawAnnotatedImage(canvas, size, image, annotations, fonts),
  );
}
