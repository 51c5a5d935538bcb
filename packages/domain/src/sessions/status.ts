import type { SessionPackage } from '../session-packages';
import type { Student } from '../students';
import { updateRow, updateRowAsSideEffect, type RowChange } from '../sync';
import { assertBatchOverlapsConfirmed, assertOverlapsConfirmed } from './overlap';
import type { OverlapConfirmation, Session, SessionStatusInput } from './session';
import { addUsedSessions, hasUsableCredit } from './session-credit';

type SetSessionStatusParameters = {
  session: Session;
  input: SessionStatusInput;
  student: Student;
  sessionPackage: SessionPackage | null;
  /** Read only when `session` is cancelled: restoring it repeats the overlap check. */
  nearbySessions: readonly Session[];
  timeZone: string;
};

/** Any status can follow any other. Without a usable credit the status still changes, and `creditUsed` is false. */
export function setSessionStatus(parameters: SetSessionStatusParameters): RowChange[] {
  const { session, input, student, sessionPackage, nearbySessions, timeZone } = parameters;
  if (session.status === 'cancelled' && input.status !== 'cancelled') {
    assertOverlapsConfirmed(session, nearbySessions, input.confirmedOverlapIds);
  }
  const creditUsed =
    needsCredit(session, input) && (session.creditUsed || hasUsableCredit(sessionPackage, session, timeZone));
  const cancelReason = input.status === 'cancelled' ? input.reason : null;
  const activatesStudent = input.status === 'completed' && student.status === 'invited';
  return [
    ...updateRow('sessions', session, { status: input.status, cancelReason, creditUsed }),
    ...addUsedSessions(sessionPackage, Number(creditUsed) - Number(session.creditUsed)),
    ...(activatesStudent ? updateRowAsSideEffect('students', student, { status: 'active' }) : []),
  ];
}

function needsCredit(session: Session, input: SessionStatusInput): boolean {
  switch (input.status) {
    case 'scheduled':
      return false;
    case 'completed':
      return true;
    case 'no_show':
      return input.consumeCredit ?? true;
    case 'cancelled':
      return session.status !== 'completed' && (input.consumeCredit ?? false);
  }
}

/** Returns the input that gives a session the status, reason and credit that `session` has, for undoing a change. */
export function getStatusInput({ status, cancelReason, creditUsed }: Session): SessionStatusInput {
  if (status === 'cancelled') return { status, reason: cancelReason ?? '', consumeCredit: creditUsed };
  return status === 'no_show' ? { status, consumeCredit: creditUsed } : { status };
}

export type CancelSessionsInput = { sessionIds: string[]; reason: string };

/** Cancels those of `sessions` that are still scheduled. They hold no credit, so no package changes. */
export function cancelSessions({ sessions, reason }: { sessions: readonly Session[]; reason: string }): RowChange[] {
  return sessions
    .filter((session) => session.status === 'scheduled')
    .flatMap((session) => updateRow('sessions', session, { status: 'cancelled', cancelReason: reason }));
}

export type ReopenSessionsInput = OverlapConfirmation & { sessionIds: string[] };

type ReopenSessionsParameters = OverlapConfirmation & {
  sessions: readonly Session[];
  nearbySessions: readonly Session[];
};

/** Reverses `cancelSessions`: schedules those of `sessions` that are cancelled and hold no credit. */
export function reopenSessions({
  sessions,
  nearbySessions,
  confirmedOverlapIds,
}: ReopenSessionsParameters): RowChange[] {
  const fields = { status: 'scheduled', cancelReason: null } as const;
  const cancelledSessions = sessions.filter(({ status, creditUsed }) => status === 'cancelled' && !creditUsed);
  const nextSessions = cancelledSessions.map((session) => ({ ...session, ...fields }));
  assertBatchOverlapsConfirmed(nextSessions, nearbySessions, confirmedOverlapIds);
  return cancelledSessions.flatMap((session) => updateRow('sessions', session, fields));
}
