import { formatTrimmedNumber, parseNumber } from '@/domain/numbers';
import {
  type AreaUnit,
  convertFromM2,
  convertFromMetres,
  convertToMetres,
  formatAreaValue,
  getAreaUnitM2,
  LENGTH_UNIT_M,
  LENGTH_UNITS,
  type LengthUnit,
  parseAreaM2,
} from '@/domain/units';
import type { UnitFormatter } from '@/modules/units';

import type { CalculatorResult, CalculatorTranslator } from '../../calculatorResult';

const LISTED_AREA_UNITS: AreaUnit[] = [
  'hectare',
  'squareMetre',
  'acre',
  'biswa',
  'decimal',
  'squareYard',
  'squareFoot',
];
const FACTOR_FRACTION_DIGIT_COUNT = 8;
const LENGTH_FRACTION_DIGIT_COUNT = 3;

const formatFactor = (factor: number): string =>
  formatTrimmedNumber(factor, FACTOR_FRACTION_DIGIT_COUNT);

/** The answer is in bigha, or in hectares when bigha was typed. */
export function convertArea(
  t: CalculatorTranslator,
  units: UnitFormatter,
  text: string,
  sourceUnit: AreaUnit,
): CalculatorResult | null {
  const { bighaM2 } = units;
  const areaM2 = parseAreaM2(text, sourceUnit, bighaM2);
  if (areaM2 === null) return null;
  const targetUnit = sourceUnit === 'bigha' ? 'hectare' : 'bigha';
  const sourceText = `${formatFactor(convertFromM2(areaM2, sourceUnit, bighaM2))} ${units.getUnitSymbol(sourceUnit)}`;
  const areaText = units.formatArea(areaM2, 'squareMetre');
  const toMetresStep = `${sourceText} × ${formatFactor(getAreaUnitM2(sourceUnit, bighaM2))} = ${areaText}`;
  const toTargetStep = `${areaText} ÷ ${formatFactor(getAreaUnitM2(targetUnit, bighaM2))} = ${units.formatArea(areaM2, targetUnit)}`;
  return {
    figure: formatAreaValue(areaM2, targetUnit, bighaM2),
    unit: units.getUnitName(targetUnit).toLowerCase(),
    detail: units.formatBighaParts(areaM2),
    rows: LISTED_AREA_UNITS.filter(unit => unit !== sourceUnit && unit !== targetUnit).map(
      unit => ({
        label: units.getUnitName(unit),
        value: formatAreaValue(areaM2, unit, bighaM2),
      }),
    ),
    steps: sourceUnit === 'squareMetre' ? [toTargetStep] : [toMetresStep, toTargetStep],
    note: t('landUnits.truncationNote'),
  };
}

/** The answer is in metres, or in feet when metres were typed. */
export function convertLength(
  t: CalculatorTranslator,
  units: UnitFormatter,
  text: string,
  sourceUnit: LengthUnit,
): CalculatorResult | null {
  const value = parseNumber(text);
  if (value === null || value < 0) return null;
  const lengthM = convertToMetres(value, sourceUnit);
  const formatValue = (unit: LengthUnit): string =>
    formatTrimmedNumber(convertFromMetres(lengthM, unit), LENGTH_FRACTION_DIGIT_COUNT);
  const targetUnit = sourceUnit === 'metre' ? 'foot' : 'metre';
  const operation =
    sourceUnit === 'metre' ? `÷ ${LENGTH_UNIT_M.foot}` : `× ${LENGTH_UNIT_M[sourceUnit]}`;
  const targetText = `${formatValue(targetUnit)} ${units.getUnitSymbol(targetUnit)}`;
  return {
    figure: formatValue(targetUnit),
    unit: units.getUnitSymbol(targetUnit),
    rows: LENGTH_UNITS.filter(unit => unit !== sourceUnit && unit !== targetUnit).map(unit => ({
      label: units.getUnitName(unit),
      value: formatValue(unit),
    })),
    steps: [
      `${formatFactor(value)} ${units.getUnitSymbol(sourceUnit)} ${operation} = ${targetText}`,
    ],
    note: t('landUnits.chainNote'),
  };
}
