import fc from 'fast-check';
import { buildPackage, buildSession, buildStudent } from '../../test/builders';
import { createPackage, getRenewalTerms } from '../session-packages';
import { updateSession } from './booking';
import { setSessionStatus } from './status';

const CONTEXT = { nearbySessions: [], timeZone: 'UTC', now: '2027-01-12T08:00:00.000Z', student: buildStudent() };
/** The last date is after the first package expires. */
const SESSION_DATES = ['2027-01-12', '2027-01-19', '2027-01-26', '2027-04-06'];

const stepArbitrary = fc.record({
  operation: fc.constantFrom('setStatus', 'setStatus', 'relinkSession', 'renewPackage'),
  sessionIndex: fc.nat(SESSION_DATES.length - 1),
  packageIndex: fc.nat(2),
  status: fc.constantFrom('scheduled', 'completed', 'no_show', 'cancelled'),
  consumeCredit: fc.boolean(),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40 });

function getStepChanges({ sessions, packages }, { operation, sessionIndex, packageIndex, ...statusInput }) {
  const session = sessions[sessionIndex];
  const sessionPackage = packages.find(({ id }) => id === session.packageId) ?? null;
  if (operation === 'setStatus') {
    return setSessionStatus({ ...CONTEXT, session, sessionPackage, input: { ...statusInput, reason: 'Rain' } });
  }
  if (operation === 'relinkSession') {
    const nextPackage = packages[packageIndex] ?? null;
    const input = { packageId: nextPackage?.id ?? null };
    return updateSession({ ...CONTEXT, session, input, previousPackage: sessionPackage, nextPackage });
  }
  const input = {
    ...getRenewalTerms(packages[0], '2027-01-12'),
    id: `renewal-${packages.length}`,
    studentId: 'student',
  };
  return createPackage({ ...CONTEXT, input, movedSessions: sessions.slice(sessionIndex) });
}

function applySteps(steps) {
  const rows = {
    packages: [buildPackage({ totalSessions: 3, usedSessions: 1, initialUsedSessions: 1 })],
    sessions: SESSION_DATES.map((date) =>
      buildSession({ id: date, packageId: 'package', startsAt: `${date}T10:00:00.000Z` }),
    ),
  };
  for (const step of steps) {
    for (const { type, table, row, id, fields } of getStepChanges(rows, step)) {
      if (type === 'insert') rows[table].push(row);
      else
        rows[table] = rows[table].map((storedRow) => (storedRow.id === id ? { ...storedRow, ...fields } : storedRow));
    }
  }
  return rows;
}

function countHeldCredits(sessions, packageId) {
  return sessions.filter((session) => session.packageId === packageId && session.creditUsed).length;
}

test('after any status changes, relinks and renewals, usedSessions is the initial count plus the credits held', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const { packages, sessions } = applySteps(steps);

    expect(packages.map(({ usedSessions }) => usedSessions)).toEqual(
      packages.map(({ id, initialUsedSessions }) => initialUsedSessions + countHeldCredits(sessions, id)),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('after any status changes, relinks and renewals, usedSessions never exceeds totalSessions', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const { packages } = applySteps(steps);

    expect(packages.filter(({ usedSessions, totalSessions }) => usedSessions > totalSessions)).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
