import { expandRecurrence, getNextWeeklyStart, listPatternDates } from './recurrence';

const TUESDAYS = {
  timeZone: 'UTC',
  startDate: '2027-01-12',
  startTime: '16:00',
  weekdays: [2],
  intervalWeeks: 1,
  endDate: '2027-01-26',
};

test('includes the end date', () => {
  expect(expandRecurrence(TUESDAYS)).toEqual([
    '2027-01-12T16:00:00.000Z',
    '2027-01-19T16:00:00.000Z',
    '2027-01-26T16:00:00.000Z',
  ]);
});

test('keeps the local time across DST in America/New_York', () => {
  const recurrence = { ...TUESDAYS, timeZone: 'America/New_York', startDate: '2027-03-09', endDate: '2027-03-16' };

  expect(expandRecurrence(recurrence)).toEqual(['2027-03-09T21:00:00.000Z', '2027-03-16T20:00:00.000Z']);
});

test('matches the local weekday, not the UTC weekday', () => {
  const mondays = { timeZone: 'America/Los_Angeles', weekdays: [1], startTime: '17:00' };

  const starts = expandRecurrence({ ...TUESDAYS, ...mondays, startDate: '2027-01-11', endDate: '2027-01-12' });

  expect(starts).toEqual(['2027-01-12T01:00:00.000Z']);
});

test.each([
  ['no weekday', { weekdays: [] }],
  ['an end date before the start date', { endDate: '2027-01-11' }],
])('returns no start for %s', (_description, fields) => {
  expect(expandRecurrence({ ...TUESDAYS, ...fields })).toEqual([]);
});

test('accepts 104 sessions', () => {
  expect(expandRecurrence({ ...TUESDAYS, endDate: '2029-01-08' })).toHaveLength(104);
});

test.each(['2029-01-09', '2099-12-31'])('refuses more than 104 sessions, until %s', (endDate) => {
  expect(() => expandRecurrence({ ...TUESDAYS, endDate })).toThrow('endDate must give at most 104 sessions');
});

test('refuses an interval of zero weeks', () => {
  expect(() => expandRecurrence({ ...TUESDAYS, intervalWeeks: 0 })).toThrow('intervalWeeks must be a positive integer');
});

test.each([
  ['Tuesday', '2027-01-12', ['2027-01-12', '2027-01-14', '2027-01-26']],
  ['Thursday', '2027-01-14', ['2027-01-14', '2027-01-26', '2027-01-28']],
  ['Friday', '2027-01-15', ['2027-01-19', '2027-01-21', '2027-02-02']],
])('lists every other Tuesday and Thursday from a %s', (_weekday, startDate, expectedDates) => {
  expect(listPatternDates({ startDate, weekdays: [4, 2], intervalWeeks: 2 }, 3)).toEqual(expectedDates);
});

test.each([
  ['2027-03-09', '2027-03-16T20:00:00.000Z'],
  ['2027-03-16', '2027-03-23T20:00:00.000Z'],
  ['2027-03-01', '2027-03-16T20:00:00.000Z'],
])('on %s the next weekly start after 9 March 16:00 in New York is %s', (today, expectedStart) => {
  expect(getNextWeeklyStart('2027-03-09T21:00:00.000Z', today, 'America/New_York')).toBe(expectedStart);
});
