import { appendPeriod, removePeriod } from '../purchases/periods';

const getDay = (dayOfMonth: number) => new Date(Date.UTC(2027, 0, dayOfMonth));

/** Each grant is 7 days of the survey pass for code A, on 1 January unless `day` says otherwise. */
const grantAll = (...grants) =>
  grants.reduce(
    (periods, { day = 1, ...fields }, index) =>
      appendPeriod(
        periods,
        {
          id: `p${index}`,
          passKind: 'survey',
          employeeCode: 'A',
          dayCount: 7,
          isTrial: false,
          ...fields,
        },
        getDay(day),
      ),
    [],
  );

const formatRanges = periods =>
  periods.map(
    ({ id, startsAt, endsAt }) =>
      `${id} ${new Date(startsAt).getUTCDate()}-${new Date(endsAt).getUTCDate()}`,
  );

test.each([
  ['extends the active periods', [{}, { day: 2 }, { day: 3 }], ['p0 1-8', 'p1 8-15', 'p2 15-22']],
  ['follows a running trial', [{ dayCount: 1, isTrial: true }, {}], ['p0 1-2', 'p1 2-9']],
  ['starts at once after a lapse', [{}, { day: 10 }], ['p0 1-8', 'p1 10-17']],
  [
    'starts at once for another employee code',
    [{}, { day: 2, employeeCode: 'B' }],
    ['p0 1-8', 'p1 2-9'],
  ],
  [
    'of Pro does not wait for a pass',
    [{}, { passKind: null, employeeCode: null }],
    ['p0 1-8', 'p1 1-8'],
  ],
])('a purchase %s', (_case, grants, expectedRanges) => {
  expect(formatRanges(grantAll(...grants))).toEqual(expectedRanges);
});

test.each([
  ['the active period starts the next one now', 'p0', 3, ['p1 3-10', 'p2 10-17']],
  ['a future period closes the gap', 'p1', 3, ['p0 1-8', 'p2 8-15']],
  ['the last period leaves the others', 'p2', 3, ['p0 1-8', 'p1 8-15']],
  ['an ended period leaves the others', 'p0', 10, ['p1 8-15', 'p2 15-22']],
])('a refund of %s', (_case, id, day, expectedRanges) => {
  expect(formatRanges(removePeriod(grantAll({}, {}, {}), id, getDay(day)))).toEqual(expectedRanges);
});

test('a refund does not move the periods of another employee code', () => {
  const periods = grantAll({}, { employeeCode: 'B' }, { employeeCode: 'B' });
  expect(formatRanges(removePeriod(periods, 'p0', getDay(3)))).toEqual(['p1 1-8', 'p2 8-15']);
});
