import { LINE_HEIGHT_RATIO } from './labelLayout';
import type { SketchLabel, SketchPoint } from './types';

/** An SVG element with camel-case attributes. The screen renders it, and the PDF gets its markup. */
export interface SvgElement {
  name: 'polygon' | 'polyline' | 'circle' | 'text';
  attributes: Record<string, string | number>;
  text?: string;
}

/** Moves the baseline down so that digits and letters are centred on their position. */
const BASELINE_SHIFT_RATIO = 0.35;

export function createElement(
  name: SvgElement['name'],
  attributes: SvgElement['attributes'],
): SvgElement {
  return { name, attributes };
}

export function formatPoints(points: SketchPoint[]): string {
  return points.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
}

export function createText(
  { center, lines, angleDeg }: SketchLabel,
  { fontSize }: { fontSize: number },
  fill: string,
): SvgElement[] {
  const transform = `translate(${formatPoints([center])}) rotate(${angleDeg.toFixed(2)})`;
  return lines.map((text, index) => {
    const lineOffset = (index - (lines.length - 1) / 2) * LINE_HEIGHT_RATIO;
    const y = (lineOffset + BASELINE_SHIFT_RATIO) * fontSize;
    const attributes = { x: 0, y, transform, fontSize, textAnchor: 'middle', fill };
    return { name: 'text', attributes, text };
  });
}

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function serializeElement({ name, attributes, text = '' }: SvgElement): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join('');
  return `<${name}${attributeText}>${escapeXml(text)}</${name}>`;
}

export function serializeSvg(elements: SvgElement[], width: number, height: number): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg ${size}>${elements.map(serializeElement).join('')}</svg>`;
}
