import type { OutlineShape } from '@/domain/geometry/planar';
import type { PlanarPoint } from '@/domain/geometry/types';
import type { Division } from '@/domain/measurement/divideIntoLots';

export interface SketchInput {
  points: PlanarPoint[];
  shape: OutlineShape;
  division: Division | null;
  /** For each lot, the lines of its label. A narrow lot gets only the first line, or its number. */
  lotLabels: string[][];
  formatLength(lengthM: number): string;
  /** The size of the unit that `formatLength` uses; the scale bar is a round number of them. */
  lengthUnitM: number;
  /** Null for a plot that has no orientation. */
  northLabel: string | null;
  highlightedSideIndex: number | null;
}

/** Sizes are in screen points, or in PDF points. */
export interface SketchStyle {
  width: number;
  height: number;
  fontSize: number;
  colors: Record<'background' | 'fill' | 'line' | 'text' | 'highlight', string>;
}

/** A position on the sketch, whose `y` grows downwards. */
export type SketchPoint = PlanarPoint;

export interface SketchLabel {
  center: SketchPoint;
  lines: string[];
  /** Clockwise from horizontal, between -90 and 90 so that the text is never upside down. */
  angleDeg: number;
}
