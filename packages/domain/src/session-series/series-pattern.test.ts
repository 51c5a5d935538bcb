import { buildSession } from '../../test/builders';
import { getExtensionStart, inferSeriesPattern } from './series-pattern';

function buildSeries(monthDays) {
  return monthDays.map((monthDay) => buildSession({ id: monthDay, startsAt: `2027-${monthDay}T16:00:00.000Z` }));
}

test.each([
  ['weekly', ['01-12', '01-19'], [2], 1],
  ['weekly with a skipped week', ['01-12', '01-19', '02-02'], [2], 1],
  ['every two weeks', ['01-12', '01-26'], [2], 2],
  ['twice a week', ['01-12', '01-14', '01-19'], [2, 4], 1],
  ['weekly with only its last session moved', ['01-12', '01-19', '01-26', '02-03'], [2], 1],
  ['moved from Tuesdays to Wednesdays', ['01-12', '01-19', '01-27', '02-03'], [3], 1],
])('infers the pattern of a series that is %s', (_description, monthDays, weekdays, intervalWeeks) => {
  expect(inferSeriesPattern(buildSeries(monthDays), 'UTC')).toMatchObject({ weekdays, intervalWeeks });
});

test('a series whose sessions are all cancelled has no pattern', () => {
  expect(inferSeriesPattern([buildSession({ status: 'cancelled' })], 'UTC')).toBeNull();
});

test.each([
  ['follows the last session', ['01-12', '01-19'], '2027-01-12', '2027-01-26T16:00:00.000Z'],
  ['keeps the alternate weeks', ['01-12', '01-14', '01-26', '01-28'], '2027-01-12', '2027-02-09T16:00:00.000Z'],
  ['is not in the past', ['01-12', '01-19'], '2027-02-03', '2027-02-09T16:00:00.000Z'],
])('the start of an extension %s', (_description, monthDays, today, expectedStart) => {
  const pattern = inferSeriesPattern(buildSeries(monthDays), 'UTC');

  expect(getExtensionStart(pattern, today, 'UTC')).toBe(expectedStart);
});
