import { buildSession } from '../../test/builders';
import { assertOverlapsConfirmed, findOverlappingSessions, getSessionInterval } from './overlap';

test.each([
  ['starts inside it', '2027-01-12T10:30:00.000Z', 1],
  ['starts when it ends', '2027-01-12T11:00:00.000Z', 0],
  ['ends when it starts', '2027-01-12T09:00:00.000Z', 0],
])('counts overlaps of a 10:00–11:00 session with an hour that %s', (_description, startsAt, expectedCount) => {
  const interval = getSessionInterval({ startsAt, durationMin: 60 });

  expect(findOverlappingSessions([buildSession()], interval)).toHaveLength(expectedCount);
});

test('a 23:30 session overlaps a 00:15 session on the next day', () => {
  const lateSession = buildSession({ startsAt: '2027-01-12T23:30:00.000Z' });
  const interval = getSessionInterval({ startsAt: '2027-01-13T00:15:00.000Z', durationMin: 30 });

  expect(findOverlappingSessions([lateSession], interval)).toEqual([lateSession]);
});

test('ignores a cancelled session', () => {
  const session = buildSession({ status: 'cancelled' });

  expect(findOverlappingSessions([session], getSessionInterval(session))).toEqual([]);
});

test('a session does not overlap itself', () => {
  const session = buildSession();

  expect(() => assertOverlapsConfirmed(session, [session])).not.toThrow();
});

test('a confirmation covers only the sessions that it names', () => {
  const nearbySessions = [buildSession({ id: 'first' }), buildSession({ id: 'second' })];

  expect(() => assertOverlapsConfirmed(buildSession(), nearbySessions, ['first'])).toThrow(
    'confirmedOverlapIds must include first, second',
  );
});
