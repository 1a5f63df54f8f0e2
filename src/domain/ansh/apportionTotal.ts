import type Fraction from 'fraction.js';

import { sumShares } from './shares';

/**
 * Splits the integer `total` by the largest remainder method, so that the integer parts add up to
 * the rounded value of `total` × the sum of `shares`. Ties go to the earlier share.
 */
export function apportionTotal(total: number, shares: readonly Fraction[]): number[] {
  const parts = shares.map((share, index) => {
    const exactPart = share.mul(total);
    return { index, floor: exactPart.floor().valueOf(), remainder: exactPart.mod(1) };
  });
  const apportionedTotal = sumShares(shares).mul(total).round().valueOf();
  const surplusCount = apportionedTotal - parts.reduce((sum, part) => sum + part.floor, 0);
  const roundedUpParts = new Set(
    [...parts]
      .sort(
        (first, second) => second.remainder.compare(first.remainder) || first.index - second.index,
      )
      .slice(0, surplusCount),
  );
  return parts.map(part => part.floor + (roundedUpParts.has(part) ? 1 : 0));
}
