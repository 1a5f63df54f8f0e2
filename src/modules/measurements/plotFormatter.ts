import type { i18n as I18n } from 'i18next';

import { getDistance, listSides } from '@/domain/geometry/planar';
import type { LatLng } from '@/domain/geometry/types';
import { MAX_GOOD_ACCURACY_M } from '@/domain/location/freshness';
import type { Lot, LotCorner, NewCorner } from '@/domain/measurement/divideIntoLots';
import type { PlotMetrics } from '@/domain/measurement/plot';
import { formatNumber } from '@/domain/numbers';
import type { Language } from '@/i18n/languages';
import { createUnitFormatter, type UnitFormatter } from '@/modules/units/createUnitFormatter';

import type { PlotRecord } from './types';

const MAX_LISTED_CORNER_COUNT = 6;
/** Six decimals of a degree are about 0.1 m. */
const DEGREE_FRACTION_DIGIT_COUNT = 6;

/** The wording of a plot's figures, shared by the screens and the PDF. */
export interface PlotFormatter {
  units: UnitFormatter;
  formatLength(lengthM: number): string;
  formatHectares(areaM2: number): string;
  /** With the ± estimate of a walked area. */
  formatSquareMetres(metrics: PlotMetrics): string;
  /** "26 m² less (1.0%)". */
  formatDifference(areaM2: number, recordedAreaM2: number): string;
  /** "2–3". */
  formatSide(sideIndex: number): string;
  formatLotName(lot: Lot, lotIndex: number): string;
  /** "25.00 m from corner 1, towards 2". */
  formatTapeOffset(corner: NewCorner): string;
  /** "75.00 m from corner 2": the same point from the other end of its side. */
  formatCheckOffset(corner: NewCorner): string;
  /** Each side as "1–A: 25.0 m". */
  listLotSides(piece: LotCorner[]): string[];
  listWarnings(metrics: PlotMetrics): string[];
}

export function formatDegrees(degrees: number): string {
  return degrees.toFixed(DEGREE_FRACTION_DIGIT_COUNT);
}

export function formatPosition({ lat, lng }: LatLng): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

export function createPlotFormatter(
  i18n: I18n,
  language: Language,
  { plot, bighaM2 }: Pick<PlotRecord, 'plot' | 'bighaM2'>,
): PlotFormatter {
  const t = i18n.getFixedT(language, ['measure', 'partition']);
  const units = createUnitFormatter(i18n.getFixedT(language, 'units'), bighaM2);
  const formatLength = (lengthM: number) => units.formatLength(lengthM, plot.lengthUnit);
  // Along a 100 m cut, rounding its ends to 0.1 m would move up to 5 m² between two lots.
  const formatTapeLength = (lengthM: number) => units.formatLength(lengthM, plot.lengthUnit, 2);
  const formatWholeM2 = (areaM2: number) => units.formatArea(Math.round(areaM2), 'squareMetre');

  return {
    units,
    formatLength,
    formatHectares: areaM2 => units.formatArea(areaM2, 'hectare'),
    formatSquareMetres({ areaM2, areaUncertaintyM2 }) {
      if (areaUncertaintyM2 === null) return formatWholeM2(areaM2);
      const uncertainty = formatNumber(Number(areaUncertaintyM2.toPrecision(2)), 0);
      return `${formatWholeM2(areaM2)} (±${uncertainty})`;
    },
    formatDifference(areaM2, recordedAreaM2) {
      const differenceM2 = Math.round(areaM2) - Math.round(recordedAreaM2);
      if (differenceM2 === 0) return t('figures.equal');
      return t(differenceM2 > 0 ? 'figures.more' : 'figures.less', {
        area: formatWholeM2(Math.abs(differenceM2)),
        percent: formatNumber((100 * Math.abs(differenceM2)) / recordedAreaM2, 1),
      });
    },
    formatSide: sideIndex => `${sideIndex + 1}–${((sideIndex + 1) % plot.points.length) + 1}`,
    formatLotName: (lot, lotIndex) =>
      lot.holderName || t('partition:lot', { number: lotIndex + 1 }),
    formatTapeOffset: ({ tapeOffsets: [nearest, farthest] }) =>
      t('partition:newCorners.nearest', {
        length: formatTapeLength(nearest.distanceM),
        from: nearest.cornerIndex + 1,
        to: farthest.cornerIndex + 1,
      }),
    formatCheckOffset: ({ tapeOffsets: [, farthest] }) =>
      t('partition:newCorners.farthest', {
        length: formatTapeLength(farthest.distanceM),
        from: farthest.cornerIndex + 1,
      }),
    listLotSides: piece =>
      listSides(piece).map(
        ({ start, end }) => `${start.label}–${end.label}: ${formatLength(getDistance(start, end))}`,
      ),
    listWarnings({ inaccurateCornerIndexes: indexes, hasMockedCorner }) {
      const numbers = indexes.slice(0, MAX_LISTED_CORNER_COUNT).map(index => index + 1);
      const corners = numbers.join(', ') + (indexes.length > numbers.length ? '…' : '');
      const options = { count: indexes.length, corners, limit: MAX_GOOD_ACCURACY_M };
      return [
        ...(indexes.length > 0 ? [t('warnings.inaccurate', options)] : []),
        ...(hasMockedCorner ? [t('warnings.mocked')] : []),
      ];
    },
  };
}
