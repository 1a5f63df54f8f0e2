import { LINE_HEIGHT_RATIO } from './labelLayout';
import type { SketchLabel, SketchPoint, SketchStyle } from './types';

/** An SVG element, with its attribute names in camel case. */
export interface SketchShape {
  name: 'polygon' | 'polyline' | 'circle';
  attributes: Record<string, string | number>;
}

export interface SketchText extends SketchLabel {
  name: 'text';
  color: string;
}

export type SketchElement = SketchShape | SketchText;

/** Moves the baseline down so that digits and letters are centred on their position. */
const BASELINE_SHIFT_RATIO = 0.35;

export function createShape(
  name: SketchShape['name'],
  attributes: SketchShape['attributes'],
): SketchShape {
  return { name, attributes };
}

export function createText(label: SketchLabel, color: string): SketchText {
  return { name: 'text', color, ...label };
}

export function formatPoints(points: SketchPoint[]): string {
  return points.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
}

function serializeShape({ name, attributes }: SketchShape): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => `${key.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join(' ');
  return `<${name} ${attributeText}/>`;
}

function serializeText({ center, lines, angleDeg, color }: SketchText, fontSize: number): string {
  const lineElements = lines.map((line, index) => {
    const lineOffset = (index - (lines.length - 1) / 2) * LINE_HEIGHT_RATIO;
    const y = (lineOffset + BASELINE_SHIFT_RATIO) * fontSize;
    return `<text y="${y}">${line.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</text>`;
  });
  const transform = `translate(${formatPoints([center])}) rotate(${angleDeg.toFixed(2)})`;
  const style = `font-size="${fontSize}" text-anchor="middle" fill="${color}"`;
  return `<g transform="${transform}" ${style}>${lineElements.join('')}</g>`;
}

export function serializeSvg(
  elements: SketchElement[],
  { width, height, fontSize }: SketchStyle,
): string {
  const children = elements.map(element =>
    element.name === 'text' ? serializeText(element, fontSize) : serializeShape(element),
  );
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg ${size}>${children.join('')}</svg>`;
}
