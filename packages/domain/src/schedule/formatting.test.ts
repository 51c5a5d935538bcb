import {
  formatDayCaption,
  formatDayName,
  formatTimeUntil,
  formatUpcomingInstant,
  formatWeekCaption,
  formatWeekName,
} from './formatting';

const today = '2027-01-12';

test.each([
  ['2027-01-12T13:40:00.000Z', 'in 20 min'],
  ['2027-01-12T13:59:30.000Z', 'in 1 min'],
  ['2027-01-12T11:16:00.000Z', 'in 2½ h'],
  ['2027-01-12T14:00:00.000Z', 'Now'],
])('at %s a 14:00 session is "%s"', (now, expectedText) => {
  expect(formatTimeUntil('2027-01-12T14:00:00.000Z', now)).toBe(expectedText);
});

test.each([
  ['2027-01-12', ['Today', 'Tuesday, Jan 12']],
  ['2027-01-17', ['Sunday', 'Jan 17']],
  ['2026-12-30', ['Wednesday', 'Dec 30, 2026']],
])('the name and caption of %s are %j', (date, expectedTexts) => {
  expect([formatDayName(date, today), formatDayCaption(date, today)]).toEqual(expectedTexts);
});

test.each([
  ['2027-01-13T09:00:00.000Z', 'tomorrow at 09:00'],
  ['2027-01-18T09:00:00.000Z', 'Monday at 09:00'],
  ['2027-01-19T09:00:00.000Z', 'Jan 19 at 09:00'],
])('the upcoming instant %s reads "%s"', (instant, expectedText) => {
  expect(formatUpcomingInstant(instant, { today, timeZone: 'UTC', uses24HourClock: true })).toBe(expectedText);
});

test('the name of a week across two years has no year', () => {
  expect(formatWeekName('2026-12-28')).toBe('Dec 28–Jan 3');
});

test.each([
  [{ date: '2027-01-11', sessionCount: 20, totalDurationMin: 1245 }, '20 sessions · 20¾ h'],
  [{ date: '2027-01-11', sessionCount: 1, totalDurationMin: 45 }, '1 session · 45 min'],
  [{ date: '2027-01-11', sessionCount: 0, totalDurationMin: 0 }, 'No sessions'],
  [{ date: '2026-06-01', sessionCount: 2, totalDurationMin: 120 }, '2026 · 2 sessions'],
])('the caption of a week with %j is "%s"', (day, expectedText) => {
  expect(formatWeekCaption([day], today)).toBe(expectedText);
});
