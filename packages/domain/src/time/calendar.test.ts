import {
  getDayInterval,
  getInstant,
  getLocalDateTime,
  getWeekStartDate,
  isValidLocalDate,
  isValidTimeZone,
} from './calendar';

test('31 October 2027 is 25 hours long in Europe/London', () => {
  expect(getDayInterval('2027-10-31', 'Europe/London')).toEqual({
    start: '2027-10-30T23:00:00.000Z',
    end: '2027-11-01T00:00:00.000Z',
  });
});

test('converts an instant to the date and time of the given zone', () => {
  expect(getLocalDateTime('2027-07-04T22:30:00.000Z', 'Europe/Rome')).toEqual({ date: '2027-07-05', time: '00:30' });
});

test('moves a time skipped by DST forward by the gap', () => {
  expect(getInstant('2027-03-14', '02:30', 'America/New_York')).toBe('2027-03-14T07:30:00.000Z');
});

test('resolves a time repeated by DST to the earlier instant', () => {
  expect(getInstant('2027-11-07', '01:30', 'America/New_York')).toBe('2027-11-07T05:30:00.000Z');
});

test('resolves 24:00 to the start of the next day', () => {
  expect(getInstant('2027-01-12', '24:00', 'Asia/Kolkata')).toBe('2027-01-12T18:30:00.000Z');
});

test.each([
  [1, '2027-01-11'],
  [0, '2027-01-17'],
  [6, '2027-01-16'],
])('with first weekday %i, the week of Sunday 17 January starts on %s', (firstWeekday, expected) => {
  expect(getWeekStartDate('2027-01-17', firstWeekday)).toBe(expected);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['0001-01-01', false],
  ['2027-1-1', false],
])('validates the date %s', (date, expected) => {
  expect(isValidLocalDate(date)).toBe(expected);
});

test.each([
  ['Europe/Berlin', true],
  ['UTC', true],
  ['Mars/Olympus', false],
  ['+01:00', false],
])('validates the time zone %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});
