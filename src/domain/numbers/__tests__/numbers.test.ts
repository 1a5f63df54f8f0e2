import fc from 'fast-check';

import { formatNumber, formatTrimmedNumber, parseCount, parseNumber, truncateNumber } from '..';

describe('parseNumber', () => {
  it.each([
    ['१.५', 1.5],
    ['1,07,639.10', 107639.1],
    ['107,639', 107639],
    ['1 07 639', 107639],
    ['  42\u00a0', 42],
    ['.5', 0.5],
    ['5.', 5],
    ['-3', -3],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each(['', '.', '-', '1,5', '0,500', '1 5', '1.2.3', '1e3', '0x10', '12क', '9'.repeat(400)])(
    'rejects %j',
    text => {
      expect(parseNumber(text)).toBeNull();
    },
  );
});

describe('parseCount', () => {
  it.each(['1.5', '-1'])('rejects %j', text => {
    expect(parseCount(text)).toBeNull();
  });
});

describe('formatNumber', () => {
  it.each([
    [107639.104, 2, '1,07,639.10'],
    [1.005, 2, '1.01'],
    [-0.001, 2, '0.00'],
    [-12345.5, 0, '-12,346'],
    [0.05, 4, '0.0500'],
  ])('formats %d with %d decimals as %s', (value, fractionDigitCount, expected) => {
    expect(formatNumber(value, fractionDigitCount)).toBe(expected);
  });

  it('groups integers as the en-IN locale does', () => {
    fc.assert(
      fc.property(
        fc.maxSafeInteger(),
        value => formatNumber(value, 0) === value.toLocaleString('en-IN'),
      ),
      { seed: 1 },
    );
  });
});

describe('formatTrimmedNumber', () => {
  it.each([
    [10000, '10,000'],
    [2529.3, '2,529.3'],
    [0, '0'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatTrimmedNumber(value, 3)).toBe(expected);
  });
});

describe('truncateNumber', () => {
  it('does not lose a digit to floating-point error', () => {
    expect(truncateNumber(1.005, 3)).toBe(1.005);
  });
});
