import type { GridBox, LocatedGata } from '@/domain/maps/villageSheet';

const ROW_HEIGHTS_M = [58, 84, 46, 70];
const PLOT_WIDTHS_M = [92, 54, 128, 70, 46, 105, 63];

export const SHEET_CRS = 'EPSG:32644';

/** The portal's real extent for this code. It lies west of its UTM zone. */
const LARGE_EXTENT = { minX: 149750.884, minY: 3155412.007, maxX: 153064.255, maxY: 3157126.465 };
const SMALL_EXTENT = { minX: 153100, minY: 3155500, maxX: 154200, maxY: 3156300 };
const LARGE_GIS_CODE = '14100743120241';
const BLANK_GIS_CODE = '14100743120243';
const UNDIGITISED_GIS_CODE = '14100743120244';

function getCyclicValue(values: number[], index: number): number {
  return values[index % values.length] ?? 0;
}

export function getSampleExtent(gisCode: string): GridBox {
  if (gisCode === UNDIGITISED_GIS_CODE) return { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  return gisCode === LARGE_GIS_CODE ? LARGE_EXTENT : SMALL_EXTENT;
}

/** Rows of plots that fill the ellipse inside the extent, numbered from the north-west. */
export function listSamplePlots(gisCode: string): LocatedGata[] {
  if (gisCode === BLANK_GIS_CODE) return [];
  const { minX, minY, maxX, maxY } = getSampleExtent(gisCode);
  const isInVillage = (x: number, y: number) =>
    Math.hypot((x - minX) / (maxX - minX) - 0.5, (y - minY) / (maxY - minY) - 0.5) < 0.5;
  const plots: LocatedGata[] = [];
  for (let row = 0, top = maxY; top > minY; row++) {
    const bottom = Math.max(minY, top - getCyclicValue(ROW_HEIGHTS_M, row));
    for (let column = row * 3, left = minX; left < maxX; column++) {
      const right = Math.min(maxX, left + getCyclicValue(PLOT_WIDTHS_M, column));
      if (isInVillage((left + right) / 2, (top + bottom) / 2)) {
        const box = { minX: left, minY: bottom, maxX: right, maxY: top };
        plots.push({ number: String(plots.length + 1), box });
      }
      left = right;
    }
    top = bottom;
  }
  return plots;
}
