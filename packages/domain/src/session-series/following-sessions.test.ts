import { buildSession } from '../../test/builders';
import { buildSeriesUpdate, findFollowingSessions } from './following-sessions';

const session = buildSession({ id: 'tuesday', startsAt: '2027-03-09T21:00:00.000Z' });
const regularSessions = [
  buildSession({ id: 'thursday', startsAt: '2027-03-11T21:00:00.000Z' }),
  buildSession({ id: 'next-tuesday', startsAt: '2027-03-16T20:00:00.000Z' }),
];

function listOccurrences(input, followingSessions = regularSessions) {
  return buildSeriesUpdate({ session, followingSessions, input, timeZone: 'America/New_York' }).occurrences;
}

test('a new time is the same local time on both sides of DST', () => {
  expect(listOccurrences({ startsAt: '2027-03-09T22:00:00.000Z' })).toEqual([
    { id: 'tuesday', startsAt: '2027-03-09T22:00:00.000Z' },
    { id: 'thursday', startsAt: '2027-03-11T22:00:00.000Z' },
    { id: 'next-tuesday', startsAt: '2027-03-16T21:00:00.000Z' },
  ]);
});

test('a new date moves only the sessions on the same weekday', () => {
  expect(listOccurrences({ startsAt: '2027-03-10T21:00:00.000Z' })).toEqual([
    { id: 'tuesday', startsAt: '2027-03-10T21:00:00.000Z' },
    { id: 'next-tuesday', startsAt: '2027-03-17T20:00:00.000Z' },
  ]);
});

test('a new date and time leave the time of the other weekday unchanged', () => {
  expect(listOccurrences({ startsAt: '2027-03-10T14:00:00.000Z' })).toEqual([
    { id: 'tuesday', startsAt: '2027-03-10T14:00:00.000Z' },
    { id: 'next-tuesday', startsAt: '2027-03-17T13:00:00.000Z' },
  ]);
});

test('a new time skips a session that an earlier edit moved to another weekday and time', () => {
  const movedSession = buildSession({ id: 'saturday', startsAt: '2027-03-13T14:00:00.000Z' });

  expect(listOccurrences({ startsAt: '2027-03-09T22:00:00.000Z' }, [movedSession])).toEqual([
    { id: 'tuesday', startsAt: '2027-03-09T22:00:00.000Z' },
  ]);
});

test('a new location also applies to a session that the new date does not move', () => {
  expect(listOccurrences({ startsAt: '2027-03-10T21:00:00.000Z', location: 'Gym' })).toContainEqual({ id: 'thursday' });
});

test('a new location sends no start', () => {
  expect(listOccurrences({ location: 'Gym' })).toEqual([{ id: 'tuesday' }, { id: 'thursday' }, { id: 'next-tuesday' }]);
});

test.each([
  ['an earlier session', { startsAt: '2027-03-02T21:00:00.000Z' }],
  ['a later completed session', { startsAt: '2027-03-16T20:00:00.000Z', status: 'completed' }],
])('%s is not a following session', (_description, fields) => {
  expect(findFollowingSessions(session, [session, buildSession(fields)])).toEqual([]);
});
