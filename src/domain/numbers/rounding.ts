/** A double holds 15 to 17 significant digits; a few multiplications disturb the last two. */
const RELIABLE_DIGIT_COUNT = 14;

function removeFloatingPointError(value: number): number {
  return Math.abs(value) < 10 ** (RELIABLE_DIGIT_COUNT - 1)
    ? Number(value.toPrecision(RELIABLE_DIGIT_COUNT))
    : value;
}

/** Truncates towards zero, treating 2.9999999999999996 as 3. */
export function truncateToInteger(value: number): number {
  return Math.trunc(removeFloatingPointError(value));
}

/** Rounds half away from zero, treating 100.49999999999999 as 100.5. */
export function roundToInteger(value: number): number {
  return Math.sign(value) * Math.round(removeFloatingPointError(Math.abs(value)));
}

export function truncateNumber(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  return truncateToInteger(value * scale) / scale;
}
