import { findCrossing } from '../geometry/findCrossing';
import { HEIGHT_SEGMENT, listSegments, listTriangles, type TapePlot } from './plotShapes';
import { sketchPlot } from './sketchPlot';
import {
  type Corner,
  findImpossibleSideIndex,
  getTriangleArea,
  getTriangleName,
  getTriangleSegments,
  type Triangle,
  type TriangleSides,
} from './triangleChain';

export interface SolvedTriangle {
  name: string;
  sides: TriangleSides<number>;
  area: number;
}

export interface SolvedPlot {
  status: 'solved';
  /** In the square of the lengths' unit. */
  area: number;
  triangles: SolvedTriangle[];
  /** Null where the lengths fix the area but not the outline. */
  corners: Corner[] | null;
}

export interface ImpossiblePlot {
  status: 'impossible';
  /** At least as long as `otherSegments` together. */
  longSegment: string;
  otherSegments: string[];
}

export type PlotSolution = SolvedPlot | ImpossiblePlot | { status: 'incomplete' | 'overlapping' };

/** The segments of each closed figure within `plot`. */
function listClosedFigures(plot: TapePlot): string[][] {
  return plot.shape === 'average'
    ? [listSegments(plot)]
    : listTriangles(plot).map(getTriangleSegments);
}

function findImpossibleFigure(plot: TapePlot): ImpossiblePlot | undefined {
  for (const segments of listClosedFigures(plot)) {
    const longSegment =
      segments[findImpossibleSideIndex(segments.map(name => plot.lengths[name] ?? NaN))];
    if (longSegment !== undefined) {
      return {
        status: 'impossible',
        longSegment,
        otherSegments: segments.filter(name => name !== longSegment),
      };
    }
  }
  return undefined;
}

function solveCompletePlot(plot: TapePlot): PlotSolution {
  const getLength = (segment: string) => plot.lengths[segment] ?? NaN;
  const getMeanLength = (first: string, second: string) =>
    (getLength(first) + getLength(second)) / 2;
  const solveTriangle = (triangle: Triangle): SolvedTriangle => {
    const [base, endToApex, startToApex] = getTriangleSegments(triangle);
    const sides: TriangleSides<number> = [
      getLength(base),
      getLength(endToApex),
      getLength(startToApex),
    ];
    return { name: getTriangleName(triangle), sides, area: getTriangleArea(sides) };
  };

  switch (plot.shape) {
    case 'rectangle': {
      const area = getLength('AB') * getLength('BC');
      return { status: 'solved', area, triangles: [], corners: sketchPlot(plot) };
    }
    case 'trapezium': {
      const area = getMeanLength('AB', 'CD') * getLength(HEIGHT_SEGMENT);
      return { status: 'solved', area, triangles: [], corners: null };
    }
    case 'average': {
      const area = getMeanLength('AB', 'CD') * getMeanLength('BC', 'AD');
      return { status: 'solved', area, triangles: [], corners: null };
    }
    default: {
      const corners = sketchPlot(plot);
      const triangles = listTriangles(plot).map(solveTriangle);
      const area = triangles.reduce((sum, triangle) => sum + triangle.area, 0);
      return findCrossing(corners)
        ? { status: 'overlapping' }
        : { status: 'solved', area, triangles, corners };
    }
  }
}

/** An impossible triangle is reported as soon as its own three sides are known. */
export function solvePlot(plot: TapePlot): PlotSolution {
  const isComplete = listSegments(plot).every(segment => plot.lengths[segment] !== undefined);
  return (
    findImpossibleFigure(plot) ?? (isComplete ? solveCompletePlot(plot) : { status: 'incomplete' })
  );
}
