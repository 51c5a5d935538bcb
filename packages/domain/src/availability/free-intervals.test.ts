import { buildSession } from '../../test/builders';
import { getSessionInterval } from '../sessions';
import { findFreeIntervals, getAvailabilityWarning } from './free-intervals';

const tuesdayQuery = {
  timeZone: 'UTC',
  availabilitySlots: [{ weekday: 2, startTime: '09:00', endTime: '13:00' }],
  availabilityExceptions: [],
  sessions: [],
  rangeStart: '2027-01-12T00:00:00Z',
  rangeEnd: '2027-01-13T00:00:00Z',
};

function getWarning(availability, startsAt, durationMin = 60) {
  return getAvailabilityWarning({ ...tuesdayQuery, ...availability }, getSessionInterval({ startsAt, durationMin }));
}

describe('getAvailabilityWarning', () => {
  test('accepts a session that fills a slot on the day of a DST change', () => {
    const availabilitySlots = [{ weekday: 0, startTime: '15:00', endTime: '16:30' }];

    expect(getWarning({ timeZone: 'America/Chicago', availabilitySlots }, '2027-03-14T20:00:00Z', 90)).toBeNull();
  });

  test('accepts a session across two slots that meet at midnight', () => {
    const availabilitySlots = [
      { weekday: 2, startTime: '22:30', endTime: '24:00' },
      { weekday: 3, startTime: '00:00', endTime: '02:00' },
    ];

    expect(getWarning({ availabilitySlots }, '2027-01-12T23:30:00Z')).toBeNull();
  });

  test('warns when a session ends after the slot', () => {
    expect(getWarning({}, '2027-01-12T12:30:00Z')).toBe('outside_hours');
  });

  test('does not warn when no weekly hours are defined', () => {
    expect(getWarning({ availabilitySlots: [] }, '2027-01-12T03:00:00Z')).toBeNull();
  });

  test('warns inside time off when no weekly hours are defined', () => {
    const availabilityExceptions = [{ date: '2027-01-12', allDay: true }];

    expect(getWarning({ availabilitySlots: [], availabilityExceptions }, '2027-01-12T10:00:00Z')).toBe('time_off');
  });
});

describe('findFreeIntervals', () => {
  test('starts at 03:30Z for hours from 09:00 in Asia/Kolkata', () => {
    expect(findFreeIntervals({ ...tuesdayQuery, timeZone: 'Asia/Kolkata' })[0].start).toBe('2027-01-12T03:30:00.000Z');
  });

  test('subtracts sessions and time off', () => {
    const availabilityExceptions = [{ date: '2027-01-12', allDay: false, startTime: '12:00', endTime: '18:00' }];

    expect(findFreeIntervals({ ...tuesdayQuery, availabilityExceptions, sessions: [buildSession()] })).toEqual([
      { start: '2027-01-12T09:00:00.000Z', end: '2027-01-12T10:00:00.000Z' },
      { start: '2027-01-12T11:00:00.000Z', end: '2027-01-12T12:00:00.000Z' },
    ]);
  });
});
