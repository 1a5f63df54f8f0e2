import {
  getCalendarDuration,
  getCropSeason,
  getFasliYear,
  getFasliYearRange,
  parseDayFirstDate,
} from '..';

describe('Fasli year', () => {
  it('ends on 30 June', () => {
    expect(getFasliYear(new Date(2026, 5, 30, 23, 59))).toBe(1433);
  });

  it('starts on 1 July', () => {
    expect(getFasliYear(new Date(2026, 6, 1))).toBe(1434);
  });

  it('maps back to its Gregorian range', () => {
    expect(getFasliYearRange(1359)).toEqual({
      start: new Date(1951, 6, 1),
      end: new Date(1952, 5, 30),
    });
  });
});

describe('getCropSeason', () => {
  it.each([
    [3, 'rabi'],
    [4, 'zaid'],
    [6, 'zaid'],
    [7, 'kharif'],
    [10, 'kharif'],
    [11, 'rabi'],
  ])('puts month %d in %s', (month, expected) => {
    expect(getCropSeason(new Date(2026, month - 1, 15))).toBe(expected);
  });
});

describe('parseDayFirstDate', () => {
  it.each(['02/03/2026', '2-3-2026', ' ०२.०३.२०२६ ', '02032026'])('reads %j as 2 March', text => {
    expect(parseDayFirstDate(text)).toEqual(new Date(2026, 2, 2));
  });

  it.each(['29/02/2027', '01/13/2026', '2/3/26', '2026-03-02', ''])('rejects %j', text => {
    expect(parseDayFirstDate(text)).toBeNull();
  });
});

describe('getCalendarDuration', () => {
  it.each([
    ['15/08/1947', '26/01/1950', { years: 2, months: 5, days: 11 }],
    ['31/01/2026', '01/03/2026', { years: 0, months: 1, days: 1 }],
    ['29/02/2024', '28/02/2025', { years: 1, months: 0, days: 0 }],
    ['14/01/2027', '14/01/2027', { years: 0, months: 0, days: 0 }],
  ])('measures %s to %s', (startText, endText, expected) => {
    expect(getCalendarDuration(parseDayFirstDate(startText)!, parseDayFirstDate(endText)!)).toEqual(
      expected,
    );
  });
});
