import { listUnavailableRanges, mergeExceptionHours } from './unavailable-ranges';

describe('listUnavailableRanges', () => {
  const slots = [
    { weekday: 1, startTime: '09:00', endTime: '12:00' },
    { weekday: 1, startTime: '14:00', endTime: '24:00' },
  ];

  test("returns the gaps around the weekday's slots", () => {
    expect(listUnavailableRanges(slots, 1)).toEqual([
      { startMinute: 0, endMinute: 540 },
      { startMinute: 720, endMinute: 840 },
    ]);
  });

  test('returns the whole day for a weekday without a slot', () => {
    expect(listUnavailableRanges(slots, 2)).toEqual([{ startMinute: 0, endMinute: 1440 }]);
  });

  test('returns nothing when no weekly hours are defined', () => {
    expect(listUnavailableRanges([], 1)).toEqual([]);
  });
});

test('mergeExceptionHours absorbs hours into all-day time off', () => {
  const exceptions = [
    { allDay: false, startTime: '13:00', endTime: '15:00' },
    { allDay: true, startTime: null, endTime: null },
  ];

  expect(mergeExceptionHours(exceptions)).toEqual([{ startMinute: 0, endMinute: 1440 }]);
});
