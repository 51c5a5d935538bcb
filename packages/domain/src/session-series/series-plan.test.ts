import { getSeriesSchedule, listSeriesDates, planSeries } from './series-plan';

const TIME_OFF_START = '2027-01-19T16:00:00.000Z';
const CONFLICTS = new Map([[TIME_OFF_START, { overlappingSessions: [], isTimeOff: true }]]);

function buildSchedule(end, packageCapacity = null) {
  const rule = { intervalWeeks: 1, weekdays: [2], end };
  return getSeriesSchedule({ rule, startsAt: '2027-01-12T16:00:00.000Z', packageCapacity, timeZone: 'UTC' });
}

function listBookedDates(end, keptStarts = []) {
  const findConflict = (startsAt) => CONFLICTS.get(startsAt) ?? null;
  return planSeries({ schedule: buildSchedule(end), findConflict, keptStarts })
    .filter(({ isSkipped }) => !isSkipped)
    .map(({ startsAt }) => startsAt.slice(0, 10));
}

test.each([
  ['its credits', { unbookedCreditCount: 2, expiresOn: '2027-03-31' }, 2],
  ['its expiry date', { unbookedCreditCount: 10, expiresOn: '2027-01-26' }, 3],
  ['a missing package', null, 0],
])('a series that ends with the package is limited by %s', (_description, packageCapacity, expectedCount) => {
  expect(listSeriesDates(buildSchedule({ kind: 'package' }, packageCapacity))).toHaveLength(expectedCount);
});

test('a series with a count replaces a skipped date at its end', () => {
  expect(listBookedDates({ kind: 'count', sessionCount: 2 })).toEqual(['2027-01-12', '2027-01-26']);
});

test('a series with an end date does not replace a skipped date', () => {
  expect(listBookedDates({ kind: 'date', endDate: '2027-01-19' })).toEqual(['2027-01-12']);
});

test('books a conflicting date that is kept', () => {
  expect(listBookedDates({ kind: 'count', sessionCount: 2 }, [TIME_OFF_START])).toEqual(['2027-01-12', '2027-01-19']);
});
