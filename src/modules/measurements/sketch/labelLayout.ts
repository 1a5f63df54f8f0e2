import { findInteriorPoint, getDistance, listSides } from '@/domain/geometry/planar';

import type { SketchLabel, SketchPoint } from './types';

export const LINE_HEIGHT_RATIO = 1.35;
/** The mean advance of a character relative to the font size. SVG text cannot be measured here. */
const CHARACTER_WIDTH_RATIO = 0.54;
/** Where a lot's label is tried, as fractions of the lot's height. */
const LABEL_HEIGHT_RATIOS = [0.5, 0.3, 0.7];

export interface Disc extends SketchPoint {
  radius: number;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

/** The angle of text that runs along the direction `angleDeg` and reads from left to right. */
export function getUprightAngle(angleDeg: number): number {
  return ((((angleDeg + 90) % 180) + 180) % 180) - 90;
}

function getAngle(start: SketchPoint, end: SketchPoint): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

function offsetPoint(origin: SketchPoint, angleDeg: number, along: number, across: number) {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  return {
    x: origin.x + along * cosine - across * sine,
    y: origin.y + along * sine + across * cosine,
  };
}

/** Covers the text with discs, which are simple to test for overlap at any angle. */
export function getLabelDiscs({ center, lines, angleDeg }: SketchLabel, fontSize: number): Disc[] {
  return lines.flatMap((line, lineIndex) => {
    const across = (lineIndex - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT_RATIO;
    const discCount = Math.ceil(estimateTextWidth(line, fontSize) / fontSize);
    return Array.from({ length: discCount }, (_, index) => ({
      ...offsetPoint(center, angleDeg, (index - (discCount - 1) / 2) * fontSize, across),
      radius: fontSize * 0.55,
    }));
  });
}

/** Remembers what is drawn, so that a label that would cover another is left out. */
export class LabelSpace {
  private readonly discs: Disc[] = [];

  /** Returns false, and reserves nothing, if `discs` overlap a reserved disc. */
  reserve(discs: Disc[]): boolean {
    const isFree = discs.every(disc =>
      this.discs.every(other => getDistance(disc, other) >= disc.radius + other.radius),
    );
    if (isFree) this.discs.push(...discs);
    return isFree;
  }
}

function containsPoint(ring: SketchPoint[], { x, y }: SketchPoint): boolean {
  const crossedSides = listSides(ring).filter(
    ({ start, end }) =>
      start.y > y !== end.y > y &&
      x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y),
  );
  return crossedSides.length % 2 === 1;
}

function fitsInside(ring: SketchPoint[], label: SketchLabel, fontSize: number): boolean {
  const widths = label.lines.map(line => estimateTextWidth(line, fontSize));
  const halfWidth = (Math.max(...widths) + fontSize) / 2;
  const halfHeight = (label.lines.length * fontSize * LINE_HEIGHT_RATIO) / 2;
  return [-halfWidth, halfWidth].every(along =>
    [-halfHeight, halfHeight].every(across =>
      containsPoint(ring, offsetPoint(label.center, label.angleDeg, along, across)),
    ),
  );
}

/** The labels that fit inside `piece`, level or along the cuts, fullest first; `fallbackText` is last. */
export function listLotLabels(
  piece: SketchPoint[],
  lines: string[],
  fallbackText: string,
  { cutAngleDeg, fontSize }: { cutAngleDeg: number; fontSize: number },
): SketchLabel[] {
  const centers = LABEL_HEIGHT_RATIOS.map(ratio => findInteriorPoint(piece, ratio));
  const candidates = [lines, [lines.join(' · ')], lines.slice(0, 1), [fallbackText]].flatMap(
    candidateLines =>
      centers.flatMap(center =>
        [0, cutAngleDeg].map(angleDeg => ({ center, lines: candidateLines, angleDeg })),
      ),
  );
  const fallback = { center: findInteriorPoint(piece), lines: [fallbackText], angleDeg: 0 };
  return [...candidates.filter(label => fitsInside(piece, label, fontSize)), fallback];
}

/** Positions for the badge of a corner whose own position is taken, away from `sketchCenter` first. */
export function listDisplacedPositions(
  point: SketchPoint,
  sketchCenter: SketchPoint,
  distance: number,
): SketchPoint[] {
  const outwardsDeg = getAngle(sketchCenter, point);
  return [0, 45, -45, 90, -90].map(turnDeg =>
    offsetPoint(point, outwardsDeg + turnDeg, distance, 0),
  );
}

/**
 * Labels beside the edge from `start` to `end`, in order of preference. There are
 * none when the edge is shorter than the text.
 */
export function listEdgeLabels(
  { start, end }: { start: SketchPoint; end: SketchPoint },
  text: string,
  { isOnLeft, fontSize }: { isOnLeft: boolean; fontSize: number },
): SketchLabel[] {
  const length = getDistance(start, end);
  if (length < estimateTextWidth(text, fontSize)) return [];
  const edgeAngleDeg = getAngle(start, end);
  const sideways = (isOnLeft ? -1 : 1) * fontSize;
  const placements = [
    { ratio: 0.5, across: 0.9 * sideways },
    { ratio: 0.22, across: 0.9 * sideways },
    { ratio: 0.78, across: 0.9 * sideways },
    { ratio: 0.5, across: 1.6 * sideways },
  ];
  return placements.map(({ ratio, across }) => ({
    center: offsetPoint(start, edgeAngleDeg, ratio * length, across),
    lines: [text],
    angleDeg: getUprightAngle(edgeAngleDeg),
  }));
}
