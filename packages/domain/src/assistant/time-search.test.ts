import { formatTimeSearch, listSearchRanges } from './time-search';

const SEARCH = { dates: ['2027-03-14'], timeOfDay: 'afternoon', durationMin: 60 };

test.each([
  ['morning', '2027-03-14T05:00:00.000Z', '2027-03-14T16:00:00.000Z'],
  ['afternoon', '2027-03-14T16:00:00.000Z', '2027-03-14T22:00:00.000Z'],
  ['evening', '2027-03-14T21:00:00.000Z', '2027-03-15T04:00:00.000Z'],
  ['any', '2027-03-14T05:00:00.000Z', '2027-03-15T04:00:00.000Z'],
])('timeOfDay %s on the day that DST starts in New York is %s to %s', (timeOfDay, start, end) => {
  const ranges = listSearchRanges({ ...SEARCH, timeOfDay }, '2027-03-01T00:00:00.000Z', 'America/New_York');

  expect(ranges).toEqual([{ date: '2027-03-14', range: { start, end } }]);
});

test('a range that has begun starts now', () => {
  const [{ range }] = listSearchRanges(SEARCH, '2027-03-14T13:40:00.000Z', 'UTC');

  expect(range.start).toBe('2027-03-14T13:40:00.000Z');
});

test('a range that has ended is left out', () => {
  expect(listSearchRanges(SEARCH, '2027-03-14T18:00:00.000Z', 'UTC')).toEqual([]);
});

test('a search of consecutive dates is described by its first and last', () => {
  const search = { dates: ['2027-01-18', '2027-01-19', '2027-01-20'], timeOfDay: 'any', durationMin: 30 };

  expect(formatTimeSearch(search, '2027-01-12')).toBe('30 min between Mon, Jan 18 and Wed, Jan 20');
});

test('a search of dates with a gap names each date', () => {
  const search = { dates: ['2027-01-18', '2027-01-22'], timeOfDay: 'any', durationMin: 30 };

  expect(formatTimeSearch(search, '2027-01-12')).toBe('30 min on Mon, Jan 18 or Fri, Jan 22');
});
