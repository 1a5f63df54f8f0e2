import fc from 'fast-check';

import { parseShare } from '@/domain/ansh/shares';
import { parseDayFirstDate } from '@/domain/dates/dayFirstDate';
import { formatDayKey, parseDayKey } from '@/domain/dates/dayKey';
import { compareGataNumbers, normalizeGataNumber } from '@/domain/gata';
import { parseCoordinate } from '@/domain/geometry/parseCoordinate';
import { parseCount, parseNumber } from '@/domain/numbers/parseNumber';
import { parsePageRanges } from '@/domain/pdf/pageRanges';
import { normalizeCaseNumber, parseHearingDate } from '@/domain/portals/courtCases';
import { parseSearchText } from '@/domain/portals/landQuery';
import { parseAreaM2 } from '@/domain/units/area';
import { typedPinSchema } from '@/features/shares/services/shareForm';

import { hostileText, typingStyle } from './arbitraries';

const integer = (min: number, max: number) => fc.integer({ min, max });
const digits = (minLength: number, maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength, maxLength });

/** Local midnight of a day from 1950 to 2099. */
const day = integer(0, 54_000).map(dayCount => new Date(1950, 0, 1 + dayCount));

const gataNumber = fc
  .tuple(integer(1, 9_999), fc.constantFrom('', 'क', 'ख', 'मि', '/2', '/10', 'अ/1'))
  .map(parts => parts.join(''));

describe('a number', () => {
  it('is read in Indian, Western or no grouping', () => {
    const format = fc.constantFrom(
      new Intl.NumberFormat('en-IN'),
      new Intl.NumberFormat('en-US'),
      new Intl.NumberFormat('en-US', { useGrouping: false }),
    );
    fc.assert(
      fc.property(fc.maxSafeInteger(), format, typingStyle, (value, numberFormat, { rewrite }) => {
        const expected = (value % 1e12) / 1_000 || 0;
        expect(parseNumber(rewrite(numberFormat.format(expected)))).toBe(expected);
      }),
    );
  });

  it('with a decimal comma is refused', () => {
    fc.assert(
      fc.property(integer(0, 999), digits(1, 2), (whole, fraction) => {
        expect(parseNumber(`${whole},${fraction}`)).toBeNull();
      }),
    );
  });

  it('is never a negative zero', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^-0{1,3}(\.0{0,3})?$/), text => {
        expect(parseCount(text)).toBe(0);
      }),
    );
  });
});

describe('an area', () => {
  it('is read in bigha-biswa-biswansi', () => {
    const parts = fc.tuple(integer(0, 999), integer(0, 19), integer(0, 19));
    fc.assert(
      fc.property(parts, typingStyle, ([bigha, biswa, biswansi], { rewrite }) => {
        const areaM2 = parseAreaM2(rewrite(`${bigha}-${biswa}-${biswansi}`), 'bigha', 400);
        expect(areaM2).toBeCloseTo(400 * bigha + 20 * biswa + biswansi, 6);
      }),
    );
  });

  it('from any text is null, or finite and not negative', () => {
    fc.assert(
      fc.property(hostileText, text => {
        const areaM2 = parseAreaM2(text, 'bigha', 2_529.3) ?? 0;
        expect(Number.isFinite(areaM2) && areaM2 >= 0).toBe(true);
      }),
    );
  });
});

describe('a share', () => {
  it('is read exactly as a fraction', () => {
    fc.assert(
      fc.property(integer(1, 5_000), integer(0, 5_000), typingStyle, (part, rest, { rewrite }) => {
        const share = parseShare(rewrite(`${part}/${part + rest}`))!;
        expect(share.n * BigInt(part + rest)).toBe(share.d * BigInt(part));
      }),
    );
  });

  it('is read exactly as a percentage', () => {
    fc.assert(
      fc.property(integer(1, 100), typingStyle, (percent, { rewrite }) => {
        expect(parseShare(rewrite(`${percent}%`))?.valueOf()).toBe(percent / 100);
      }),
    );
  });

  it('from any text is null, or above 0 and at most 1', () => {
    fc.assert(
      fc.property(hostileText, text => {
        const share = parseShare(text)?.valueOf() ?? 1;
        expect(share > 0 && share <= 1).toBe(true);
      }),
    );
  });
});

