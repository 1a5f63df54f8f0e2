import { formatTrimmedNumber } from '@/domain/numbers';
import {
  HEIGHT_SEGMENT,
  type ImpossiblePlot,
  type SolvedPlot,
  type TapePlot,
} from '@/domain/plotArea';
import { formatHectares, LENGTH_UNIT_M, type LengthUnit } from '@/domain/units';
import type { UnitFormatter } from '@/modules/units';

import type { CalculatorResult, CalculatorTranslator } from '../../calculatorResult';

export function formatPlotNumber(value: number | undefined): string {
  return formatTrimmedNumber(value ?? NaN, 3);
}

function listAreaSteps(
  t: CalculatorTranslator,
  plot: TapePlot,
  solution: SolvedPlot,
  areaText: string,
): string[] {
  const formatLength = (segment: string): string => formatPlotNumber(plot.lengths[segment]);
  const formatMean = (first: string, second: string): string =>
    `(${formatLength(first)} + ${formatLength(second)})/2`;
  switch (plot.shape) {
    case 'rectangle':
      return [`${formatLength('AB')} × ${formatLength('BC')} = ${areaText}`];
    case 'trapezium':
      return [`${formatMean('AB', 'CD')} × ${formatLength(HEIGHT_SEGMENT)} = ${areaText}`];
    case 'average':
      return [`${formatMean('AB', 'CD')} × ${formatMean('BC', 'AD')} = ${areaText}`];
    default:
      return [
        ...solution.triangles.map(
          ({ name, sides, area }) =>
            `${t('plotArea.triangle', { name })} (${sides.map(formatPlotNumber).join(', ')}) = ${formatPlotNumber(area)}`,
        ),
        `${t('plotArea.total')} = ${areaText}`,
      ];
  }
}

export function describeSolvedPlot(
  t: CalculatorTranslator,
  units: UnitFormatter,
  { plot, solution, lengthUnit }: { plot: TapePlot; solution: SolvedPlot; lengthUnit: LengthUnit },
): CalculatorResult {
  const unitLengthM = LENGTH_UNIT_M[lengthUnit];
  const areaM2 = solution.area * unitLengthM ** 2;
  const areaText = `${formatPlotNumber(solution.area)} ${t('plotArea.squareUnit', { unit: units.getUnitSymbol(lengthUnit) })}`;
  const steps = listAreaSteps(t, plot, solution, areaText);
  const conversionStep = `${areaText} × ${unitLengthM} × ${unitLengthM} = ${units.formatArea(areaM2, 'squareMetre')}`;
  const hectareName = units.getUnitName('hectare').toLowerCase();
  const isEstimate = plot.shape === 'average';
  return {
    figure: formatHectares(areaM2),
    unit: isEstimate ? t('plotArea.estimatedUnit', { unit: hectareName }) : hectareName,
    detail: `${units.formatArea(areaM2, 'squareMetre')} · ${units.formatBighaParts(areaM2)}`,
    steps: lengthUnit === 'metre' ? steps : [...steps, conversionStep],
    note: solution.triangles.length > 0 ? t('plotArea.heron') : undefined,
  };
}

export function describeImpossiblePlot(
  t: CalculatorTranslator,
  plot: TapePlot,
  { longSegment, otherSegments }: ImpossiblePlot,
): string {
  const formatSegment = (segment: string): string =>
    `${segment} (${formatPlotNumber(plot.lengths[segment])})`;
  return t('plotArea.impossible', {
    longSide: formatSegment(longSegment),
    otherSides: otherSegments.map(formatSegment).join(' + '),
  });
}
