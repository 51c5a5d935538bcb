import { formatCompactTimeRange } from './formatting';

test.each([
  ['09:00', '18:30', false, '9\u00a0AM–6:30\u00a0PM'],
  ['09:00', '18:00', true, '09:00–18:00'],
  ['00:00', '24:00', false, 'All day'],
])('%s to %s with uses24HourClock %s reads "%s"', (startTime, endTime, uses24HourClock, expectedText) => {
  expect(formatCompactTimeRange({ startTime, endTime }, { uses24HourClock })).toBe(expectedText);
});
