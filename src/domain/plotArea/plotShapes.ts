import {
  type BaseChoice,
  createTriangleChain,
  getTriangleSegments,
  type Triangle,
} from './triangleChain';

export const PLOT_SHAPES = [
  'rectangle',
  'triangle',
  'quadrilateral',
  'trapezium',
  'triangleChain',
  'average',
] as const;

export type PlotShape = (typeof PLOT_SHAPES)[number];

/** The trapezium's perpendicular height, which joins no two corners. */
export const HEIGHT_SEGMENT = 'h';

export interface TapePlot {
  shape: PlotShape;
  /** Used by `triangleChain` only. */
  baseChoices: readonly BaseChoice[];
  /** Positive lengths by segment name, all in one unit. Segments not yet typed are absent. */
  lengths: Partial<Record<string, number>>;
}

/** Empty for the shapes that are not solved by triangulation. */
export function listTriangles({ shape, baseChoices }: Omit<TapePlot, 'lengths'>): Triangle[] {
  switch (shape) {
    case 'triangle':
      return createTriangleChain([]);
    case 'quadrilateral':
      return createTriangleChain(['start']);
    case 'triangleChain':
      return createTriangleChain(baseChoices);
    default:
      return [];
  }
}

/** The segments that must be measured, in the order in which they are typed. */
export function listSegments(plot: Omit<TapePlot, 'lengths'>): string[] {
  switch (plot.shape) {
    case 'rectangle':
      return ['AB', 'BC'];
    case 'trapezium':
      return ['AB', 'CD', HEIGHT_SEGMENT];
    case 'average':
      return ['AB', 'BC', 'CD', 'AD'];
    case 'quadrilateral':
      return ['AB', 'BC', 'CD', 'AD', 'AC'];
    default:
      return [...new Set(listTriangles(plot).flatMap(getTriangleSegments))];
  }
}
