import { buildSession } from '../../test/builders';
import { getWeekStartDate } from '../time';
import { getEarliestMinute, listWeekDates, listWeekdays } from './weeks';

test.each([
  [1, 6],
  [0, 0],
  [6, 1],
])('with first weekday %i, Sunday 17 January has column index %i', (firstWeekday, expectedIndex) => {
  expect(listWeekDates(getWeekStartDate('2027-01-17', firstWeekday)).indexOf('2027-01-17')).toBe(expectedIndex);
});

test('listWeekdays starts at the first weekday', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

describe('getEarliestMinute', () => {
  const slots = [{ weekday: 1, startTime: '09:00', endTime: '17:00' }];

  test('returns the start of a session before the weekly hours', () => {
    expect(getEarliestMinute([{ entries: [{ session: buildSession(), startMinute: 420 }] }], slots)).toBe(420);
  });

  test('ignores the continuation of a session after midnight', () => {
    const entries = [{ session: buildSession(), startMinute: 0, isContinuation: true }];

    expect(getEarliestMinute([{ entries }], slots)).toBe(540);
  });

  test('returns 08:00 without sessions or weekly hours', () => {
    expect(getEarliestMinute([], [])).toBe(480);
  });
});
