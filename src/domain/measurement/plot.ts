import { z } from 'zod';

import { estimateAreaUncertainty } from '../geometry/areaUncertainty';
import { projectPositions } from '../geometry/localProjection';
import { measurePlanarOutline, type OutlineMetrics } from '../geometry/measurePolygon';
import type { PlanarPoint } from '../geometry/types';
import { MAX_GOOD_ACCURACY_M } from '../location/freshness';
import type { LengthUnit } from '../units';

export const PLOT_LENGTH_UNITS = [
  'metre',
  'foot',
  'kadi',
  'gattha',
] as const satisfies LengthUnit[];

const cornerSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  /** The GPS accuracy radius in metres; null for a corner that was placed, typed or imported. */
  acc: z.number().nullable(),
  isMocked: z.boolean().optional(),
});

export const partitionPlanSchema = z.object({
  /** In the order of their lots. `share` is the text as typed: `1/3`, `0.25` or `25%`. */
  holders: z.array(z.object({ name: z.string(), share: z.string() })),
  direction: z.union([
    z.object({ kind: z.enum(['perpendicular', 'parallel']), sideIndex: z.int().nonnegative() }),
    z.object({ kind: z.literal('bearing'), bearingDeg: z.number() }),
  ]),
});

export const plotDetailsSchema = z.object({
  gataNumber: z.string(),
  holderName: z.string(),
  /** The area in the Khatauni. */
  recordedAreaM2: z.number().positive().nullable(),
  lengthUnit: z.enum(PLOT_LENGTH_UNITS),
});

const plotBaseSchema = plotDetailsSchema.extend({
  shape: z.enum(['area', 'length']),
  targetCorners: z.int().positive().nullable(),
  partition: partitionPlanSchema.nullable(),
});

export const mapPlotSchema = plotBaseSchema.extend({
  mode: z.enum(['walk', 'place']),
  points: z.array(cornerSchema),
});

/** Built from tape lengths: it has a shape, but no position and no north. */
const tapePlotSchema = plotBaseSchema.extend({
  mode: z.literal('tape'),
  points: z.array(z.object({ x: z.number(), y: z.number() })),
});

export const plotSchema = z.discriminatedUnion('mode', [mapPlotSchema, tapePlotSchema]);

export type Corner = z.infer<typeof cornerSchema>;
export type PartitionPlan = z.infer<typeof partitionPlanSchema>;
export type PlotDetails = z.infer<typeof plotDetailsSchema>;
export type MapPlot = z.infer<typeof mapPlotSchema>;
export type Plot = z.infer<typeof plotSchema>;

export const EMPTY_PLOT: MapPlot = {
  mode: 'place',
  points: [],
  shape: 'area',
  targetCorners: null,
  gataNumber: '',
  holderName: '',
  recordedAreaM2: null,
  lengthUnit: 'metre',
  partition: null,
};

export interface PlotMetrics extends OutlineMetrics {
  planarPoints: PlanarPoint[];
  /** Null unless every corner of an area has a GPS accuracy. */
  areaUncertaintyM2: number | null;
  inaccurateCornerIndexes: number[];
  hasMockedCorner: boolean;
}

export function isCornerInaccurate(corner: Corner): boolean {
  return corner.acc !== null && corner.acc > MAX_GOOD_ACCURACY_M;
}

export function measurePlot(plot: Plot): PlotMetrics {
  const corners = plot.mode === 'tape' ? [] : plot.points;
  const planarPoints = plot.mode === 'tape' ? plot.points : projectPositions(corners);
  const metrics = measurePlanarOutline(planarPoints, plot.shape);
  const accuraciesM = corners.flatMap(corner => corner.acc ?? []);
  const isWalkedArea = metrics.areaM2 > 0 && accuraciesM.length === planarPoints.length;
  return {
    ...metrics,
    planarPoints,
    areaUncertaintyM2: isWalkedArea ? estimateAreaUncertainty(planarPoints, accuraciesM) : null,
    inaccurateCornerIndexes: corners.flatMap((corner, index) =>
      isCornerInaccurate(corner) ? index : [],
    ),
    hasMockedCorner: corners.some(corner => corner.isMocked),
  };
}

/** How the corners were really obtained. `mode` only says which tool was selected last. */
export function getPlotMethod(plot: Plot): 'walk' | 'place' | 'mixed' | 'tape' {
  if (plot.mode === 'tape') return 'tape';
  if (plot.points.every(corner => corner.acc === null)) return 'place';
  return plot.points.every(corner => corner.acc !== null) ? 'walk' : 'mixed';
}
