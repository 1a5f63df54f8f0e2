import { roundToInteger } from './rounding';

const NON_FINITE_TEXT = '–';

function groupDigits(integerDigits: string): string {
  const leadingGroups = integerDigits.slice(0, -3).replace(/\B(?=(\d{2})+$)/g, ',');
  const lastGroup = integerDigits.slice(-3);
  return leadingGroups ? `${leadingGroups},${lastGroup}` : lastGroup;
}

/** Rounds to exactly `fractionDigitCount` decimals, with Indian grouping: `1,07,639.10`. */
export function formatNumber(value: number, fractionDigitCount: number): string {
  const scaledValue = roundToInteger(value * 10 ** fractionDigitCount);
  if (!Number.isFinite(scaledValue)) {
    return NON_FINITE_TEXT;
  }
  // BigInt prints every digit where Number would switch to exponent notation.
  const digits = BigInt(Math.abs(scaledValue))
    .toString()
    .padStart(fractionDigitCount + 1, '0');
  const pointIndex = digits.length - fractionDigitCount;
  const sign = scaledValue < 0 ? '-' : '';
  const fractionPart = fractionDigitCount > 0 ? `.${digits.slice(pointIndex)}` : '';
  return sign + groupDigits(digits.slice(0, pointIndex)) + fractionPart;
}

/** Like `formatNumber`, without trailing zeros: `2,529.3`, `10,000`. */
export function formatTrimmedNumber(value: number, maxFractionDigitCount: number): string {
  const text = formatNumber(value, maxFractionDigitCount);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}
