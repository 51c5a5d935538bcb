import { createInvalidInputError } from '../domain-error';
import type { SessionPackage } from '../session-packages';
import { getChangedFields, insertRow, updateRow, type RowChange } from '../sync';
import { assertOverlapsConfirmed, hasSameTiming } from './overlap';
import type { CreateSessionInput, Session, UpdateSessionInput } from './session';
import { addUsedSessions, hasUsableCredit } from './session-credit';

type CreateSessionParameters = {
  input: CreateSessionInput;
  sessionPackage: SessionPackage | null;
  nearbySessions: readonly Session[];
};

export function createSession({ input, sessionPackage, nearbySessions }: CreateSessionParameters): RowChange[] {
  const session = buildScheduledSession(input, sessionPackage);
  assertOverlapsConfirmed(session, nearbySessions, input.confirmedOverlapIds);
  return insertRow('sessions', session);
}

export function buildScheduledSession(input: CreateSessionInput, sessionPackage: SessionPackage | null): Session {
  return {
    id: input.id,
    studentId: input.studentId,
    packageId: getLinkablePackageId(sessionPackage, input.studentId),
    seriesId: null,
    startsAt: input.startsAt,
    durationMin: input.durationMin,
    type: input.type,
    location: input.location ?? null,
    status: 'scheduled',
    cancelReason: null,
    creditUsed: false,
  };
}

/** Returns `session` with `input` applied. Callers use it to load the rows that `updateSession` needs. */
export function mergeSessionInput(session: Session, input: UpdateSessionInput): Session {
  const { studentId = session.studentId, startsAt, durationMin, type, location } = input;
  const { packageId = studentId === session.studentId ? session.packageId : null } = input;
  const fields: Partial<Session> = { studentId, packageId, startsAt, durationMin, type, location };
  return { ...session, ...getChangedFields(session, fields) };
}

type UpdateSessionParameters = {
  session: Session;
  input: UpdateSessionInput;
  previousPackage: SessionPackage | null;
  /** The package of `mergeSessionInput(session, input)`. */
  nextPackage: SessionPackage | null;
  /** The sessions around `mergeSessionInput(session, input)`. */
  nearbySessions: readonly Session[];
  timeZone: string;
};

export function updateSession(parameters: UpdateSessionParameters): RowChange[] {
  const { session, input, previousPackage, nextPackage, nearbySessions, timeZone } = parameters;
  const nextSession = mergeSessionInput(session, input);
  const packageId = getLinkablePackageId(nextPackage, nextSession.studentId);

  if (!hasSameTiming(session, nextSession) && session.status !== 'cancelled') {
    assertOverlapsConfirmed(nextSession, nearbySessions, input.confirmedOverlapIds);
  }
  if (nextSession.packageId === session.packageId) return updateRow('sessions', session, nextSession);

  const needsCredit = session.creditUsed || session.status === 'completed';
  const creditUsed = needsCredit && hasUsableCredit(nextPackage, nextSession, timeZone);
  return [
    ...updateRow('sessions', session, { ...nextSession, packageId, creditUsed }),
    ...addUsedSessions(previousPackage, session.creditUsed ? -1 : 0),
    ...addUsedSessions(nextPackage, creditUsed ? 1 : 0),
  ];
}

/** A package that another device cancelled is dropped, as cancelling it later would have done. */
export function getLinkablePackageId(sessionPackage: SessionPackage | null, studentId: string): string | null {
  if (!sessionPackage) return null;
  if (sessionPackage.studentId !== studentId) {
    throw createInvalidInputError('packageId', `must belong to student ${studentId}, received ${sessionPackage.id}`);
  }
  return sessionPackage.cancelled ? null : sessionPackage.id;
}
