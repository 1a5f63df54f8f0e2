import { z } from 'zod';

export const SIGNATURE_STROKE_WIDTH = 2.5;

/** Pen strokes as an SVG path, cropped to a `width` × `height` box with y pointing down. */
export const signatureSchema = z.object({
  pathData: z.string().regex(/^[MLQ\d. -]+$/),
  width: z.number().positive(),
  height: z.number().positive(),
});

export type Signature = z.infer<typeof signatureSchema>;

export interface PenPoint {
  x: number;
  y: number;
}

export type Stroke = PenPoint[];

/** Strokes that fit inside a square of this side are an accidental touch. */
const MIN_SIGNATURE_SIZE = 12;

function formatPoint({ x, y }: PenPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Smooths the stroke with quadratic curves through the midpoints of its segments. */
export function createStrokePath(stroke: Stroke): string {
  const commands = stroke.map((point, index) => {
    const next = stroke[index + 1];
    const move = index === 0 ? `M${formatPoint(point)}` : '';
    if (!next) return `${move}L${formatPoint(point)}`;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return move || `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return commands.join('');
}

/** Returns null when the strokes are too small to be a signature. */
export function createSignature(strokes: Stroke[]): Signature | null {
  const xs = strokes.flat().map(point => point.x);
  const ys = strokes.flat().map(point => point.y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [inkWidth, inkHeight] = [Math.max(...xs) - left, Math.max(...ys) - top];
  if (Math.max(inkWidth, inkHeight) < MIN_SIGNATURE_SIZE) return null;

  const margin = SIGNATURE_STROKE_WIDTH;
  const croppedStrokes = strokes.map(stroke =>
    stroke.map(({ x, y }) => ({ x: x - left + margin, y: y - top + margin })),
  );
  return {
    pathData: croppedStrokes.map(createStrokePath).join(''),
    width: inkWidth + 2 * margin,
    height: inkHeight + 2 * margin,
  };
}

const INK_COLOR = 'midnightblue';

/** A standalone SVG document, for a PDF. */
export function createSignatureSvg({ pathData, width, height }: Signature): string {
  const pen = `stroke="${INK_COLOR}" stroke-width="${SIGNATURE_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><path d="${pathData}" fill="none" ${pen}/></svg>`;
}
