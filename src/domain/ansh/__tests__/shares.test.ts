import fc from 'fast-check';
import Fraction from 'fraction.js';

import { apportionTotal, formatShare, normalizeShares, parseShare } from '..';

const parseShares = (texts: string[]) => texts.map(text => parseShare(text)!);

describe('parseShare', () => {
  it.each([
    [' २ / ६ ', '1/3'],
    ['0.125', '1/8'],
    ['12.5 %', '1/8'],
    ['1', '1'],
  ])('parses %j as %s', (text, expected) => {
    expect(formatShare(parseShare(text)!)).toBe(expected);
  });

  it.each(['', '0', '1/0', '3/2', '-1/2', '-1/-2', '1/2/3', '1/', '101%', '%'])(
    'rejects %j',
    text => {
      expect(parseShare(text)).toBeNull();
    },
  );
});

describe('normalizeShares', () => {
  it('scales a sum of 0.999 to exactly 1', () => {
    const shares = normalizeShares(parseShares(['0.333', '0.333', '0.333']));

    expect(shares?.map(formatShare)).toEqual(['1/3', '1/3', '1/3']);
  });

  it('rejects a sum of 1.0011', () => {
    expect(normalizeShares(parseShares(['0.5', '0.5011']))).toBeNull();
  });
});

describe('apportionTotal', () => {
  it('gives the remainder of equal shares to the earliest', () => {
    expect(apportionTotal(10_000, parseShares(['1/3', '1/3', '1/3']))).toEqual([3334, 3333, 3333]);
  });

  it('returns parts that add up to the total, each within 1 of its exact value', () => {
    const weightLists = fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1, maxLength: 30 });
    fc.assert(
      fc.property(fc.nat(10_000_000), weightLists, (total, weights) => {
        const weightSum = weights.reduce((sum, weight) => sum + weight);
        const parts = apportionTotal(
          total,
          weights.map(weight => new Fraction(weight, weightSum)),
        );

        expect(parts.reduce((sum, part) => sum + part)).toBe(total);
        parts.forEach((part, index) => {
          expect(Math.abs(part - (total * weights[index]!) / weightSum)).toBeLessThan(1);
        });
      }),
      { seed: 1 },
    );
  });
});
