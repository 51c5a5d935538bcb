import { buildPackage, buildSession } from '../../test/builders';
import { mergeSeriesInput, updateSeries } from './transitions';

const MOVE_INPUT = { occurrences: [{ id: 'session', startsAt: '2027-01-19T10:00:00.000Z' }] };

function getChanges(sessions, input, nextPackage = null) {
  return updateSeries({ sessions, input, nextPackage, nearbySessions: sessions });
}

test.each(['completed', 'no_show', 'cancelled'])('an edit leaves a %s session unchanged', (status) => {
  expect(getChanges([buildSession({ status })], MOVE_INPUT)).toEqual([]);
});

test('an edit applied twice changes nothing', () => {
  const editedSession = mergeSeriesInput(buildSession(), MOVE_INPUT);

  expect(getChanges([editedSession], MOVE_INPUT)).toEqual([]);
});

test('a session can move into the time that the next one leaves', () => {
  const sessions = [buildSession(), buildSession({ id: 'next', startsAt: '2027-01-19T10:00:00.000Z' })];
  const occurrences = [...MOVE_INPUT.occurrences, { id: 'next', startsAt: '2027-01-26T10:00:00.000Z' }];

  expect(getChanges(sessions, { occurrences })).toHaveLength(2);
});

test("refuses another student's package", () => {
  const input = { ...MOVE_INPUT, packageId: 'package' };

  expect(() => getChanges([buildSession()], input, buildPackage({ studentId: 'other' }))).toThrow(
    'packageId must belong to student student',
  );
});
