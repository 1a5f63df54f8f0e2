import type { TFunction } from 'i18next';

import { formatNumber, formatTrimmedNumber } from '@/domain/numbers';
import {
  type AreaUnit,
  convertFromMetres,
  findBighaPresetId,
  formatAreaValue,
  getBighaParts,
  type LengthUnit,
} from '@/domain/units';

/** Quantities with their unit, in one language and for one bigha value. */
export interface UnitFormatter {
  bighaM2: number;
  /** `0.2604 ha`. */
  formatArea(areaM2: number, unit: AreaUnit): string;
  /** `1 bigha 0 biswa 11 biswansi`. */
  formatBighaParts(areaM2: number): string;
  /** `52.4 m`. */
  formatLength(lengthM: number, unit?: LengthUnit, fractionDigitCount?: number): string;
  /** `1 bigha = 20 biswa = 2,529.3 m²`. */
  formatBighaDefinition(): string;
  /** The name of the preset that has this bigha value. */
  getBighaName(): string;
  getUnitName(unit: AreaUnit | LengthUnit): string;
  getUnitSymbol(unit: AreaUnit | LengthUnit): string;
}

/** For a PDF, pass `i18n.getFixedT(language, 'units')`. Screens use `useUnitFormatter`. */
export function createUnitFormatter(t: TFunction<'units'>, bighaM2: number): UnitFormatter {
  const getUnitSymbol = (unit: AreaUnit | LengthUnit): string => t(`symbols.${unit}`);
  return {
    bighaM2,
    getUnitSymbol,
    getUnitName: unit => t(`names.${unit}`),
    getBighaName: () => t(`presets.${findBighaPresetId(bighaM2) ?? 'custom'}`),
    formatArea: (areaM2, unit) =>
      `${formatAreaValue(areaM2, unit, bighaM2)} ${getUnitSymbol(unit)}`,
    formatBighaParts: areaM2 => {
      const parts = getBighaParts(areaM2, bighaM2);
      return t('bighaParts', { ...parts, bigha: formatNumber(parts.bigha, 0) });
    },
    formatLength: (lengthM, unit = 'metre', fractionDigitCount = 1) =>
      `${formatNumber(convertFromMetres(lengthM, unit), fractionDigitCount)} ${getUnitSymbol(unit)}`,
    formatBighaDefinition: () => t('bighaDefinition', { areaM2: formatTrimmedNumber(bighaM2, 4) }),
  };
}
