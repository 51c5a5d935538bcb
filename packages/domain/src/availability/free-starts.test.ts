import { buildSession } from '../../test/builders';
import { findFreeStarts } from './free-starts';

const tuesdayQuery = {
  timeZone: 'UTC',
  availabilitySlots: [{ weekday: 2, startTime: '09:00', endTime: '13:00' }],
  availabilityExceptions: [],
  sessions: [],
  rangeStart: '2027-01-12T00:00:00Z',
  rangeEnd: '2027-01-13T00:00:00Z',
};

test('returns only starts at which the duration fits', () => {
  expect(findFreeStarts({ ...tuesdayQuery, sessions: [buildSession()] }, 90)).toEqual([
    '2027-01-12T11:00:00.000Z',
    '2027-01-12T11:30:00.000Z',
  ]);
});

test('rounds the first start up to a quarter hour', () => {
  expect(findFreeStarts({ ...tuesdayQuery, rangeStart: '2027-01-12T11:52:10Z' }, 60)).toEqual([
    '2027-01-12T12:00:00.000Z',
  ]);
});

test('suggests daytime hours when no weekly hours are defined', () => {
  expect(findFreeStarts({ ...tuesdayQuery, availabilitySlots: [] }, 60)[0]).toBe('2027-01-12T08:00:00.000Z');
});
