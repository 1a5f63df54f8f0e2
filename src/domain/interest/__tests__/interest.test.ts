import { calculateInterest, type InterestTerms } from '..';

const TERMS: InterestTerms = {
  principal: 10_000,
  ratePercent: 10,
  ratePeriod: 'year',
  duration: { years: 2, months: 0, days: 0 },
  compoundingsPerYear: null,
};

describe('calculateInterest', () => {
  it('calculates simple interest', () => {
    expect(calculateInterest(TERMS)).toMatchObject({ interest: 2000, total: 12_000 });
  });

  it.each([
    [1, 2100],
    [2, 2155.06],
    [4, 2184.03],
    [12, 2203.91],
  ])('compounds %d times a year to %d', (compoundingsPerYear, expected) => {
    expect(calculateInterest({ ...TERMS, compoundingsPerYear }).interest).toBeCloseTo(expected, 2);
  });

  it('counts 73 days as a fifth of a year at an annual rate', () => {
    const duration = { years: 0, months: 0, days: 73 };

    expect(calculateInterest({ ...TERMS, duration }).interest).toBeCloseTo(200, 8);
  });

  it('counts 15 days as half a month at a monthly rate', () => {
    const duration = { years: 0, months: 6, days: 15 };
    const result = calculateInterest({ ...TERMS, ratePercent: 2, ratePeriod: 'month', duration });

    expect(result.interest).toBeCloseTo(1300, 8);
  });
});