describe('a date', () => {
  const separator = fc.constantFrom('/', '-', '.', ' ');

  it('is read day first', () => {
    fc.assert(
      fc.property(day, separator, typingStyle, (date, mark, { rewrite }) => {
        const text = [date.getDate(), date.getMonth() + 1, date.getFullYear()].join(mark);
        expect(parseDayFirstDate(rewrite(text))).toEqual(date);
      }),
    );
  });

  it('never rolls over into another month', () => {
    fc.assert(
      fc.property(integer(0, 40), integer(0, 14), integer(1950, 2099), (dayNumber, month, year) => {
        const date = parseDayFirstDate(`${dayNumber}/${month}/${year}`);
        const parts = date && [date.getDate(), date.getMonth() + 1, date.getFullYear()];
        expect([null, [dayNumber, month, year]]).toContainEqual(parts);
      }),
    );
  });

  it('survives storage as a day key', () => {
    fc.assert(fc.property(day, date => void expect(parseDayKey(formatDayKey(date))).toEqual(date)));
  });

  it('is found in a court’s text', () => {
    const monthStyle = fc.constantFrom('numeric', '2-digit', 'short', 'long');
    fc.assert(
      fc.property(day, monthStyle, separator, typingStyle, (date, month, mark, { rewrite }) => {
        const monthText = date.toLocaleDateString('en-US', { month });
        const text = [date.getDate(), monthText, date.getFullYear()].join(mark);
        expect(parseHearingDate(`अगली तिथि: ${rewrite(text)} (बहस)`)).toEqual(date);
      }),
    );
  });

  it('is not cut out of a longer number in a court’s text', () => {
    fc.assert(
      fc.property(integer(100, 99_999), integer(1, 12), (serialNumber, month) => {
        expect(parseHearingDate(`वाद ${serialNumber}/${month}/2026`)).toBeUndefined();
      }),
    );
  });
});

describe('a gata number', () => {
  it('is the same in every way of typing it', () => {
    fc.assert(
      fc.property(gataNumber, typingStyle, (number, { rewrite }) => {
        expect(parseSearchText('gata', rewrite(number.replace(/\D+/, ' $& ')))).toBe(number);
      }),
    );
  });

  it('does not change when it is normalised again', () => {
    fc.assert(
      fc.property(fc.oneof(hostileText, fc.stringMatching(/^92मि[0.॰ ]{1,3}$/)), text => {
        expect(normalizeGataNumber(normalizeGataNumber(text))).toBe(normalizeGataNumber(text));
      }),
    );
  });

  it('sorts among any text in one consistent order', () => {
    fc.assert(
      fc.property(fc.array(fc.oneof(gataNumber, hostileText), { maxLength: 6 }), numbers => {
        const sorted = numbers.sort(compareGataNumbers);
        const orders = sorted.flatMap((first, index) =>
          sorted.slice(index).map(second => compareGataNumbers(first, second)),
        );
        expect(orders.filter(order => !(order <= 0))).toEqual([]);
      }),
    );
  });
});

test('a khata number is padded to five digits', () => {
  fc.assert(
    fc.property(digits(1, 5), typingStyle, (number, { rewrite }) => {
      expect(parseSearchText('khata', rewrite(number))).toBe(`0000${number}`.slice(-5));
    }),
  );
});

test('a High Court case number is the same with any separator', () => {
  const separator = fc.constantFrom('/', '-', ' ', ' / ');
  fc.assert(
    fc.property(integer(1, 99_999), separator, typingStyle, (number, mark, { rewrite }) => {
      const text = rewrite(['wric', number, 2026].join(mark));
      expect(normalizeCaseNumber('highCourtLucknow', text)).toBe(`WRIC/${number}/2026`);
    }),
  );
});

describe('a coordinate', () => {
  it('in Uttar Pradesh is read in either order', () => {
    const position = fc.record({
      lat: integer(23_900_000, 30_400_000).map(value => value / 1e6),
      lng: integer(77_100_000, 84_600_000).map(value => value / 1e6),
    });
    fc.assert(
      fc.property(position, fc.boolean(), typingStyle, ({ lat, lng }, isLatFirst, { rewrite }) => {
        const text = (isLatFirst ? [lat, lng] : [lng, lat]).join(', ');
        expect(parseCoordinate(rewrite(text))).toEqual({ lat, lng });
      }),
    );
  });

  it('from any text is null, or on the globe', () => {
    fc.assert(
      fc.property(hostileText, text => {
        const { lat, lng } = parseCoordinate(text) ?? { lat: 0, lng: 0 };
        expect(Math.abs(lat) <= 90 && Math.abs(lng) <= 180).toBe(true);
      }),
    );
  });
});

describe('page ranges', () => {
  it('give one group of indices each', () => {
    const ranges = fc.array(fc.tuple(integer(1, 20), integer(0, 5)), { minLength: 1 });
    fc.assert(
      fc.property(ranges, typingStyle, (pairs, { rewrite }) => {
        const text = pairs.map(([first, extra]) => `${first} - ${first + extra}`).join(', ');
        expect(parsePageRanges(rewrite(text), 25)).toEqual(
          pairs.map(([first, extra]) => [...Array(25).keys()].slice(first - 1, first + extra)),
        );
      }),
    );
  });

  it('from any text name no page outside the PDF', () => {
    fc.assert(
      fc.property(hostileText, text => {
        const indices = parsePageRanges(text, 25)?.flat() ?? [];
        expect(indices.filter(index => !(index >= 0 && index < 25))).toEqual([]);
      }),
    );
  });
});

test('a share’s PIN is accepted with four to six digits, and keeps its leading zeros', () => {
  fc.assert(
    fc.property(digits(0, 8), typingStyle, (pin, { rewrite }) => {
      const expected = pin.length >= 4 && pin.length <= 6 ? pin : undefined;
      expect(typedPinSchema.safeParse(rewrite(pin)).data).toBe(expected);
    }),
  );
});
