import { HEIGHT_SEGMENT, listTriangles, type TapePlot } from './plotShapes';
import {
  type Corner,
  findImpossibleSideIndex,
  getTriangleSegments,
  layOutChain,
  type TriangleSides,
} from './triangleChain';

/** Schematic proportions, used in place of lengths that are missing or impossible. */
const SCHEMATIC_HEIGHT_RATIO = 0.6;
const SCHEMATIC_TOP_RATIO = 0.65;
const SCHEMATIC_FIRST_TRIANGLE_RATIOS = [0.6, 1.05] as const;
const SCHEMATIC_NEXT_TRIANGLE_RATIOS = [0.75, 0.62] as const;

function sketchChain(plot: TapePlot): Corner[] {
  return layOutChain(listTriangles(plot), plot.lengths.AB ?? 1, (triangle, baseLength) => {
    const [, endSegment, startSegment] = getTriangleSegments(triangle);
    const [endLength, startLength] = [plot.lengths[endSegment], plot.lengths[startSegment]];
    if (endLength !== undefined && startLength !== undefined) {
      const sides: TriangleSides<number> = [baseLength, endLength, startLength];
      if (findImpossibleSideIndex(sides) === -1) {
        return sides;
      }
    }
    const [endRatio, startRatio] =
      triangle.apex === 'C' ? SCHEMATIC_FIRST_TRIANGLE_RATIOS : SCHEMATIC_NEXT_TRIANGLE_RATIOS;
    return [baseLength, baseLength * endRatio, baseLength * startRatio];
  });
}

/** A four-sided figure with AB on the x axis and CD centred above it. */
function sketchFourSides(
  bottomLength: number,
  topWidth: number,
  heightAtC: number,
  heightAtD: number,
): Corner[] {
  const inset = (bottomLength - topWidth) / 2;
  return [
    { label: 'A', x: 0, y: 0 },
    { label: 'B', x: bottomLength, y: 0 },
    { label: 'C', x: bottomLength - inset, y: heightAtC },
    { label: 'D', x: inset, y: heightAtD },
  ];
}

/** Corners for the live diagram. They are to scale wherever the typed lengths fix the outline. */
export function sketchPlot(plot: TapePlot): Corner[] {
  const { shape, lengths } = plot;
  const bottomLength = lengths.AB ?? 1;
  const topLength = lengths.CD ?? bottomLength * SCHEMATIC_TOP_RATIO;
  const getHeight = (segment: string) => lengths[segment] ?? bottomLength * SCHEMATIC_HEIGHT_RATIO;
  switch (shape) {
    case 'rectangle':
      return sketchFourSides(bottomLength, bottomLength, getHeight('BC'), getHeight('BC'));
    case 'trapezium':
      return sketchFourSides(
        bottomLength,
        topLength,
        getHeight(HEIGHT_SEGMENT),
        getHeight(HEIGHT_SEGMENT),
      );
    case 'average':
      return sketchFourSides(bottomLength, topLength, getHeight('BC'), getHeight('AD'));
    default:
      return sketchChain(plot);
  }
}
