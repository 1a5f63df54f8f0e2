import { getBounds, getDistance, interpolatePoint, listSides } from '@/domain/geometry/planar';
import type { PlanarPoint } from '@/domain/geometry/types';
import {
  type Corner,
  getCorner,
  getSegmentName,
  HEIGHT_SEGMENT,
  listSegments,
  sketchPlot,
  type TapePlot,
} from '@/domain/plotArea';

export const DIAGRAM_SIZE = { width: 320, height: 170 };
/** Room for the labels around the outline. */
const MARGIN = { x: 36, y: 20 };
/** A long thin plot is widened to this share of the available size, so that its labels stay apart. */
const MIN_EXTENT_RATIO = 0.3;

export interface DiagramSegment {
  name: string;
  start: PlanarPoint;
  end: PlanarPoint;
  middle: PlanarPoint;
  isInterior: boolean;
  isLongEnoughForLabel: boolean;
}

const MIN_LABELLED_LENGTH = 36;

/** Scales the corners into the diagram, whose y axis points down. */
function fitCorners(corners: Corner[]): Corner[] {
  const { min, max } = getBounds(corners);
  const fullScaleX = (DIAGRAM_SIZE.width - 2 * MARGIN.x) / (max.x - min.x);
  const fullScaleY = (DIAGRAM_SIZE.height - 2 * MARGIN.y) / (max.y - min.y);
  const uniformScale = Math.min(fullScaleX, fullScaleY);
  const scaleX = Math.max(uniformScale, fullScaleX * MIN_EXTENT_RATIO);
  const scaleY = Math.max(uniformScale, fullScaleY * MIN_EXTENT_RATIO);
  const center = interpolatePoint(min, max, 0.5);
  return corners.map(({ label, x, y }) => ({
    label,
    x: DIAGRAM_SIZE.width / 2 + (x - center.x) * scaleX,
    y: DIAGRAM_SIZE.height / 2 - (y - center.y) * scaleY,
  }));
}

function getEndpoints(corners: Corner[], segment: string): [PlanarPoint, PlanarPoint] {
  if (segment !== HEIGHT_SEGMENT) {
    return [getCorner(corners, segment.charAt(0)), getCorner(corners, segment.charAt(1))];
  }
  const [bottom, top] = [getCorner(corners, 'A'), getCorner(corners, 'D')];
  const x = DIAGRAM_SIZE.width / 2;
  return [
    { x, y: bottom.y },
    { x, y: top.y },
  ];
}

export function layOutDiagram(plot: TapePlot): { corners: Corner[]; segments: DiagramSegment[] } {
  const corners = fitCorners(sketchPlot(plot));
  const sideNames = listSides(corners).map(({ start, end }) =>
    getSegmentName(start.label, end.label),
  );
  const segments = listSegments(plot).map(name => {
    const [start, end] = getEndpoints(corners, name);
    return {
      name,
      start,
      end,
      middle: interpolatePoint(start, end, 0.5),
      isInterior: !sideNames.includes(name),
      isLongEnoughForLabel: getDistance(start, end) >= MIN_LABELLED_LENGTH,
    };
  });
  return { corners, segments };
}
