import fc from 'fast-check';

import {
  AREA_UNITS,
  BIGHA_PRESET_M2,
  convertFromM2,
  convertFromMetres,
  convertToM2,
  convertToMetres,
  DEFAULT_BIGHA_M2,
  formatAreaValue,
  formatBigha,
  formatBighaNotation,
  formatHectares,
  LENGTH_UNITS,
  parseAreaM2,
} from '..';

const bighaPresets = fc.constantFrom(...Object.values(BIGHA_PRESET_M2));
const positiveValues = fc.double({ min: 0.001, max: 1e6, noNaN: true });

describe('area', () => {
  it.each([
    ['bigha', '3.953'],
    ['biswa', '79.073'],
    ['biswansi', '1,581'],
    ['squareMetre', '10,000'],
    ['acre', '2.4711'],
    ['decimal', '247.11'],
    ['squareYard', '11,959.90'],
    ['squareFoot', '1,07,639.10'],
  ] as const)('formats 1 hectare in %s as %s', (unit, expected) => {
    expect(formatAreaValue(10_000, unit, DEFAULT_BIGHA_M2)).toBe(expected);
  });

  it('formats 2,529.3 m² as exactly one bigha', () => {
    expect(formatBigha(2529.3, DEFAULT_BIGHA_M2)).toBe('1.000');
  });

  it('rounds hectares to 4 decimals', () => {
    expect(formatHectares(2604.5)).toBe('0.2605');
  });

  it('parses Devanagari hectares', () => {
    expect(parseAreaM2('१.५', 'hectare', DEFAULT_BIGHA_M2)).toBe(15_000);
  });

  it('rejects a negative area', () => {
    expect(parseAreaM2('-2', 'bigha', DEFAULT_BIGHA_M2)).toBeNull();
  });

  it('round-trips every unit', () => {
    fc.assert(
      fc.property(
        positiveValues,
        fc.constantFrom(...AREA_UNITS),
        bighaPresets,
        (value, unit, bighaM2) => {
          expect(convertFromM2(convertToM2(value, unit, bighaM2), unit, bighaM2)).toBeCloseTo(
            value,
            8,
          );
        },
      ),
      { seed: 1 },
    );
  });

  it('never truncates a typed bigha value to the thousandth below it', () => {
    fc.assert(
      fc.property(fc.nat(999_999), bighaPresets, (thousandths, bighaM2) => {
        const text = (thousandths / 1000).toFixed(3);
        return formatBigha(parseAreaM2(text, 'bigha', bighaM2)!, bighaM2) === text;
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('bigha-biswa-biswansi notation', () => {
  it('parses 2-13-10 as 2.675 bigha', () => {
    expect(parseAreaM2('२-13-10', 'bigha', DEFAULT_BIGHA_M2)).toBeCloseTo(6765.8775, 8);
  });

  it('ignores a trailing hyphen', () => {
    expect(parseAreaM2('2-', 'bigha', 1000)).toBe(2000);
  });

  it.each(['2-20-0', '2-1-20', '2.5-1', '2--1', '1-1-1-1-1'])('rejects %s', text => {
    expect(parseAreaM2(text, 'bigha', DEFAULT_BIGHA_M2)).toBeNull();
  });

  it('round-trips on every preset', () => {
    fc.assert(
      fc.property(
        fc.nat(5000),
        fc.nat(19),
        fc.nat(19),
        bighaPresets,
        (bigha, biswa, biswansi, bighaM2) => {
          const text = `${bigha}-${biswa}-${biswansi}`;
          return formatBighaNotation(parseAreaM2(text, 'bigha', bighaM2)!, bighaM2) === text;
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('length', () => {
  it.each([
    ['gunterJarib', 'kadi', 100],
    ['gunterJarib', 'foot', 66],
    ['shahjahaniJarib', 'gattha', 20],
    ['shahjahaniJarib', 'yard', 55],
  ] as const)('converts one %s to %s as %d', (sourceUnit, targetUnit, expected) => {
    expect(convertFromMetres(convertToMetres(1, sourceUnit), targetUnit)).toBeCloseTo(expected, 10);
  });

  it('round-trips every unit', () => {
    fc.assert(
      fc.property(positiveValues, fc.constantFrom(...LENGTH_UNITS), (value, unit) => {
        expect(convertFromMetres(convertToMetres(value, unit), unit)).toBeCloseTo(value, 8);
      }),
      { seed: 1 },
    );
  });
});
