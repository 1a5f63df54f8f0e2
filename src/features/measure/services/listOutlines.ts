import type { Outline } from '@/domain/geoFormats/types';
import type { LatLng } from '@/domain/geometry/types';
import type { Lot } from '@/domain/measurement/divideIntoLots';
import type { PlotAnalysis } from '@/modules/measurements';

/** The lot's pieces on the map. */
export function getLotPolygons(lot: Lot): LatLng[][] {
  return lot.pieces.map(piece => piece.flatMap(corner => corner.position ?? []));
}

/** The plot and each piece of its lots, for export. Empty for a plot measured by tape. */
export function listOutlines(title: string, analysis: PlotAnalysis): Outline[] {
  const { plot, metrics, division, formatter } = analysis;
  if (plot.mode === 'tape') return [];
  const isArea = plot.shape === 'area';
  const plotOutline: Outline = {
    name: title,
    kind: isArea ? 'polygon' : 'line',
    points: plot.points,
    description: isArea
      ? formatter.formatHectares(metrics.areaM2)
      : formatter.formatLength(metrics.perimeterM),
  };
  const lotOutlines = (division?.lots ?? []).flatMap((lot, index) =>
    getLotPolygons(lot).map((points): Outline => ({
      name: formatter.formatLotName(lot, index),
      kind: 'polygon',
      points,
      description: `${lot.shareText} · ${formatter.formatHectares(lot.areaM2)}`,
    })),
  );
  return [plotOutline, ...lotOutlines];
}
