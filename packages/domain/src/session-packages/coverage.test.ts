import { buildPackage, buildSession } from '../../test/builders';
import { listCoverableSessions, listUncoveredSessions } from './coverage';

function listUncoveredIds(sessionPackage, scheduledSessions, timeZone = 'UTC') {
  return listUncoveredSessions({ sessionPackages: [sessionPackage], scheduledSessions, timeZone }).map(({ id }) => id);
}

test('the sessions after the last credit are uncovered', () => {
  const sessions = [
    buildSession({ id: 'first', packageId: 'package', startsAt: '2027-01-12T10:00:00.000Z' }),
    buildSession({ id: 'second', packageId: 'package', startsAt: '2027-01-19T10:00:00.000Z' }),
  ];

  expect(listUncoveredIds(buildPackage({ usedSessions: 9 }), sessions)).toEqual(['second']);
});

test("the sessions after the expiry date in the professional's zone are uncovered", () => {
  const sessions = [
    buildSession({ id: 'march-31', packageId: 'package', startsAt: '2027-04-01T03:00:00.000Z' }),
    buildSession({ id: 'april-1', packageId: 'package', startsAt: '2027-04-01T04:00:00.000Z' }),
  ];

  expect(listUncoveredIds(buildPackage({ expiresOn: '2027-03-31' }), sessions, 'America/New_York')).toEqual([
    'april-1',
  ]);
});

test('a session without a package is uncovered', () => {
  expect(listUncoveredIds(buildPackage(), [buildSession({ id: 'unlinked', packageId: null })])).toEqual(['unlinked']);
});

test.each([
  [{ totalSessions: 3, initialUsedSessions: 2 }, ['january-12']],
  [{ startsOn: '2027-01-13' }, ['january-19']],
  [{ validityDays: 7 }, ['january-12']],
])('a new package with %j covers %j', (termFields, expected) => {
  const terms = { totalSessions: 10, startsOn: '2027-01-12', validityDays: 90, ...termFields };
  const sessions = [
    buildSession({ id: 'january-12', startsAt: '2027-01-12T10:00:00.000Z' }),
    buildSession({ id: 'january-19', startsAt: '2027-01-19T10:00:00.000Z' }),
  ];

  expect(listCoverableSessions(terms, sessions, 'UTC').map(({ id }) => id)).toEqual(expected);
});
