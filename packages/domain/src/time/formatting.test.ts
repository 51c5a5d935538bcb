import { formatDateRange, formatRelativeDate, formatTimeRange } from './formatting';

test.each([
  ['14:00', '15:00', false, '2:00–3:00\u00a0PM'],
  ['11:30', '12:30', false, '11:30\u00a0AM–12:30\u00a0PM'],
  ['09:00', '24:00', false, '9:00\u00a0AM–12:00\u00a0AM'],
  ['14:00', '15:00', true, '14:00–15:00'],
])('formats %s to %s with uses24HourClock %s', (startTime, endTime, uses24HourClock, expected) => {
  expect(formatTimeRange(startTime, endTime, { uses24HourClock })).toBe(expected);
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-18', 'Mon'],
  ['2027-01-19', 'Tue, Jan 19'],
  ['2026-12-29', 'Tue, Dec 29, 2026'],
])('formats %s relative to 12 January 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
});

test.each([
  ['2027-01-11', '2027-01-17', 'Jan 11–17'],
  ['2027-01-25', '2027-02-02', 'Jan 25–Feb 2'],
  ['2028-01-10', '2028-01-16', 'Jan 10–16, 2028'],
])('formats the range %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-01-12')).toBe(expected);
});
